import { shifted } from '@reforco/contract';
import { CallUpsService } from '@reforco/server/matching/call-ups/call-ups.service';
import { expect, test, vi } from 'vitest';
import { balancesOf, noticesOf, startAuditedWorld, transactionsOf } from '../support/books';

const world = await startAuditedWorld();

test('confirming releases one pay, once, and the last one completes the call-up', async () => {
  const { organizer, callUp, athletes, bookings } = await world.paidCallUp();
  const stateNow = async () => (await organizer.get(`/call-ups/${callUp.id}`)).state;
  const confirmFirst = `/bookings/${bookings[0].id}/confirm`;
  expect((await organizer.refused('POST', confirmFirst)).code).toBe('match_not_started');
  await world.advanceTo(callUp.startsAt, 1);
  expect((await athletes[0].refused('POST', confirmFirst)).status).toBe(403);

  const answers = await Promise.all([1, 2, 3].map(() => organizer.request('POST', confirmFirst)));

  expect(answers.map(({ body }) => body.state ?? body.code).sort()).toEqual([
    'booking_not_held',
    'booking_not_held',
    'released',
  ]);
  expect(await balancesOf(athletes[0])).toEqual({ availableCents: 1500, pendingCents: 0 });
  expect(await transactionsOf(athletes[0])).toEqual(['release done 1500', 'hold done 1500']);
  expect((await athletes[0].get('/me')).matchesPlayed).toBe(1);
  expect(await balancesOf(athletes[1])).toEqual({ availableCents: 0, pendingCents: 1500 });
  expect(await stateNow()).toBe('in_progress');

  await organizer.post(`/bookings/${bookings[1].id}/confirm`);

  expect(await stateNow()).toBe('completed');
  expect(await noticesOf(athletes[0])).toEqual(
    expect.arrayContaining(['pay_released', 'review_open']),
  );
  expect(await noticesOf(organizer)).toContain('review_open');
});

test('a booking is released by itself 48 hours after the match, but a disputed one waits', async () => {
  const { organizer, callUp, athletes, bookings } = await world.paidCallUp();
  await world.advanceTo(callUp.startsAt, 60 + 48 * 60 - 1);
  await organizer.post(`/bookings/${bookings[1].id}/disputes`, { reason: 'Did not turn up' });
  expect(await balancesOf(athletes[0])).toEqual({ availableCents: 0, pendingCents: 1500 });

  await world.advance(1);

  expect(await balancesOf(athletes[0])).toEqual({ availableCents: 1500, pendingCents: 0 });
  expect(await noticesOf(athletes[0])).toContain('pay_released');
  expect(await balancesOf(athletes[1])).toEqual({ availableCents: 0, pendingCents: 1500 });
});

test("the organizer's say runs from the start to the deadline, with no sweep to help", async () => {
  const { organizer, callUp, bookings } = await world.paidCallUp();
  const tryAt = async (instant: Date | string, path: string) => {
    const { body } = await world.runAt(instant, () =>
      organizer.request('POST', path, { reason: 'Late' }),
    );
    return body.state ?? body.code;
  };
  const confirm = `/bookings/${bookings[0].id}/confirm`;

  expect(await tryAt(shifted(callUp.startsAt, -1), confirm)).toBe('match_not_started');
  expect(await tryAt(callUp.startsAt, confirm)).toBe('released');
  expect(await tryAt(bookings[1].confirmBy, `/bookings/${bookings[1].id}/disputes`)).toBe(
    'booking_not_held',
  );
});

test('a confirmation that acquires its lock 1 ms before the start is refused', async () => {
  const { organizer, callUp, bookings } = await world.paidCallUp({ spots: 1 });
  const callUps = world.stack.server.get(CallUpsService);
  const lockCallUp = callUps.lock.bind(callUps);
  vi.spyOn(callUps, 'lock').mockImplementationOnce(async (tx, id) => {
    const lockedCallUp = await lockCallUp(tx, id);
    vi.mocked(world.stack.clock.now).mockReturnValue(new Date(callUp.startsAt));
    return lockedCallUp;
  });

  const refusal = await world.runAt(shifted(callUp.startsAt, -1), () =>
    organizer.refused('POST', `/bookings/${bookings[0].id}/confirm`),
  );

  expect(refusal.code).toBe('match_not_started');
});
