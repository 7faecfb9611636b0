import { once } from 'node:events';
import { get as httpGet } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { describe, expect, test } from 'vitest';
import { startWorld } from '../support/api-world';
import { noticesOf } from '../support/books';
import { lisbon, pontaDelgada, porto } from '../support/places';

const world = await startWorld();
const organizer = await world.signUp({ displayName: 'Rui Lopes', sports: [] });
const before = ({ startsAt }, minutes) => new Date(Date.parse(startsAt) - minutes * 60_000);

describe('publishing', () => {
  test('two spots at €15 come to €33, in the time zone of the venue', async () => {
    expect(await world.publish(organizer, pontaDelgada)).toMatchObject({
      state: 'open',
      organizerId: organizer.id,
      feeCents: 300,
      totalCents: 3300,
      timeZone: 'Atlantic/Azores',
      geohash: expect.stringMatching(/^eq/),
      notes: '',
    });
  });

  test.each([
    [{ sport: 'curling' }, 'sport'],
    [{ position: ' ' }, 'position'],
    [{ venueName: 'x'.repeat(121) }, 'venueName'],
    [{ lat: 40.4168, lng: -3.7038 }, 'lat'],
    [{ startsAt: '2030-01-01T21:00:00' }, 'startsAt'],
    [{ durationMin: 0 }, 'durationMin'],
    [{ spots: 0 }, 'spots'],
    [{ spots: 11 }, 'spots'],
    [{ payCents: 499 }, 'payCents'],
    [{ payCents: 20_001 }, 'payCents'],
    [{ payCents: 1250.5 }, 'payCents'],
    [{ notes: '⚽'.repeat(301) }, 'notes'],
  ])('bad input %# is refused at its field', async (changes, field) => {
    const refusal = await organizer.refused('POST', '/call-ups', await world.newCallUp(changes));
    expect([refusal.status, Object.keys(refusal.fields)]).toEqual([400, [field]]);
  });

  test('the start is from 1 hour to 30 days ahead, both included', async () => {
    const callUp = await world.newCallUp(porto);
    const statuses = [];
    for (const minutes of [59.99, 60, 30 * 24 * 60, 30 * 24 * 60 + 0.01]) {
      const publish = () => organizer.request('POST', '/call-ups', callUp);
      statuses.push((await world.runAt(before(callUp, minutes), publish)).status);
    }
    expect(statuses).toEqual([400, 201, 201, 400]);
  });

  test('one submission sent twice at once publishes and alerts once', async () => {
    const athlete = await world.signUp();
    const body = await world.newCallUp();
    const send = () => organizer.request('POST', '/call-ups', body, { 'idempotency-key': 'tap' });
    const [one, other] = await Promise.all([send(), send()]);
    expect([one.status, other.body.id]).toEqual([201, one.body.id]);
    expect(await noticesOf(athlete)).toEqual(['call_up_nearby']);
  });

  test('recent venues come once each, latest first, with their latest pin', async () => {
    const regular = await world.signUp();
    await world.publish(regular, { venueName: 'Olivais', ...lisbon });
    await world.publish(regular, { venueName: 'Lumiar', ...lisbon });
    await world.publish(regular, { venueName: 'Olivais', ...porto });
    expect((await regular.get('/me/venues')).items).toEqual([
      { venueName: 'Olivais', ...porto },
      { venueName: 'Lumiar', ...lisbon },
    ]);
  });
});

describe('raising the pay', () => {
  test('only goes up, alerts again, and works twice', async () => {
    const athlete = await world.signUp();
    const path = `/call-ups/${(await world.publish(organizer)).id}/raise`;
    expect((await athlete.refused('POST', path, { payCents: 2000 })).status).toBe(403);
    expect((await organizer.refused('POST', path, { payCents: 1500 })).fields).toEqual({
      payCents: 'The new pay must be more than €15.00',
    });
    await organizer.post(path, { payCents: 1800 });
    expect(await organizer.post(path, { payCents: 2000 })).toMatchObject({ totalCents: 4400 });
    expect((await organizer.refused('POST', path, { payCents: 2500 })).code).toBe('raise_limit');
    expect(await noticesOf(athlete)).toEqual(['pay_raised', 'pay_raised', 'call_up_nearby']);
  });

  test('twice to the same amount is a conflict', async () => {
    const path = `/call-ups/${(await world.publish(organizer)).id}/raise`;
    await organizer.post(path, { payCents: 1800 });

    const refusal = await organizer.refused('POST', path, { payCents: 1800 });

    expect(refusal).toMatchObject({ status: 409, code: 'raise_not_higher' });
  });

  test('ends when a payment starts', async () => {
    const { organizer, callUp } = await world.filledCallUp({ spots: 1 });
    await organizer.post('/payments', { callUpId: callUp.id, method: 'card' });
    const path = `/call-ups/${callUp.id}/raise`;
    expect((await organizer.refused('POST', path, { payCents: 2000 })).code).toBe('roster_frozen');
  });
});

describe('a replacement', () => {
  test('is one linked call-up for the emptied spot, and invites those left over', async () => {
    const [leaver, stayer, waiting, rejected] = await Promise.all(
      Array.from({ length: 4 }, () => world.signUp()),
    );
    const callUp = await world.publish(organizer);
    const path = `/call-ups/${callUp.id}/replacement`;
    await waiting.post(`/call-ups/${callUp.id}/applications`);
    const unwanted = await rejected.post(`/call-ups/${callUp.id}/applications`);
    await organizer.post(`/applications/${unwanted.id}/reject`);
    const application = await world.recruit(organizer, callUp, leaver);
    await world.recruit(organizer, callUp, stayer);
    await world.pay(organizer, callUp);
    expect((await organizer.refused('POST', path)).code).toBe('nobody_to_replace');

    await leaver.post(`/applications/${application.id}/withdraw`);
    const answers = await Promise.all([1, 2].map(() => organizer.request('POST', path)));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(answers.find(({ status }) => status === 201).body).toMatchObject({
      replacesId: callUp.id,
      startsAt: callUp.startsAt,
      state: 'open',
      spots: 1,
      totalCents: 1650,
    });
    const notices = await Promise.all([leaver, stayer, waiting, rejected].map(noticesOf));
    expect(notices.map((kinds) => kinds.includes('invited'))).toEqual([false, false, true, false]);
  });

  test('says why it cannot be found inside the last hour', async () => {
    const { organizer, callUp, athletes, applications } = await world.paidCallUp({ spots: 1 });
    const path = `/call-ups/${callUp.id}/replacement`;
    await athletes[0].post(`/applications/${applications[0].id}/withdraw`);
    expect(
      await world.runAt(before(callUp, 59), () => organizer.refused('POST', path)),
    ).toMatchObject({ code: 'too_late_to_replace', message: expect.stringContaining('1 hour') });
    expect((await world.runAt(before(callUp, 60), () => organizer.post(path))).spots).toBe(1);
  });
});

describe('sharing', () => {
  test('the page previews the game, names no person and opens the app', async () => {
    const { id } = await world.publish(organizer, {
      venueName: '<b>Campo</b> "A"',
      notes: 'Ask for Joana',
    });
    const page = await world.anonymous.get(`/c/${id}`);
    expect(page).toMatch(/og:title[^>]*Soccer · Goalkeeper/);
    expect(page).toContain('€15.00');
    expect(page).toContain('&lt;b&gt;Campo');
    expect(page).toContain(`href="reforco://c/${id}"`);
    for (const secret of ['Rui', 'Joana', organizer.id, '<b>Campo'])
      expect(page).not.toContain(secret);

    await organizer.post(`/call-ups/${id}/cancel`);
    expect(await world.anonymous.get(`/c/${id}`)).toContain('not taking applications');
  });

  test('the preview is in Portuguese for a request without Accept-Language', async () => {
    const { id } = await world.publish(organizer);
    // fetch always sends the header.
    const [response] = await once(httpGet(`${organizer.baseUrl}/c/${id}`), 'response');
    expect(await readText(response)).toMatch(/og:description[^>]*15\s€ para jogar/);
  });

  test('a link that was cut short gets a page that says so', async () => {
    const { status, body } = await world.anonymous.request('GET', '/c/3f1c', undefined, {
      'accept-language': 'pt-PT',
    });
    expect([status, body]).toEqual([404, expect.stringContaining('Não encontrámos')]);
  });

  test('the calendar entry is for those who will be there, and keeps text as text', async () => {
    const { organizer, callUp, athletes } = await world.filledCallUp({
      spots: 1,
      notes: 'White; no studs\nEND:VEVENT',
    });
    const path = `/call-ups/${callUp.id}/calendar.ics`;
    const lines = (await athletes[0].get(path)).replaceAll('\r\n ', '').split('\r\n');
    expect(lines).toContain(`DTSTART:${callUp.startsAt.replace(/[-:]|\.\d+/g, '')}`);
    expect(lines).toContain('SUMMARY:Soccer · Goalkeeper');
    expect(lines.filter((line) => line === 'END:VEVENT')).toHaveLength(1);
    expect(await organizer.get(path)).toContain(`UID:${callUp.id}`);
    expect((await (await world.signUp()).refused('GET', path)).status).toBe(403);
  });
});
