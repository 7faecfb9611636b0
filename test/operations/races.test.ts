import { afterAll, afterEach, expect, test } from 'vitest';
import { balancesOf } from '../support/books';
import { Cluster } from '../support/cluster/cluster';
import { settlePendingOrders } from '../support/cluster/recovery';
import { buildMbWayPayment } from '../support/mb-way';
import { expectBooksToHold } from '../support/reconcile';

// Either request may win a race, so each race runs several times.
const REPEAT_COUNT = 4;
const DISPUTE = { reason: 'Não apareceu' };

const cluster = await Cluster.start(2);
const [firstServer, secondServer] = cluster.servers;
afterAll(() => cluster.stop());

afterEach(async () => {
  await settlePendingOrders(cluster);
  await expectBooksToHold(cluster);
  expect(firstServer.getLog() + secondServer.getLog()).toBe('');
});

function repeatConcurrently(callback) {
  return Promise.all(Array.from({ length: REPEAT_COUNT }, (_, index) => callback(index)));
}

/** Sends the POST `requests` concurrently, alternating servers. Returns their statuses in order. */
async function raceRequests(user, requests) {
  const responses = await Promise.all(
    requests.map(({ path, body }, index) =>
      cluster.servers[index % 2].createClient(user).request('POST', path, body),
    ),
  );
  return responses.map(({ status }) => status);
}

async function createPlayedGames() {
  const games = await repeatConcurrently(() => cluster.paidCallUp({ spots: 1 }));
  await cluster.advance(50 * 60);
  return games;
}

test('the last spot goes to one applicant', async () => {
  await repeatConcurrently(async () => {
    const organizer = await cluster.signUp();
    const callUp = await cluster.publish(organizer, { spots: 1 });
    const applications = await repeatConcurrently(async () =>
      (await cluster.signUp()).post(`/call-ups/${callUp.id}/applications`),
    );
    const requests = applications.map(({ id }) => ({ path: `/applications/${id}/accept` }));
    expect((await raceRequests(organizer, requests)).sort()).toEqual([200, 409, 409, 409]);
    const detail = await organizer.get(`/call-ups/${callUp.id}`);
    expect(detail).toMatchObject({ state: 'filled', spotsFilled: 1 });
  });
});

test('only one of several overlapping applications is created', async () => {
  const organizer = await cluster.signUp();
  const callUps = await repeatConcurrently(() => cluster.publish(organizer));
  const requests = callUps.map(({ id }) => ({ path: `/call-ups/${id}/applications` }));
  await repeatConcurrently(async () => {
    const statuses = await raceRequests(await cluster.signUp(), requests);
    expect(statuses.sort()).toEqual([201, 409, 409, 409]);
  });
});

test('paying twice creates one payment', async () => {
  await repeatConcurrently(async () => {
    const { organizer, callUp } = await cluster.filledCallUp({ spots: 1 });
    const payments = await Promise.all(
      cluster.servers.map((server) =>
        server.createClient(organizer).post('/payments', buildMbWayPayment(callUp)),
      ),
    );
    expect(payments[0].id).toBe(payments[1].id);
    await cluster.bankDecides('payments', payments[0].id);
  });
});

test('confirming twice credits the athlete once', async () => {
  const games = await createPlayedGames();
  await repeatConcurrently(async (index) => {
    const { organizer, athletes, bookings } = games[index];
    const request = { path: `/bookings/${bookings[0].id}/confirm` };
    expect((await raceRequests(organizer, [request, request])).sort()).toEqual([200, 409]);
    expect(await balancesOf(athletes[0])).toEqual({ availableCents: 1500, pendingCents: 0 });
  });
});

test('two withdrawals cannot overdraw the wallet', async () => {
  const games = await createPlayedGames();
  await repeatConcurrently(async (index) => {
    const { organizer, athletes, bookings } = games[index];
    const [athlete] = athletes;
    await organizer.post(`/bookings/${bookings[0].id}/confirm`);
    await cluster.setUpPayouts(athlete);

    const request = { path: '/wallet/withdrawals', body: { amountCents: 1000 } };
    const statuses = await raceRequests(athlete, [request, request]);
    expect(statuses.filter((status) => status === 201)).toHaveLength(1);
    expect(await balancesOf(athlete)).toEqual({ availableCents: 500, pendingCents: 0 });
    const { items } = await athlete.get('/wallet/transactions');
    await cluster.bankDecides('payouts', items[0].id);
  });
});

test('a cancellation that races the payment approval is refunded in full', async () => {
  const games = await repeatConcurrently(async (index) => {
    const game = await cluster.filledCallUp({ spots: 1 });
    const payment = await game.organizer.post('/payments', buildMbWayPayment(game.callUp));
    const approval = cluster.bankDecides('payments', payment.id);
    // Odd repeats race the provider's callback instead of the approval itself.
    if (index % 2 === 1) await approval;
    const cancellation = secondServer
      .createClient(game.organizer)
      .post(`/call-ups/${game.callUp.id}/cancel`);
    await Promise.all([approval, cancellation]);
    return { ...game, payment };
  });
  await settlePendingOrders(cluster);
  for (const { organizer, callUp, athletes, payment } of games) {
    expect((await organizer.get(`/payments/${payment.id}`)).state).toBe('refunded');
    expect((await organizer.get(`/call-ups/${callUp.id}`)).state).toBe('cancelled');
    expect(await balancesOf(athletes[0])).toEqual({ availableCents: 0, pendingCents: 0 });
  }
});

test('only one of a confirmation and a dispute succeeds', async () => {
  const games = await createPlayedGames();
  await repeatConcurrently(async (index) => {
    const { organizer, athletes, bookings } = games[index];
    const statuses = await raceRequests(organizer, [
      { path: `/bookings/${bookings[0].id}/confirm` },
      { path: `/bookings/${bookings[0].id}/disputes`, body: DISPUTE },
    ]);
    const validOutcomes = [
      { statuses: [200, 409], availableCents: 1500, pendingCents: 0 },
      { statuses: [409, 201], availableCents: 0, pendingCents: 1500 },
    ];
    expect(validOutcomes).toContainEqual({ statuses, ...(await balancesOf(athletes[0])) });
  });
});

test('a booking that races auto-release is released once or stays disputed', async () => {
  const { organizer, athletes, bookings } = await cluster.paidCallUp({ spots: 6 });
  await cluster.advanceTo(bookings[0].confirmBy, -1);
  const statuses = raceRequests(organizer, [
    ...bookings.slice(0, 3).map(({ id }) => ({ path: `/bookings/${id}/confirm` })),
    ...bookings.slice(3).map(({ id }) => ({ path: `/bookings/${id}/disputes`, body: DISPUTE })),
  ]);
  // One round trip, so that the requests are in flight when the deadline passes.
  await cluster.anonymous.get('/health');
  await cluster.advance(1);
  for (const [index, status] of (await statuses).entries()) {
    const pendingCents = status === 201 ? 1500 : 0;
    await expect
      .poll(() => balancesOf(athletes[index]))
      .toEqual({ availableCents: 1500 - pendingCents, pendingCents });
  }
});

test.each(['athlete', 'organizer'])(
  "only one of a payment and the %s's account deletion succeeds",
  async (role) => {
    await repeatConcurrently(async () => {
      const { organizer, callUp, athletes } = await cluster.filledCallUp({ spots: 1 });
      const deletingUser = role === 'athlete' ? athletes[0] : organizer;
      const [payment, deletion] = await Promise.all([
        organizer.request('POST', '/payments', buildMbWayPayment(callUp)),
        secondServer.createClient(deletingUser).request('DELETE', '/me'),
      ]);
      expect([payment, deletion].filter(({ status }) => status < 300)).toHaveLength(1);
      if (payment.status === 201) await cluster.bankDecides('payments', payment.body.id);
    });
  },
);

test('an event on one process wakes a poll held by the other', async () => {
  const [organizer, athlete] = await Promise.all([cluster.signUp(), cluster.signUp()]);
  const { latest } = await athlete.get('/notifications');
  const heldPoll = secondServer.createClient(athlete).get(`/notifications?after=${latest}&wait=15`);
  await secondServer.waitForPollCount(1);
  const callUp = await cluster.publish(organizer);
  expect((await heldPoll).items).toMatchObject([{ kind: 'call_up_nearby', callUpId: callUp.id }]);
});
