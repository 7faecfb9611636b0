import { limits } from '@reforco/contract';
import { describe, expect, test } from 'vitest';
import { startWorld } from '../support/api-world';
import { noticesOf } from '../support/books';
import { porto } from '../support/places';

const world = await startWorld();
const organizer = await world.signUp({ displayName: 'Rui Lopes' });

const people = (count) => Promise.all(Array.from({ length: count }, () => world.signUp()));
const applicationsTo = ({ id }) => `/call-ups/${id}/applications`;
const stateOf = async ({ id }) => (await organizer.get(`/call-ups/${id}`)).state;
const refusalCode = async (user, path, body?) => (await user.refused('POST', path, body)).code;
const after = ({ startsAt }, minutes) => new Date(Date.parse(startsAt) + minutes * 60_000);
const statusesOf = async (requests) =>
  (await Promise.all(requests)).map(({ status }) => status).sort();

describe('applying', () => {
  test("is open to anyone who plays the sport, however far, but not to one's own call-up", async () => {
    const callUp = await world.publish(organizer);
    const path = applicationsTo(callUp);
    const distant = await world.signUp({ home: porto });
    expect(await distant.post(path, { message: ' In town that day ' })).toMatchObject({
      athleteId: distant.id,
      state: 'applied',
      message: 'In town that day',
    });
    expect((await noticesOf(organizer))[0]).toBe('applied');
    expect(await refusalCode(distant, path)).toBe('application_applied');
    expect(await refusalCode(organizer, path)).toBe('own_call_up');
    expect(await refusalCode(await world.signUp({ sports: ['padel'] }), path)).toBe(
      'sport_not_played',
    );
  });

  test('holding 20:00–21:00, one may apply for 21:00 but not for 20:59', async () => {
    const athlete = await world.signUp();
    const held = await world.publish(organizer, { venueName: 'Parque de Olivais' });
    const [next, clashing, earlier] = await Promise.all(
      [60, 59, -60].map((minutes) => world.publish(organizer, { startsAt: after(held, minutes) })),
    );
    await world.recruit(organizer, held, athlete);
    await athlete.post(applicationsTo(next));
    await athlete.post(applicationsTo(earlier));
    expect(await athlete.refused('POST', applicationsTo(clashing))).toMatchObject({
      code: 'overlap',
      callUpId: held.id,
      message: expect.stringContaining('Parque de Olivais'),
    });
  });

  test('of several overlapping applications at once, one stands, until it is withdrawn', async () => {
    const athlete = await world.signUp();
    const callUps = await Promise.all([1, 2, 3, 4].map(() => world.publish(organizer)));
    const applyToAll = () =>
      callUps.map((callUp) => athlete.request('POST', applicationsTo(callUp)));
    const answers = await Promise.all(applyToAll());
    expect(await statusesOf(answers)).toEqual([201, 409, 409, 409]);
    const { body } = answers.find(({ status }) => status === 201);
    await athlete.post(`/applications/${body.id}/withdraw`);
    expect(await statusesOf(applyToAll())).toEqual([201, 409, 409, 409]);
  });

  test('and accepting end 30 minutes before the start, even with a late sweeper', async () => {
    const [early, late] = await people(2);
    const callUp = await world.publish(organizer);
    const { id } = await early.post(applicationsTo(callUp));
    const codes = await world.runAt(after(callUp, -30), () =>
      Promise.all([
        refusalCode(late, applicationsTo(callUp)),
        refusalCode(organizer, `/applications/${id}/accept`),
      ]),
    );
    expect(codes).toEqual(['pay_deadline_passed', 'pay_deadline_passed']);
  });
});

describe('the roster', () => {
  test('never takes more than its spots, and those left over wait until it is paid', async () => {
    const [latecomer, ...athletes] = await people(5);
    const callUp = await world.publish(organizer);
    const applications = await Promise.all(athletes.map((one) => one.post(applicationsTo(callUp))));
    const accepting = applications.map(({ id }) => `/applications/${id}/accept`);
    const states = async () =>
      (await organizer.get(`/call-ups/${callUp.id}`)).applications.map(({ state }) => state).sort();

    expect(await refusalCode(athletes[0], accepting[0])).toBe('forbidden');
    expect(await statusesOf(accepting.map((path) => organizer.request('POST', path)))).toEqual([
      200, 200, 409, 409,
    ]);
    expect(await refusalCode(latecomer, applicationsTo(callUp))).toBe('call_up_filled');
    expect(await states()).toEqual(['accepted', 'accepted', 'applied', 'applied']);

    await world.pay(organizer, callUp);
    expect(await states()).toEqual(['accepted', 'accepted', 'expired', 'expired']);
    const notices = (await Promise.all(athletes.map(noticesOf))).flat();
    expect(notices.filter((kind) => kind === 'accepted')).toHaveLength(2);
    expect(notices.filter((kind) => kind === 'application_expired')).toHaveLength(2);
  });

  test('lets an accepted athlete be rejected, with no mark, until a payment starts', async () => {
    const [first, second] = await people(2);
    const callUp = await world.publish(organizer, { spots: 1 });
    const { id } = await world.recruit(organizer, callUp, first);
    expect(await stateOf(callUp)).toBe('filled');
    await organizer.post(`/applications/${id}/reject`);
    expect([await stateOf(callUp), (await first.get('/me')).noShows]).toEqual(['open', 0]);
    expect(await refusalCode(first, applicationsTo(callUp))).toBe('application_rejected');

    const chosen = await world.recruit(organizer, callUp, second);
    await organizer.post('/payments', { callUpId: callUp.id, method: 'card' });
    expect(await refusalCode(organizer, `/applications/${chosen.id}/reject`)).toBe('roster_frozen');
  });

  test('is free to leave while waiting, and costs one mark once an acceptance was seen', async () => {
    const athlete = await world.signUp();
    const callUp = await world.publish(organizer, { spots: 1 });
    const leaving = `/applications/${(await athlete.post(applicationsTo(callUp))).id}/withdraw`;
    await athlete.post(leaving, { seenState: 'applied' });
    await world.recruit(organizer, callUp, athlete);
    expect(await refusalCode(athlete, leaving, { seenState: 'applied' })).toBe(
      'accepted_meanwhile',
    );
    expect((await athlete.get('/me')).noShows).toBe(0);

    const dropOut = () => athlete.request('POST', leaving, { seenState: 'accepted' });
    expect(await statusesOf([dropOut(), dropOut()])).toEqual([200, 409]);
    expect([await stateOf(callUp), (await athlete.get('/me')).noShows]).toEqual(['open', 1]);
  });

  test('cannot be left from the start on', async () => {
    const { callUp, athletes, applications } = await world.paidCallUp({ spots: 1 });
    const leave = () => refusalCode(athletes[0], `/applications/${applications[0].id}/withdraw`);
    expect(await world.runAt(callUp.startsAt, leave)).toBe('call_up_started');
  });

  test('never deadlocks when people recruit, invite and leave each other at once', async () => {
    const friends = await people(4);
    const callUps = await Promise.all(
      friends.map(async (friend, place) =>
        world.publish(friend, { spots: 3, startsAt: await world.hoursFromNow(5 + 2 * place) }),
      ),
    );
    const meetings = friends.flatMap((host, place) =>
      friends
        .filter((guest) => guest !== host)
        .map(async (guest) => {
          await host.post(`/call-ups/${callUps[place].id}/invitations`, { athleteId: guest.id });
          const { id } = await world.recruit(host, callUps[place], guest);
          return (await guest.post(`/applications/${id}/withdraw`)).state;
        }),
    );
    expect(await Promise.all(meetings)).toEqual(Array(12).fill('withdrawn'));
    for (const friend of friends) expect((await friend.get('/me')).noShows).toBe(3);
  });
});

describe('an invitation', () => {
  test('tells the athlete once, and goes only to someone who could apply', async () => {
    const [athlete, applicant] = await people(2);
    const padelPlayer = await world.signUp({ sports: ['padel'] });
    const callUp = await world.publish(organizer, porto);
    const path = `/call-ups/${callUp.id}/invitations`;
    await applicant.post(applicationsTo(callUp));
    await Promise.all([1, 2].map(() => organizer.post(path, { athleteId: athlete.id })));

    expect(await noticesOf(athlete)).toEqual(['invited']);
    expect((await organizer.get(path)).items).toMatchObject([{ athleteId: athlete.id }]);
    expect((await athlete.refused('GET', path)).code).toBe('forbidden');
    expect(await refusalCode(athlete, path, { athleteId: applicant.id })).toBe('forbidden');
    const codes = [organizer, applicant, padelPlayer].map(({ id }) =>
      refusalCode(organizer, path, { athleteId: id }),
    );
    expect(await Promise.all(codes)).toEqual([
      'invitee_is_organizer',
      'invitee_has_applied',
      'invitee_lacks_sport',
    ]);
  });

  test('counts against a daily limit across call-ups', async () => {
    const [captain, ...athletes] = await people(5);
    const callUps = await Promise.all(Array.from({ length: 8 }, () => world.publish(captain)));
    const inviteAll = () =>
      statusesOf(
        callUps.flatMap(({ id }) =>
          athletes.map((athlete) =>
            captain.request('POST', `/call-ups/${id}/invitations`, { athleteId: athlete.id }),
          ),
        ),
      );
    expect(await inviteAll()).toEqual([...Array(limits.invitationsPerDay).fill(201), 429, 429]);
    await world.advance(24 * 60);
    expect(await inviteAll()).toEqual(Array(32).fill(201));
  });
});
