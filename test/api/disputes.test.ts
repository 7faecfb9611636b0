import { describe, expect, test } from 'vitest';
import { balancesOf, noticesOf, startAuditedWorld } from '../support/books';
import type { Json } from '../support/client';
import { disputedCallUp } from '../support/disputes';

const world = await startAuditedWorld();
const support = await world.support();

const verdictPath = (dispute: Json) => `/admin/disputes/${dispute.id}/resolve`;
const waitingIds = async () =>
  (await support.get('/admin/disputes')).items.map(({ id }: Json) => id);

describe('reporting a problem', () => {
  test('freezes that booking for good, and holds up no other', async () => {
    const { organizer, athletes, callUp, bookings, dispute } = await disputedCallUp(world, {
      spots: 2,
    });
    expect(dispute).toMatchObject({
      bookingId: bookings[0].id,
      openedBy: organizer.id,
      state: 'open',
    });
    expect(await noticesOf(athletes[0])).toContain('dispute_opened');
    for (const action of ['confirm', 'disputes'])
      expect(
        await organizer.refused('POST', `/bookings/${bookings[0].id}/${action}`, {
          reason: 'Again',
        }),
      ).toMatchObject({ code: 'booking_not_held' });

    await world.advance(10 * 24 * 60);
    expect(await balancesOf(athletes[0])).toEqual({ availableCents: 0, pendingCents: 1500 });
    expect(await balancesOf(athletes[1])).toEqual({ availableCents: 1500, pendingCents: 0 });
    expect(await organizer.get(`/call-ups/${callUp.id}`)).toMatchObject({ state: 'in_progress' });
  });

  test('is for the organizer, with a reason, from the start until the pay is released', async () => {
    const {
      organizer,
      athletes,
      callUp,
      bookings: [booking],
    } = await world.paidCallUp({ spots: 1 });
    const report = (user = organizer, reason = 'Late') =>
      user.refused('POST', `/bookings/${booking.id}/disputes`, { reason });
    expect(await report()).toMatchObject({ code: 'match_not_started' });
    await world.advanceTo(callUp.startsAt, 1);
    expect(await report(athletes[0])).toMatchObject({ status: 403 });
    expect(await report(organizer, ' \n ')).toMatchObject({
      fields: { reason: 'Fill in this field' },
    });
    expect(await world.runAt(booking.confirmBy, () => report())).toMatchObject({
      code: 'booking_not_held',
    });
  });

  test('the athlete alone answers, once, and support sees both sides with the timeline', async () => {
    const { organizer, athlete, dispute } = await disputedCallUp(world);
    const answering = [
      'POST',
      `/disputes/${dispute.id}/answer`,
      { answer: 'I was there.' },
    ] as const;
    expect(await organizer.refused(...answering)).toMatchObject({ status: 403 });
    expect((await athlete.request(...answering)).body).toMatchObject({ answer: 'I was there.' });
    expect(await athlete.refused(...answering)).toMatchObject({ code: 'already_answered' });
    expect(await noticesOf(organizer)).toContain('dispute_answered');

    expect((await waitingIds()).at(-1)).toBe(dispute.id);
    expect(await support.get(`/admin/disputes/${dispute.id}`)).toMatchObject({
      reason: 'He never turned up.',
      answer: 'I was there.',
      organizer: { displayName: 'Rui Lopes' },
      athlete: { displayName: 'Tiago Matos' },
      payCents: 1500,
      refundCents: 1650,
      timeline: ['applied', 'paid', 'started', 'reported', 'answered'].map((event) => ({ event })),
      actions: ['release', 'refund', 'no_show'],
    });
    expect(await organizer.refused('GET', `/admin/disputes/${dispute.id}`)).toMatchObject({
      status: 403,
    });
  });

  test('support reads the chat only while one of its disputes is open', async () => {
    const { organizer, callUp, bookings } = await world.paidCallUp();
    const thread = `/call-ups/${callUp.id}/messages`;
    await organizer.post(thread, { clientId: 'one', text: 'Where are you?' });
    await world.advanceTo(callUp.startsAt, 1);
    expect(await support.refused('GET', thread)).toMatchObject({ status: 403 });

    const disputes = await Promise.all(
      bookings.map(({ id }) => organizer.post(`/bookings/${id}/disputes`, { reason: 'Rain' })),
    );
    for (const dispute of disputes) {
      expect((await support.get(thread)).items).toMatchObject([{ text: 'Where are you?' }]);
      await support.post(verdictPath(dispute), { verdict: 'refund' });
    }
    expect(await support.refused('GET', thread)).toMatchObject({ status: 403 });
  });
});

describe('a verdict', () => {
  test.for([
    {
      verdict: 'release',
      state: 'resolved_release',
      booking: 'released',
      paid: 1500,
      back: 0,
      noShows: 0,
    },
    {
      verdict: 'refund',
      state: 'resolved_refund',
      booking: 'refunded',
      paid: 0,
      back: 1650,
      noShows: 0,
    },
    {
      verdict: 'no_show',
      state: 'resolved_refund',
      booking: 'no_show',
      paid: 0,
      back: 1650,
      noShows: 1,
    },
  ])(
    '$verdict leaves the booking $booking',
    async ({ verdict, state, booking, paid, back, noShows }) => {
      const { organizer, athlete, callUp, payment, dispute } = await disputedCallUp(world);
      expect(
        await support.post(verdictPath(dispute), { verdict, note: 'Rang the venue' }),
      ).toMatchObject({ state, verdict });

      expect(await balancesOf(athlete)).toEqual({ availableCents: paid, pendingCents: 0 });
      expect(await world.settled(organizer, payment)).toMatchObject({ refundedCents: back });
      expect(await athlete.get('/me')).toMatchObject({ noShows, matchesPlayed: paid ? 1 : 0 });
      for (const party of [organizer, athlete]) {
        const detail = await party.get(`/call-ups/${callUp.id}`);
        expect(detail).toMatchObject({ state: 'completed', bookings: [{ state: booking }] });
        expect(JSON.stringify(detail)).not.toContain('Rang the venue');
        expect(await noticesOf(party)).toContain(paid ? 'dispute_released' : 'dispute_refunded');
      }
      expect(await waitingIds()).not.toContain(dispute.id);
      expect(
        await world.sql('select decided_by, note from disputes where id = $1', [dispute.id]),
      ).toEqual([{ decided_by: support.id, note: 'Rang the venue' }]);
      expect(
        await athlete.refused('POST', `/disputes/${dispute.id}/answer`, { answer: 'Wait' }),
      ).toMatchObject({ code: 'dispute_closed' });
    },
  );

  test('the first of several stands', async () => {
    const { dispute } = await disputedCallUp(world);
    const answers = await Promise.all(
      ['release', 'refund', 'no_show'].map((verdict) =>
        support.request('POST', verdictPath(dispute), { verdict }),
      ),
    );
    const [winner, ...losers] = answers.sort((one, other) => one.status - other.status);
    expect(losers.map(({ body }) => body.code)).toEqual(['dispute_closed', 'dispute_closed']);
    expect(await support.get(`/admin/disputes/${dispute.id}`)).toMatchObject({
      verdict: winner.body.verdict,
      actions: [],
    });
  });

  test('nobody judges a case that they are part of', async () => {
    const { organizer, athlete, dispute } = await disputedCallUp(world);
    for (const party of [organizer, athlete]) {
      await world.sql('update users set admin = true where id = $1', [party.id]);
      expect(await party.get(`/admin/disputes/${dispute.id}`)).toMatchObject({ actions: [] });
      expect(
        await party.refused('POST', verdictPath(dispute), { verdict: 'release' }),
      ).toMatchObject({ code: 'own_case' });
    }
  });
});
