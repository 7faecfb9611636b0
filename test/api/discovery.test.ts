import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { startWorld } from '../support/api-world';
import { kmNorthOf } from '../support/places';

const world = await startWorld();
const seeker = await world.signUp({ sports: [] });

let areasUsed = 0;
const emptyArea = () => kmNorthOf({ lat: 37.3, lng: -8 }, 60 * areasUsed++);

const pathOf = (query) => `/athletes?${new URLSearchParams(query)}`;
const idsOf = (people) => people.map(({ id }) => id);
const nearby = async (query, user = seeker) => idsOf((await user.get(pathOf(query))).items);

describe('nearby athletes', () => {
  test('are those within 15 km, whatever their own radius, in the sport asked for', async () => {
    const centre = emptyArea();
    const [near, edge] = await Promise.all([
      world.signUp({ home: centre, sports: ['soccer', 'padel'] }),
      world.signUp({ home: kmNorthOf(centre, -14), radiusKm: 1 }),
      world.signUp({ home: kmNorthOf(centre, 16), radiusKm: 50 }),
      world.signUp({ home: centre, sports: [] }),
    ]);
    expect((await nearby(centre)).sort()).toEqual(idsOf([near, edge]).sort());
    expect(await nearby({ ...centre, sport: 'padel' })).toEqual([near.id]);
    expect(await nearby({ ...centre, sport: 'tennis' })).toEqual([]);
    expect(await nearby(centre, near)).toEqual([edge.id]);
  });

  test('come by reputation, page after page', async () => {
    const centre = emptyArea();
    const records = [
      { rating: 4.9, reviews: 40, matches: 40, noShows: 0 },
      { rating: 5, reviews: 1, matches: 1, noShows: 0 },
      { rating: 0, reviews: 0, matches: 2, noShows: 0 },
      { rating: 0, reviews: 0, matches: 0, noShows: 0 },
      { rating: 4.9, reviews: 10, matches: 10, noShows: 8 },
    ];
    const athletes = await Promise.all(
      records.map(async (record, place) => {
        const athlete = await world.signUp({ home: kmNorthOf(centre, (place % 2) * 9) });
        await world.sql(
          'update users set (rating_avg, rating_count, matches_played, no_shows) = ($2, $3, $4, $5) where id = $1',
          [athlete.id, ...Object.values(record)],
        );
        return athlete;
      }),
    );
    const pages = [await seeker.get(pathOf({ ...centre, limit: 2 }))];
    while (pages.at(-1).nextCursor)
      pages.push(
        await seeker.get(pathOf({ ...centre, limit: 2, cursor: pages.at(-1).nextCursor })),
      );
    expect(pages.flatMap(({ items }) => idsOf(items))).toEqual(idsOf(athletes));
  });

  test('give away no home: neighbours in one cell come into reach together', async () => {
    const corners = [
      { lat: 32.7506, lng: -16.995 },
      { lat: 32.7554, lng: -16.986 },
    ];
    await Promise.all(corners.map((home) => world.signUp({ home })));
    const searches = Array.from({ length: 12 }, (_, step) =>
      nearby(kmNorthOf(corners[0], 14.7 + step / 10)),
    );
    expect(new Set((await Promise.all(searches)).map(({ length }) => length))).toEqual(
      new Set([2, 0]),
    );
    const [athlete] = (await seeker.get(pathOf(corners[0]))).items;
    expect(
      Object.keys(athlete).filter((key) => /home|^lat$|lng|distance|email/i.test(key)),
    ).toEqual([]);
  });

  test('leave out whoever hid, moved, left, was suspended or is blocked either way', async () => {
    const centre = emptyArea();
    const [stays, hides, moves, leaves, suspended, blocks, blocked] = await Promise.all(
      Array.from({ length: 7 }, () => world.signUp({ home: centre })),
    );
    expect(await nearby(centre)).toHaveLength(7);
    await hides.patch('/me/preferences', { discoverable: false });
    await moves.put('/me/profile', { ...(await moves.get('/me')), homeLng: centre.lng + 0.5 });
    await leaves.delete('/me');
    const report = await seeker.post('/reports', {
      subject: 'user',
      subjectId: suspended.id,
      reason: 'spam',
    });
    await (
      await world.support()
    ).post(`/admin/reports/${report.id}/resolve`, { action: 'suspend' });
    await blocks.put(`/me/blocks/${seeker.id}`);
    await seeker.put(`/me/blocks/${blocked.id}`);
    expect(await nearby(centre)).toEqual([stays.id]);
  });

  test.each([
    [{ lat: 40.4, lng: -3.7 }, /outside Portugal/],
    [{ lat: '', lng: -9 }, /Choose a place/],
    [{ lat: 38.7, lng: -9, sport: 'chess' }, /Choose a sport/],
    [{ lat: 38.7, lng: -9, cursor: 'nonsense' }, /page of the list/],
  ])('refuse %j', async (query, message) => {
    expect((await seeker.refused('GET', pathOf(query))).message).toMatch(message);
  });
});

describe('favourites', () => {
  const favouritesOf = async (user, query = '') =>
    idsOf((await user.get(`/me/favourites${query}`)).items);

  test('are one’s own, latest first, and marked among nearby athletes', async () => {
    const home = emptyArea();
    const [owner, keeper, partner] = await Promise.all([
      world.signUp(),
      world.signUp({ home }),
      world.signUp({ sports: ['padel'] }),
    ]);
    for (const { id } of [keeper, partner, keeper]) await owner.put(`/me/favourites/${id}`);
    expect(await favouritesOf(owner)).toEqual([partner.id, keeper.id]);
    expect(await favouritesOf(owner, '?sport=padel')).toEqual([partner.id]);
    expect(await favouritesOf(keeper)).toEqual([]);
    expect((await owner.get(pathOf(home))).items).toMatchObject([{ favourite: true }]);
    expect((await seeker.get(pathOf(home))).items).toMatchObject([{ favourite: false }]);

    await owner.delete(`/me/favourites/${keeper.id}`);
    await owner.delete(`/me/favourites/${keeper.id}`);
    expect(await favouritesOf(owner)).toEqual([partner.id]);
  });

  test('lose, and cannot regain, someone who blocks or leaves', async () => {
    const [owner, blocks, leaves] = await Promise.all([1, 2, 3].map(() => world.signUp()));
    for (const { id } of [blocks, leaves]) await owner.put(`/me/favourites/${id}`);
    await blocks.put(`/me/blocks/${owner.id}`);
    await leaves.delete('/me');
    expect(await favouritesOf(owner)).toEqual([]);
    for (const id of [blocks.id, leaves.id, randomUUID()])
      expect(await owner.refused('PUT', `/me/favourites/${id}`)).toMatchObject({ status: 404 });
    expect(await owner.refused('PUT', `/me/favourites/${owner.id}`)).toMatchObject({
      code: 'own_favourite',
    });
  });
});
