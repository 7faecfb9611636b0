import { fullRefundDeadline, shifted } from '@reforco/contract';
import { describe, expect, test } from 'vitest';
import {
  balancesOf,
  detailOf,
  noticesOf,
  startAuditedWorld,
  transactionsOf,
} from '../support/books';
import type { Json } from '../support/client';

const world = await startAuditedWorld();

const cancel = ({ organizer, callUp }: Json) => organizer.post(`/call-ups/${callUp.id}/cancel`);
const dropOut = ({ athletes, applications }: Json, place: number) =>
  athletes[place].post(`/applications/${applications[place].id}/withdraw`);

describe('cancelling', () => {
  test.each([
    {
      when: 'exactly 24 h before',
      lateMs: 0,
      refundedCents: 3300,
      state: 'refunded',
      lateCancellations: 0,
    },
    {
      when: '1 ms later',
      lateMs: 1,
      refundedCents: 3000,
      state: 'partially_refunded',
      lateCancellations: 1,
    },
  ])(
    '$when refunds $refundedCents cents',
    async ({ lateMs, refundedCents, state, lateCancellations }) => {
      const game = await world.paidCallUp();
      const { organizer, athletes, payment } = game;

      await world.runAt(shifted(fullRefundDeadline(game.callUp), lateMs), () => cancel(game));

      expect(await world.settled(organizer, payment)).toMatchObject({ state, refundedCents });
      expect(await world.atBank('payments', payment)).toMatchObject([{ refundedCents }]);
      expect(await transactionsOf(organizer)).toEqual([`refund done ${refundedCents}`]);
      expect(await noticesOf(organizer)).toContain('refund_sent');
      expect(await detailOf(game)).toMatchObject({
        state: 'cancelled',
        organizer: { lateCancellations },
        bookings: [{ state: 'refunded' }, { state: 'refunded' }],
      });
      for (const user of [organizer, ...athletes])
        expect(await balancesOf(user)).toEqual({ availableCents: 0, pendingCents: 0 });
      expect(await transactionsOf(athletes[0])).toEqual(['hold failed 1500']);
      expect(await noticesOf(athletes[0])).toContain('call_up_cancelled');
    },
  );

  test('is refused to others, for a refund that has changed, and from the start on', async () => {
    const { organizer, callUp, athletes } = await world.paidCallUp({
      spots: 1,
      startsAt: await world.hoursFromNow(5),
    });
    const path = `/call-ups/${callUp.id}/cancel`;

    expect((await athletes[0].refused('POST', path)).status).toBe(403);
    expect((await organizer.refused('POST', path, { seenRefundCents: 1650 })).message).toBe(
      'Cancelling now refunds €15.00. Check it and confirm again',
    );
    expect((await world.runAt(callUp.startsAt, () => organizer.refused('POST', path))).code).toBe(
      'call_up_started',
    );
  });

  test('expires applied and accepted applications', async () => {
    const [organizer, accepted, applicant] = await Promise.all([1, 2, 3].map(() => world.signUp()));
    const callUp = await world.publish(organizer);
    await world.recruit(organizer, callUp, accepted);
    await applicant.post(`/call-ups/${callUp.id}/applications`);

    await cancel({ organizer, callUp });

    const { applications } = await detailOf({ organizer, callUp });
    expect(applications).toMatchObject([{ state: 'expired' }, { state: 'expired' }]);
  });

  test('late, after a drop-out, keeps only the fee of those still booked', async () => {
    const game = await world.paidCallUp({ startsAt: await world.hoursFromNow(5) });
    await dropOut(game, 0);
    await cancel(game);

    expect((await world.settled(game.organizer, game.payment)).refundedCents).toBe(1650 + 1500);
  });

  test('during a payment refunds it whole, even within 24 h', async () => {
    const game = await world.filledCallUp({ spots: 1, startsAt: await world.hoursFromNow(5) });
    const payment = await world.startPayment(game);
    await cancel(game);
    await world.bankDecides('payments', payment.id);

    expect(await world.settled(game.organizer, payment)).toMatchObject({
      state: 'refunded',
      refundedCents: 1650,
    });
    expect(await detailOf(game)).toMatchObject({ state: 'cancelled', bookings: [] });
  });

  test('comes by itself when unpaid, and counts against those who had accepted someone', async () => {
    const game = await world.filledCallUp({ spots: 1 });
    const { organizer, callUp } = game;
    const unanswered = {
      organizer,
      callUp: await world.publish(organizer, { startsAt: callUp.startsAt }),
    };
    await world.advanceTo(callUp.startsAt, -31);
    expect((await detailOf(game)).state).toBe('filled');

    await world.advance(1);

    expect((await detailOf(unanswered)).state).toBe('cancelled');
    expect(await detailOf(game)).toMatchObject({
      state: 'cancelled',
      cancelReason: 'unpaid',
      organizer: { unpaidCallUps: 1 },
    });
    expect(await noticesOf(organizer)).toContain('call_up_lapsed');
    expect(await noticesOf(game.athletes[0])).toContain('call_up_cancelled');
  });
});

describe('dropping out', () => {
  test('before payment reopens the spot and marks the athlete, once they have seen the acceptance', async () => {
    const game = await world.filledCallUp({ spots: 1 });
    const [athlete] = game.athletes;
    const path = `/applications/${game.applications[0].id}/withdraw`;
    expect((await game.organizer.refused('POST', path)).status).toBe(403);
    expect((await athlete.refused('POST', path, { seenState: 'applied' })).code).toBe(
      'accepted_meanwhile',
    );

    await athlete.post(path, { seenState: 'accepted' });
    await athlete.post(`/call-ups/${game.callUp.id}/applications`);
    await athlete.post(path, { seenState: 'applied' });

    expect((await detailOf(game)).state).toBe('open');
    expect(await athlete.get('/me')).toMatchObject({ noShows: 1, dropOuts: 1 });
  });

  test('after payment adds one no-show', async () => {
    const game = await world.paidCallUp({ spots: 1 });

    await dropOut(game, 0);

    expect(await game.athletes[0].get('/me')).toMatchObject({ noShows: 1, dropOuts: 1 });
  });

  test('refunds the spare fee cent with the first athlete accepted, not the first to apply', async () => {
    const [organizer, firstApplicant, firstAccepted] = await Promise.all(
      [1, 2, 3].map(() => world.signUp()),
    );
    const callUp = await world.publish(organizer, { payCents: 505 });
    const earlierApplication = await firstApplicant.post(`/call-ups/${callUp.id}/applications`);
    const laterApplication = await world.recruit(organizer, callUp, firstAccepted);
    await organizer.post(`/applications/${earlierApplication.id}/accept`);
    const payment = await world.pay(organizer, callUp);

    await firstAccepted.post(`/applications/${laterApplication.id}/withdraw`);

    expect(await world.settled(organizer, payment)).toMatchObject({
      feeCents: 101,
      refundedCents: 505 + 51,
    });
  });

  test('during payment books the others and refunds that share', async () => {
    const game = await world.filledCallUp();
    const payment = await world.startPayment(game);
    await dropOut(game, 0);
    await world.bankDecides('payments', payment.id);

    expect(await world.settled(game.organizer, payment)).toMatchObject({
      state: 'partially_refunded',
      refundedCents: 1650,
    });
    expect(await detailOf(game)).toMatchObject({
      state: 'paid',
      bookings: [{ athleteId: game.athletes[1].id }],
    });
    expect(await transactionsOf(game.athletes[0])).toEqual([]);
  });

  test('by everyone during payment refunds it whole, and the call-up can be filled again', async () => {
    const game = await world.filledCallUp({ spots: 1 });
    const payment = await world.startPayment(game);
    await dropOut(game, 0);
    await world.bankDecides('payments', payment.id);
    expect((await world.settled(game.organizer, payment)).state).toBe('refunded');

    await world.recruit(game.organizer, game.callUp, await world.signUp());
    await world.pay(game.organizer, game.callUp);

    expect((await detailOf(game)).state).toBe('paid');
  });

  test('by all three at €5.05 returns 556 + 556 + 555 cents', async () => {
    const game = await world.paidCallUp({ spots: 3, payCents: 505 });
    for (const place of [2, 1, 0]) await dropOut(game, place);

    expect(await world.settled(game.organizer, game.payment)).toMatchObject({
      state: 'refunded',
      refundedCents: 1667,
    });
    expect(await transactionsOf(game.organizer)).toEqual([
      'refund done 556',
      'refund done 556',
      'refund done 555',
    ]);
    expect((await detailOf(game)).state).toBe('completed');
    expect(await noticesOf(game.organizer)).not.toContain('review_open');
  });

  test('is refused from the start on', async () => {
    const game = await world.paidCallUp({ spots: 1 });

    await expect(world.runAt(game.callUp.startsAt, () => dropOut(game, 0))).rejects.toThrow(
      'call_up_started',
    );
  });
});
