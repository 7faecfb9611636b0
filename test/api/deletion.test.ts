import { withClient } from '@reforco/dev/server/database';
import { expect, test } from 'vitest';
import { balancesOf, noticesOf, startAuditedWorld } from '../support/books';
import type { Json, User } from '../support/client';
import { waitUntil } from '../support/wait-until';

const world = await startAuditedWorld();

const blockersOf = async (user: User) =>
  (await user.get('/me/deletion')).blockers.map(
    ({ kind, amountCents }: Json) => `${kind} ${amountCents}`,
  );
const refusalOf = (user: User, query = '') => user.refused('DELETE', `/me${query}`);
const ageSignIn = ({ id }: User) =>
  world.sql(`update sign_ins set proved_at = now() - interval '1 day' where user_id = $1`, [id]);

test('money blocks a deletion at every step from the payment to the bank, in both roles', async () => {
  const game = await world.filledCallUp({ spots: 1 });
  const {
    organizer,
    athletes: [athlete],
    callUp,
  } = game;
  async function expectBlocked(
    user: User,
    blocker: string,
    message = 'Pending payments must settle first',
  ) {
    expect(await blockersOf(user)).toEqual([blocker]);
    expect(await refusalOf(user)).toMatchObject({ status: 409, message });
  }

  const payment = await world.startPayment(game);
  await expectBlocked(organizer, 'payment_pending 1650');
  await expectBlocked(athlete, 'payment_pending 1500');

  await world.bankDecides('payments', payment.id);
  await expectBlocked(organizer, 'match_unconfirmed 1500');
  await expectBlocked(athlete, 'pay_held 1500');

  await world.advanceTo(callUp.startsAt, 60);
  const { bookings } = await organizer.get(`/call-ups/${callUp.id}`);
  const dispute = await organizer.post(`/bookings/${bookings[0].id}/disputes`, { reason: 'Late' });
  for (const party of [organizer, athlete]) await expectBlocked(party, 'dispute_open 1500');

  await (
    await world.support()
  ).post(`/admin/disputes/${dispute.id}/resolve`, { verdict: 'release' });
  await organizer.delete('/me');
  await expectBlocked(athlete, 'balance 1500', 'Withdraw your balance of €15.00 first');

  await world.setUpPayouts(athlete);
  const payout = await athlete.post('/wallet/withdrawals', { amountCents: 1500 });
  await expectBlocked(athlete, 'payout_pending 1500');

  await world.bankDecides('payouts', payout.id);
  await athlete.delete('/me');
  expect(await athlete.refused('GET', '/me')).toMatchObject({ status: 401 });
});

test('a remainder is given up only by choice, and is raised before any new sign-in', async () => {
  const {
    athletes: [athlete],
  } = await world.completedCallUp({ spots: 1, payCents: 800 });
  await ageSignIn(athlete);
  expect(await athlete.get('/me/deletion')).toEqual({ blockers: [], remainderCents: 800 });
  for (const query of ['', '?giveUpCents=799'])
    expect(await refusalOf(athlete, query)).toMatchObject({
      code: 'remainder_left',
      message: expect.stringContaining('€8.00'),
    });
  expect(await refusalOf(athlete, '?giveUpCents=800')).toMatchObject({
    code: 'recent_sign_in_required',
  });
  expect(await balancesOf(athlete)).toMatchObject({ availableCents: 800 });

  await (await world.signIn(athlete.email)).delete('/me?giveUpCents=800');
  expect(
    await world.sql(`select amount_cents from ledger_entries where account = 'given_up'`),
  ).toEqual([{ amount_cents: 800 }]);
  await world.advance(0);
  expect(await world.mailTo(athlete.email)).toContainEqual(
    expect.objectContaining({
      subject: 'Your account was deleted',
      text: expect.stringContaining('give up your balance of €8.00'),
    }),
  );
});

test('unpaid games are wound up, and the address can start afresh', async () => {
  const {
    organizer: other,
    athletes: [leaver],
    callUp: joined,
  } = await world.filledCallUp({ spots: 1 });
  const [own, applicant] = await Promise.all([world.publish(leaver), world.signUp()]);
  await applicant.post(`/call-ups/${own.id}/applications`);

  const answers = await Promise.all([
    leaver.request('DELETE', '/me'),
    leaver.request('DELETE', '/me'),
  ]);
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 401]);
  expect(await other.get(`/call-ups/${joined.id}`)).toMatchObject({
    state: 'open',
    applications: [{ state: 'withdrawn' }],
  });
  expect(await applicant.get(`/call-ups/${own.id}`)).toMatchObject({
    state: 'cancelled',
    organizer: { displayName: 'Former user' },
  });
  expect(await noticesOf(applicant)).toContain('call_up_cancelled');

  const newcomer = await world.signIn(leaver.email);
  expect(newcomer.id).not.toBe(leaver.id);
  expect(await newcomer.get('/me')).toMatchObject({ displayName: null });
});

test('a refund that is on its way still arrives', async () => {
  const { organizer, callUp, payment } = await world.paidCallUp({ spots: 1 });
  await world.bankFaults({ service: 'down' });
  await organizer.post(`/call-ups/${callUp.id}/cancel`);
  await organizer.delete('/me');
  await world.bankFaults({ service: 'up' });
  await world.advance(60);
  expect(await world.atBank('payments', payment)).toMatchObject([{ refundedCents: 1650 }]);
});

test.for(['organizer', 'athlete'])(
  'a payment and the deletion of its %s have one winner',
  async (role) => {
    const games = await Promise.all([1, 2, 3, 4].map(() => world.filledCallUp({ spots: 1 })));
    for (const { organizer, athletes, callUp } of games) {
      const answers = await Promise.all([
        (role === 'organizer' ? organizer : athletes[0]).request('DELETE', '/me'),
        organizer.request('POST', '/payments', { callUpId: callUp.id, method: 'card' }),
      ]);
      expect(answers.map(({ status }) => Math.floor(status / 100)).sort()).toEqual([2, 4]);
    }
  },
);

test('a deletion locks open and finished call-ups together, in id order', async () => {
  const organizer = await world.signUp();
  const callUps = await Promise.all([world.publish(organizer), world.publish(organizer)]);
  const [lowerId, higherId] = callUps.map(({ id }) => id).sort();
  await organizer.post(`/call-ups/${higherId}/cancel`);
  const lockQuery = 'select id from call_ups where id = $1 for no key update skip locked';
  const waitersQuery =
    'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';

  await withClient(world.addresses.DATABASE_URL, async (client) => {
    await client.query('begin');
    await client.query(lockQuery, [lowerId]);
    const deletion = organizer.delete('/me');
    await waitUntil(async () => (await client.query(waitersQuery)).rowCount);

    const { rows: lockedRows } = await client.query(lockQuery, [higherId]);
    await client.query('commit');
    await deletion;

    expect(lockedRows).toEqual([{ id: higherId }]);
  });
});
