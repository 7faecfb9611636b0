import { callUpStates, sports } from '@reforco/contract';
import { seed } from '@reforco/dev/seed/seed';
import { expect, test } from 'vitest';
import { startAuditedWorld } from '../support/books';
import { pontaDelgada } from '../support/places';
import { throwawayDatabaseUrl } from '../support/throwaway';

const DATABASE_URL = throwawayDatabaseUrl();
await seed(DATABASE_URL);
const world = await startAuditedWorld({ DATABASE_URL });

const as = (name: string) => world.signIn(`${name}@reforco.test`);
const openCallUps = () =>
  world.sql("select id, sport, starts_at from call_ups where state = 'open' order by id");

test('leaves the clock at the present, and nothing waiting at the bank', async () => {
  expect(await world.sql('select lead_ms from dev.clock')).toEqual([{ lead_ms: 0 }]);
  expect(await world.sql('select id from call_ups where updated_at > now()')).toEqual([]);
  const { orders } = await world.console.get('/overview');
  expect(new Set(orders.map(({ state }) => state))).toEqual(new Set(['succeeded']));
});

test('each test login finds what its note promises', async () => {
  const { items } = await (await as('rui')).get('/me/call-ups');
  expect(new Set(items.map(({ state }) => state))).toEqual(new Set(callUpStates));

  const tiago = await as('tiago');
  const comingGame = items.find(({ state }) => state === 'paid');
  expect(await tiago.get('/me')).toMatchObject({
    ratingAvg: 4.75,
    matchesPlayed: 4,
    payoutReady: true,
  });
  expect(await tiago.get('/wallet')).toMatchObject({ availableCents: 4750, pendingCents: 1500 });
  expect((await tiago.get(`/call-ups/${comingGame.id}/messages`)).items).toHaveLength(3);

  expect(await (await as('sofia')).get('/wallet')).toMatchObject({ availableCents: 800 });
  expect(await (await as('beatriz')).get('/wallet')).toMatchObject({
    availableCents: 0,
    pendingCents: 0,
  });
  expect((await (await as('joao')).get('/call-ups')).items).toHaveLength(2);

  const support = await as('support');
  expect((await support.get('/admin/disputes')).items).toMatchObject([
    { athlete: { displayName: 'Nuno Reis' } },
  ]);
  expect((await support.get('/admin/reports')).items).toHaveLength(1);
});

test('a later start only replaces the open call-ups that have passed, and none is padel', async () => {
  const before = await openCallUps();
  const statement = await world.console.get('/bank/statement');
  await world.advance(5 * 24 * 60);
  const left = await openCallUps();
  await seed(DATABASE_URL);

  const after = await openCallUps();
  const now = await world.now();
  expect([before.length, after.length]).toEqual([14, 14]);
  expect(left.length).toBeLessThan(14);
  expect(after).toEqual(expect.arrayContaining(left));
  expect(after.filter(({ sport, starts_at }) => sport === 'padel' || starts_at < now)).toEqual([]);
  expect(await world.console.get('/bank/statement')).toEqual(statement);
});

test.each(sports)('three seeded athletes can be sent to a %s call-up anywhere', async (sport) => {
  const organizer = await world.signUp({ sports: [] });
  const startsAt = await world.hoursFromNow(20 * 24 + sports.indexOf(sport) * 2);
  const { id } = await world.publish(organizer, { sport, startsAt, ...pontaDelgada });
  const { applied } = await world.console.post(`/call-ups/${id}/applicants`);
  const { applications } = await organizer.get(`/call-ups/${id}`);
  expect(applied).toHaveLength(3);
  expect(applications.map(({ athlete }) => athlete.displayName).sort()).toEqual(applied.sort());
});
