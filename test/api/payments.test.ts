import { payDeadline, shifted } from '@reforco/contract';
import { expect, test } from 'vitest';
import {
  balancesOf,
  detailOf,
  noticesOf,
  startAuditedWorld,
  transactionsOf,
} from '../support/books';
import type { Json } from '../support/client';

const world = await startAuditedWorld();

test('an approved MB Way payment holds each pay, tells everyone and mails a receipt', async () => {
  const game = await world.filledCallUp({ venueName: '<b>Campo</b> & Cia' });
  const { organizer, athletes } = game;
  const started = await world.startPayment(game);
  expect(started).toMatchObject({ state: 'pending', amountCents: 3300, feeCents: 300 });

  await world.bankDecides('payments', started.id);

  expect(await world.settled(organizer, started)).toMatchObject({
    state: 'succeeded',
    phone: null,
    lines: [
      { displayName: 'Tiago Matos', payCents: 1500 },
      { displayName: 'Inês Faria', payCents: 1500 },
    ],
  });
  expect(await detailOf(game)).toMatchObject({
    state: 'paid',
    bookings: [{ state: 'held' }, { state: 'held' }],
  });
  for (const athlete of athletes) {
    expect(await balancesOf(athlete)).toEqual({ availableCents: 0, pendingCents: 1500 });
    expect(await transactionsOf(athlete)).toEqual(['hold pending 1500']);
    expect(await noticesOf(athlete)).toContain('pay_held');
  }
  expect(await noticesOf(organizer)).toContain('payment_succeeded');
  const receipts = (await world.mailTo(organizer.email)).filter(({ subject }) =>
    /receipt/.test(subject),
  );
  expect(receipts).toHaveLength(1);
  expect(receipts[0].text).toContain(
    '€33.00\n\nTiago Matos: €15.00\nInês Faria: €15.00\nService fee: €3.00',
  );
  expect(receipts[0].html).toContain('&lt;b&gt;Campo&lt;/b&gt; &amp; Cia');
});

test("a card payment answers with the provider's page, which is forgotten once it is paid", async () => {
  const { organizer, callUp } = await world.filledCallUp({ spots: 1 });
  const payment = await organizer.post('/payments', { callUpId: callUp.id, method: 'card' });
  expect(payment.actionUrl).toContain('/card/');

  await world.bankDecides('payments', payment.id);

  expect(await world.settled(organizer, payment)).toMatchObject({
    state: 'succeeded',
    actionUrl: null,
  });
});

test('declined, tried again and approved makes two payments and a paid call-up', async () => {
  const game = await world.filledCallUp({ spots: 1 });
  const declined = await world.pay(game.organizer, game.callUp, 'failed');
  expect(declined).toMatchObject({ state: 'failed', reason: 'declined', phone: null });
  expect(await detailOf(game)).toMatchObject({ state: 'filled', bookings: [] });
  expect(await noticesOf(game.organizer)).toContain('payment_failed');

  const approved = await world.pay(game.organizer, game.callUp);

  expect(approved.id).not.toBe(declined.id);
  expect(await detailOf(game)).toMatchObject({
    state: 'paid',
    payment: { id: approved.id, reason: null },
  });
});

test('a phone is one number however it is typed, and a bad one makes no payment', async () => {
  const game = await world.filledCallUp({ spots: 1 });
  const withPhone = (phone: string) => ({ callUpId: game.callUp.id, method: 'mbway', phone });
  const problemWith = async (phone: string) =>
    (await game.organizer.refused('POST', '/payments', withPhone(phone))).fields.phone;
  expect(await problemWith('212345678')).toBe('A mobile number starts with 9');
  expect(await problemWith('91234567')).toBe('A mobile number has 9 digits');
  expect((await detailOf(game)).payment).toBeNull();

  for (const typed of ['+351 912 345 678', '00351912345678', '912345678']) {
    const payment = await game.organizer.post('/payments', withPhone(typed));
    expect(payment.phone).toBe('+351912345678');
    await world.bankDecides('payments', payment.id, 'failed');
  }
});

test('only the organizer pays or sees the payment, and only once somebody is accepted', async () => {
  const game = await world.filledCallUp({ spots: 1 });
  const { organizer, athletes } = game;
  const byCard = ({ id }: Json) => ({ callUpId: id, method: 'card' });
  const empty = await world.publish(organizer);
  expect((await organizer.refused('POST', '/payments', byCard(empty))).code).toBe(
    'nobody_accepted',
  );
  expect((await athletes[0].refused('POST', '/payments', byCard(game.callUp))).status).toBe(403);

  const payment = await world.pay(organizer, game.callUp);

  expect((await athletes[0].refused('GET', `/payments/${payment.id}`)).status).toBe(403);
  expect((await organizer.refused('POST', '/payments', byCard(game.callUp))).code).toBe(
    'call_up_paid',
  );
});

test('many requests at once make one payment, which no amount of waiting fails', async () => {
  const game = await world.filledCallUp({ spots: 1 });
  const answers = await Promise.all(Array.from({ length: 6 }, () => world.startPayment(game)));
  await world.advance(60);
  answers.push(await world.startPayment(game));

  expect(new Set(answers.map(({ id, state }) => `${id} ${state}`))).toEqual(
    new Set([`${answers[0].id} pending`]),
  );
});

test('a payment freezes the roster, and its success removes the spots left over', async () => {
  const [organizer, chosen, waiting] = await Promise.all([
    world.signUp(),
    world.signUp(),
    world.signUp(),
  ]);
  const callUp = await world.publish(organizer, { spots: 3 });
  const accepted = await world.recruit(organizer, callUp, chosen);
  const applied = await waiting.post(`/call-ups/${callUp.id}/applications`);
  const payment = await world.startPayment({ organizer, callUp });

  expect(payment.amountCents).toBe(1650);
  for (const path of [`/applications/${applied.id}/accept`, `/applications/${accepted.id}/reject`])
    expect((await organizer.refused('POST', path)).code).toBe('roster_frozen');
  expect(await detailOf({ organizer, callUp })).toMatchObject({ state: 'open', spots: 3 });

  await world.bankDecides('payments', payment.id);

  expect(await detailOf({ organizer, callUp })).toMatchObject({
    state: 'paid',
    spots: 1,
    totalCents: 1650,
  });
  expect(await noticesOf(waiting)).toContain('application_expired');
});

test('an approval 29 minutes before the game leaves it cancelled and refunds €33', async () => {
  const game = await world.filledCallUp();
  const payment = await world.startPayment(game);
  await world.advanceTo(game.callUp.startsAt, -29);

  await world.bankDecides('payments', payment.id);

  expect(await world.settled(game.organizer, payment)).toMatchObject({
    state: 'refunded',
    refundedCents: 3300,
  });
  expect(await detailOf(game)).toMatchObject({ state: 'cancelled', bookings: [] });
  expect(await world.atBank('payments', payment)).toMatchObject([{ refundedCents: 3300 }]);
});

test.each([
  [-1, 'succeeded'],
  [0, 'refunded'],
])(
  'an approval %i ms from the deadline ends %s, with no sweep to help',
  async (offsetMs, state) => {
    const game = await world.filledCallUp({ spots: 1 });
    const payment = await world.startPayment(game);

    await world.runAt(shifted(payDeadline(game.callUp), offsetMs), () =>
      world.bankDecides('payments', payment.id),
    );

    expect((await world.settled(game.organizer, payment)).state).toBe(state);
  },
);
