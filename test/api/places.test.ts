import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { startWorld } from '../support/api-world';
import { kmNorthOf, lisbon, pontaDelgada, porto } from '../support/places';

const photonAsked: URL[] = [];
let answerAsPhoton;
const photon = createServer((request, response) => {
  photonAsked.push(new URL(request.url, 'http://photon'));
  answerAsPhoton(response);
}).listen(0, '127.0.0.1');
await once(photon, 'listening');
afterAll(() => photon.close().closeAllConnections());

function photonFinds(...places) {
  const features = places.map(({ lat, lng, ...properties }) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties,
  }));
  answerAsPhoton = (response) =>
    response.end(JSON.stringify({ type: 'FeatureCollection', features }));
}
beforeEach(() => photonFinds());

const world = await startWorld({ GEOCODER_URL: `http://127.0.0.1:${photon.address().port}/` });
const newcomer = await world.signIn();
const search = (q, user = newcomer) => user.get(`/geocode?${new URLSearchParams({ q })}`);
const names = async (q) => (await search(q)).map(({ name }) => name);

describe('towns', () => {
  test.each([
    ['evora', 'Évora'],
    ['ÉVORA', 'Évora'],
    ['Rua de Coimbra 12, 3800-100 Aveiro', 'Aveiro'],
    [' E\u0301vora\u200B\n', 'Évora'],
    ['Setubla', 'Setúbal'],
    ['Coinbra', 'Coimbra'],
    ['guimar', 'Guimarães'],
    ['Braga', 'Braga'],
    ['Lisbon', 'Lisboa'],
    ['montemor o novo', 'Montemor-o-Novo'],
  ])('%j is %s, marked approximate', async (q, name) => {
    expect((await search(q))[0]).toMatchObject({ name, approximate: true });
  });

  test('namesakes are told apart by their area', async () => {
    expect((await search('Lagoa')).slice(0, 2)).toMatchObject([
      { name: 'Lagoa', area: 'Faro', lat: expect.closeTo(37.1, 0) },
      { name: 'Lagoa', area: 'Açores', lng: expect.closeTo(-25.6, 0) },
    ]);
  });

  test.each(['', '  ', 'de', 'Xyzzy Plugh', '⚽', "%_' & !:* | \\"])(
    '%j finds nothing',
    async (q) => {
      expect(await search(q)).toEqual([]);
    },
  );

  test('an overlong text is refused at its field', async () => {
    const { fields } = await newcomer.refused('GET', `/geocode?q=${'a'.repeat(201)}`);
    expect(fields).toEqual({ q: 'Use at most 200 characters' });
  });

  test('a point is named after the nearest place, if it is in Portugal', async () => {
    const path = (point) => `/places/nearest?${new URLSearchParams(point)}`;
    expect(await newcomer.get(path(pontaDelgada))).toMatchObject({ name: 'Ponta Delgada' });
    const { message } = await newcomer.refused('GET', path({ lat: 40.4, lng: -3.7 }));
    expect(message).toMatch(/outside Portugal/);
  });
});

describe('venues of earlier call-ups', async () => {
  const organizer = await world.signUp();

  test('are found once, at their latest pin, by any of their words', async () => {
    const corrected = kmNorthOf(pontaDelgada, 0.1);
    await world.publish(organizer, { venueName: 'ringue do relvao', ...pontaDelgada });
    await world.publish(organizer, { venueName: 'Ringue do Relvão', ...corrected });
    for (const q of ['RINGUE DO RELVAO', 'relv', 'ringue relvão, Ponta Delgada']) {
      const venues = (await search(q)).filter(({ approximate }) => !approximate);
      expect(venues).toEqual([
        { name: 'Ringue do Relvão', area: 'Ponta Delgada', approximate: false, ...corrected },
      ]);
    }
    expect(await names('Ponta Delgada')).toEqual(['Ponta Delgada']);
  });

  test('come nearest to the searcher first', async () => {
    for (const at of [lisbon, porto])
      await world.publish(organizer, { venueName: 'Pavilhão Municipal', ...at });
    expect(await search('pavilhao mun', organizer)).toMatchObject([lisbon, porto]);
    expect(await search('pavilhao mun', await world.signUp({ home: porto }))).toMatchObject([
      porto,
      lisbon,
    ]);
  });

  test('never pass for a town', async () => {
    await world.publish(organizer, { venueName: 'Évora' });
    expect(await search('Évora')).toMatchObject([{ approximate: true }]);
  });

  test('are forgotten when support hides the call-up', async () => {
    const { id } = await world.publish(organizer, { venueName: 'Zorro Arena' });
    expect(await names('zorro')).toEqual(['Zorro Arena']);
    const reporter = await world.signUp();
    const report = await reporter.post('/reports', {
      subject: 'call_up',
      subjectId: id,
      reason: 'spam',
    });
    await (await world.support()).post(`/admin/reports/${report.id}/resolve`, { action: 'hide' });
    expect(await names('zorro')).toEqual([]);
  });
});

describe('Photon', () => {
  const address = 'Rua de Coimbra 12, 3800-100 Aveiro';
  const door = { lat: 40.6405, lng: -8.6538 };
  const house = { street: 'Rua de Coimbra', housenumber: '12', type: 'house' };

  test('puts the door before the town, and its answers from elsewhere are left out', async () => {
    photonFinds({ ...house, ...lisbon, city: 'Lisboa' }, { ...house, ...door, city: 'Aveiro' });
    expect(await search(address)).toMatchObject([
      { name: 'Rua de Coimbra 12', area: 'Aveiro', approximate: false, ...door },
      { name: 'Aveiro', approximate: true },
    ]);
    const { pathname, searchParams } = photonAsked.at(-1);
    expect(pathname).toBe('/api');
    expect(Object.fromEntries(searchParams)).toEqual({ q: address, countrycode: 'PT', limit: '5' });
  });

  test('a whole street is approximate, and a place abroad is dropped', async () => {
    photonFinds(
      { name: 'Rua Augusta', type: 'street', ...lisbon },
      { name: 'Rua Augusta', type: 'street', lat: -23.55, lng: -46.65 },
    );
    expect(await search('Rua Augusta')).toEqual([
      { name: 'Rua Augusta', approximate: true, ...lisbon },
    ]);
  });

  test.each([
    ['fails', (response) => response.writeHead(500).end()],
    ['hangs up', (response) => response.destroy()],
    ['answers nonsense', (response) => response.end('<html>')],
    ['never answers', () => undefined],
  ])('the town is still found when it %s', async (_, behaviour) => {
    answerAsPhoton = behaviour;
    expect(await names(address)).toEqual(['Aveiro']);
  });
});
