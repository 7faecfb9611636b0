import { expect, test } from 'vitest';
import { startWorld } from '../support/api-world';
import type { Json, User } from '../support/client';
import { disputedCallUp } from '../support/disputes';

const world = await startWorld();

const historyOf = async (user: User, query = '') => (await user.get(`/history?${query}`)).items;
const resultsOf = async (user: User, query?: string) =>
  (await historyOf(user, query)).map(
    ({ role, outcome, amountCents }: Json) => `${role} ${outcome} ${amountCents}`,
  );

test('a match enters both histories at its start, and follows its money', async () => {
  const { organizer, athletes, callUp, bookings } = await world.paidCallUp();
  expect([await historyOf(organizer), await historyOf(athletes[0])]).toEqual([[], []]);

  await world.advanceTo(callUp.startsAt, 1);
  expect(await resultsOf(organizer)).toEqual(['organizer held 3300']);
  expect(await resultsOf(athletes[0])).toEqual(['athlete held 1500']);

  for (const { id } of bookings) await organizer.post(`/bookings/${id}/confirm`);
  await organizer.post(`/call-ups/${callUp.id}/reviews`, { targetId: athletes[0].id, stars: 5 });
  expect(await historyOf(organizer)).toMatchObject([
    {
      callUpId: callUp.id,
      sport: 'soccer',
      startsAt: callUp.startsAt,
      outcome: 'completed',
      amountCents: 3300,
      reviewBy: expect.any(String),
      counterparts: [
        { displayName: 'Tiago Matos', actions: ['invite'] },
        { displayName: 'Inês Faria', actions: ['review', 'invite'] },
      ],
    },
  ]);
  expect(await historyOf(athletes[0])).toMatchObject([
    {
      outcome: 'released',
      amountCents: 1500,
      counterparts: [{ displayName: 'Rui Lopes', actions: ['review'] }],
    },
  ]);

  await world.advance(14 * 24 * 60);
  expect(await historyOf(athletes[0])).toMatchObject([
    { reviewBy: null, counterparts: [{ actions: [] }] },
  ]);
});

test('a dispute and a no-show show as such, with the refund taken off the cost', async () => {
  const { organizer, athlete, dispute } = await disputedCallUp(world);
  expect(await resultsOf(athlete)).toEqual(['athlete disputed 1500']);
  expect(await resultsOf(organizer)).toEqual(['organizer disputed 1650']);
  await (
    await world.support()
  ).post(`/admin/disputes/${dispute.id}/resolve`, { verdict: 'no_show' });
  expect(await resultsOf(athlete)).toEqual(['athlete no_show 0']);
  expect(await resultsOf(organizer)).toEqual(['organizer no_show 0']);
});

test('a drop-out is told apart from a late cancellation, which costs the fee', async () => {
  const { organizer, athletes, applications, callUp } = await world.paidCallUp({
    startsAt: await world.hoursFromNow(5),
  });
  await athletes[0].post(`/applications/${applications[0].id}/withdraw`);
  await organizer.post(`/call-ups/${callUp.id}/cancel`);
  expect(await resultsOf(athletes[0])).toEqual(['athlete dropped_out 0']);
  expect(await resultsOf(athletes[1])).toEqual(['athlete cancelled 0']);
  expect(await resultsOf(organizer)).toEqual(['organizer cancelled 150']);
});

test('a lapsed call-up is history before any sweep, but not for someone who only applied', async () => {
  const [organizer, chosen, applicant] = await Promise.all([
    world.signUp(),
    world.signUp(),
    world.signUp(),
  ]);
  const callUp = await world.publish(organizer);
  await world.recruit(organizer, callUp, chosen);
  await applicant.post(`/call-ups/${callUp.id}/applications`);
  const all = () => Promise.all([organizer, chosen, applicant].map((user) => resultsOf(user)));
  const lapsed = [['organizer cancelled 0'], ['athlete cancelled 0'], []];
  expect(await world.runAt(new Date(Date.parse(callUp.startsAt) - 30 * 60_000), all)).toEqual(
    lapsed,
  );
  await world.advanceTo(callUp.startsAt);
  expect(await all()).toEqual(lapsed);
});

test('a thousand matches in both roles page in order, each once', async () => {
  const {
    organizer,
    athletes: [veteran],
    callUp,
  } = await world.completedCallUp({ spots: 1 });
  await world.sql(
    `with copies as (
       insert into call_ups
       select (jsonb_populate_record(call_ups, jsonb_build_object(
         'id', md5(n::text), 'starts_at', starts_at - (n / 3 + 1) * interval '1 day',
         'organizer_id', case when n % 2 = 0 then $2::uuid else organizer_id end))).*
       from call_ups, generate_series(1, 999) n where id = $1 returning *)
     insert into applications (call_up_id, athlete_id, state, acceptance_order, starts_at, ends_at, created_at)
     select id, $2, 'accepted', 1, starts_at, starts_at, created_at from copies where organizer_id = $3`,
    [callUp.id, veteran.id, organizer.id],
  );
  const entries = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await veteran.get(`/history?limit=100&cursor=${cursor}`);
    entries.push(...page.items);
    cursor = page.nextCursor;
  }
  const starts = entries.map(({ startsAt }) => startsAt);
  expect([entries.length, new Set(entries.map(({ id }) => id)).size]).toEqual([1000, 1000]);
  expect(starts).toEqual(starts.toSorted().reverse());
  for (const role of ['athlete', 'organizer'])
    expect(await historyOf(veteran, `role=${role}`)).toEqual(
      entries.filter((entry) => entry.role === role).slice(0, 30),
    );
});
