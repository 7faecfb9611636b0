import { distanceKm } from '@reforco/contract';
import { afterEach, describe, expect, test } from 'vitest';
import { startWorld } from '../support/api-world';
import { kmNorthOf, lisbon, porto } from '../support/places';

const world = await startWorld();
const organizer = await world.signUp({ displayName: 'Rui Lopes' });

// Each test starts after the call-ups of the others are over.
afterEach(() => world.advance(10 * 24 * 60));

const idsOf = (items) => items.map(({ id }) => id);
const listed = async (user, path = '/call-ups') => idsOf((await user.get(path)).items);
const inHours = async (hours, changes = {}, by = organizer) =>
  world.publish(by, { startsAt: await world.hoursFromNow(hours), ...changes });

async function everyPage(user, path, limit) {
  let page = await user.get(`${path}?limit=${limit}`);
  const items = page.items;
  while (page.nextCursor) {
    page = await user.get(`${path}?limit=${limit}&cursor=${page.nextCursor}`);
    items.push(...page.items);
  }
  return items;
}

describe("the athlete's list", () => {
  test('agrees with a plain haversine scan, page by page, and so do the pins', async () => {
    const athlete = await world.signUp({ radiusKm: 10 });
    const startsAt = await world.hoursFromNow(5);
    const ring = Array.from({ length: 24 }, (_, step) => {
      const reach = step % 2 ? 0.0903 : 0.0896;
      return {
        lat: lisbon.lat + reach * Math.sin(step),
        lng: lisbon.lng + reach * 1.282 * Math.cos(step),
      };
    });
    const all = await Promise.all(ring.map((at) => world.publish(organizer, { ...at, startsAt })));
    const inReach = idsOf(all.filter((venue) => distanceKm(lisbon, venue) <= 10)).sort();
    expect(inReach).toHaveLength(12);
    expect(idsOf(await everyPage(athlete, '/call-ups', 5))).toEqual(inReach);
    expect((await listed(athlete, '/call-ups/pins')).sort()).toEqual(inReach);
  });

  test('returns the current version of a call-up that it has listed before', async () => {
    const athlete = await world.signUp();
    const { id } = await inHours(5);
    await athlete.get('/call-ups');
    await world.sql('update call_ups set notes = $2 where id = $1', [id, 'Traz luvas']);
    expect((await athlete.get('/call-ups')).items).toMatchObject([{ id, notes: 'Traz luvas' }]);
  });

  test("has one's sports, soonest first, and filters by sport, pay and area", async () => {
    const athlete = await world.signUp({ sports: ['soccer', 'padel'] });
    const late = await inHours(30, { payCents: 2000, ...kmNorthOf(lisbon, 8) });
    const soon = await inHours(3, { sport: 'padel' });
    await inHours(4, { sport: 'tennis' });
    await inHours(5, {}, athlete);

    expect((await athlete.get('/call-ups')).items).toMatchObject([
      { ...soon, applicationState: null, invited: false },
      { ...late, distanceKm: expect.closeTo(8) },
    ]);
    expect(await listed(athlete, '/call-ups?sport=padel')).toEqual([soon.id]);
    expect(await listed(athlete, '/call-ups?sport=tennis')).toEqual([]);
    expect(await listed(athlete, '/call-ups/pins?minPayCents=2000')).toEqual([late.id]);
    const pitch = `west=${late.lng}&east=${late.lng}&south=${late.lat}&north=${late.lat}`;
    expect(await listed(athlete, `/call-ups?${pitch}`)).toEqual([late.id]);
    expect((await athlete.refused('GET', '/call-ups?cursor=abc')).status).toBe(400);
    expect(await listed(await world.signUp({ sports: [] }))).toEqual([]);
  });

  test("includes a call-up whatever the athlete's position and level", async () => {
    const athlete = await world.signUp();
    await athlete.put('/me/profile', {
      ...(await athlete.get('/me')),
      sports: [{ sport: 'soccer', positions: ['forward'], level: 'casual' }],
    });

    const callUp = await inHours(3, { position: 'goalkeeper' });

    expect(await listed(athlete)).toEqual([callUp.id]);
  });

  test('drops a call-up once it is filled, or its deadline passes before the sweeper comes', async () => {
    const athlete = await world.signUp();
    const open = await inHours(2);
    await world.filledCallUp({ spots: 1 });
    expect(await listed(athlete)).toEqual([open.id]);
    const deadline = new Date(Date.parse(open.startsAt) - 30 * 60_000);
    expect(await world.runAt(deadline, () => listed(athlete))).toEqual([]);
  });

  test('takes in an invitation from afar, and lists a nearby one once', async () => {
    const athlete = await world.signUp();
    const callUps = [await inHours(3, porto), await inHours(6)];
    for (const { id } of callUps)
      await organizer.post(`/call-ups/${id}/invitations`, { athleteId: athlete.id });
    expect((await athlete.get('/call-ups')).items).toMatchObject(
      callUps.map(({ id }) => ({ id, invited: true })),
    );
  });

  test('hides both sides of a block from each other', async () => {
    const [one, other] = await Promise.all([world.signUp(), world.signUp()]);
    const [ones, others] = await Promise.all([world.publish(one), world.publish(other)]);
    await one.put(`/me/blocks/${other.id}`);
    for (const [user, own, blocked] of [
      [one, ones, others],
      [other, others, ones],
    ]) {
      expect([await listed(user), await listed(user, '/call-ups/pins')]).toEqual([[], []]);
      expect((await user.refused('POST', `/call-ups/${blocked.id}/applications`)).status).toBe(404);
      const invitation = { athleteId: blocked.organizerId };
      const path = `/call-ups/${own.id}/invitations`;
      expect((await user.refused('POST', path, invitation)).status).toBe(404);
    }
    await one.delete(`/me/blocks/${other.id}`);
    expect(await listed(other)).toEqual([ones.id]);
  });

  test('has nothing from or for someone suspended', async () => {
    const [athlete, offender] = await Promise.all([world.signUp(), world.signUp()]);
    const [fair, unfair] = await Promise.all([world.publish(organizer), world.publish(offender)]);
    const report = { subject: 'user', subjectId: offender.id, reason: 'scam' };
    const { id } = await athlete.post('/reports', report);
    await (await world.support()).post(`/admin/reports/${id}/resolve`, { action: 'suspend' });

    expect([await listed(athlete), await listed(offender)]).toEqual([[fair.id], []]);
    const refusals = await Promise.all([
      offender.refused('POST', '/call-ups', await world.newCallUp()),
      offender.refused('POST', `/call-ups/${fair.id}/applications`),
      athlete.refused('POST', `/call-ups/${unfair.id}/applications`),
      organizer.refused('POST', `/call-ups/${fair.id}/invitations`, { athleteId: offender.id }),
      world.anonymous.request('GET', `/c/${unfair.id}`),
    ]);
    expect(refusals.map(({ status }) => status)).toEqual([403, 403, 409, 404, 404]);
  });
});

test("an athlete's games are their live applications, until each game ends", async () => {
  const athlete = await world.signUp();
  const [applied, paid, left] = await Promise.all([9, 3, 6].map((hours) => inHours(hours)));
  await athlete.post(`/call-ups/${applied.id}/applications`);
  await world.recruit(organizer, paid, athlete);
  await world.pay(organizer, paid);
  const { id } = await athlete.post(`/call-ups/${left.id}/applications`);
  await athlete.post(`/applications/${id}/withdraw`);
  for (const { id } of [applied, paid])
    await organizer.post(`/call-ups/${id}/messages`, { clientId: id, text: 'Bring a white shirt' });

  expect(await everyPage(athlete, '/me/games', 1)).toMatchObject([
    { id: paid.id, applicationState: 'accepted', unreadMessages: 1 },
    { id: applied.id, applicationState: 'applied', unreadMessages: 0 },
  ]);
  await world.advanceTo(paid.startsAt, 30);
  expect(await listed(athlete, '/me/games')).toEqual([paid.id, applied.id]);
  await world.advance(30);
  expect(await listed(athlete, '/me/games')).toEqual([applied.id]);
});

test("an organizer's call-ups start with those that need them, and end with the finished", async () => {
  const [captain, athlete] = await Promise.all([world.signUp(), world.signUp()]);
  const [old, lapsed, playing, paid, cancelled, filled, applied, emptied, quiet] =
    await Promise.all(
      [2, 3, 4, 10, 12, 14, 16, 18, 20].map((hours) => inHours(hours, { spots: 1 }, captain)),
    );
  for (const callUp of [playing, paid, filled]) await world.recruit(captain, callUp, athlete);
  const application = await world.recruit(captain, emptied, athlete);
  await Promise.all([playing, paid, emptied].map((callUp) => world.pay(captain, callUp)));
  await athlete.post(`/applications/${application.id}/withdraw`);
  await athlete.post(`/call-ups/${applied.id}/applications`);
  await captain.post(`/call-ups/${cancelled.id}/cancel`);
  await world.advanceTo(playing.startsAt, 60);

  const expected = [
    { id: playing.id, state: 'in_progress', nextStep: 'confirm' },
    { id: filled.id, state: 'filled', nextStep: 'pay' },
    { id: applied.id, state: 'open', nextStep: 'choose', waitingApplicants: 1 },
    { id: emptied.id, nextStep: 'replace' },
    { id: quiet.id, state: 'open', nextStep: null },
    { id: paid.id, state: 'paid', nextStep: null },
    ...[cancelled, lapsed, old].map(({ id }) => ({ id, state: 'cancelled', nextStep: null })),
  ];
  for (const limit of [1, 30])
    expect(await everyPage(captain, '/me/call-ups', limit)).toMatchObject(expected);
  expect(await listed(captain, '/me/call-ups?state=open')).toEqual([applied.id, quiet.id]);
  expect(await listed(athlete, '/me/call-ups')).toEqual([]);
});
