import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { startWorld } from '../support/api-world';
import type { Json, User } from '../support/client';
import { waitUntil } from '../support/wait-until';
import { kmNorthOf, lisbon } from '../support/places';

const world = await startWorld();

const view = (user: User, callUp: Json) => user.get(`/call-ups/${callUp.id}`);
const actionsOf = async (user: User, callUp: Json) => (await view(user, callUp)).actions;
const refusalFor = (user: User, callUp: Json) => user.refused('GET', `/call-ups/${callUp.id}`);

async function openCallUp(changes: Json = {}) {
  const organizer = await world.signUp({ displayName: 'Rui Lopes' });
  const athlete = await world.signUp({ home: kmNorthOf(lisbon, 8) });
  return { organizer, athlete, callUp: await world.publish(organizer, changes) };
}

describe('an open call-up', () => {
  test('offers a stranger the way in, and tells nothing private', async () => {
    const { organizer, athlete, callUp } = await openCallUp();
    const rival = await world.signUp({ displayName: 'Inês Faria' });
    await world.recruit(organizer, callUp, rival);

    const seen = await view(athlete, callUp);
    expect(seen).toMatchObject({
      state: 'open',
      spotsFilled: 1,
      organizer: { displayName: 'Rui Lopes', ratingCount: 0, lateCancellations: 0 },
      applications: [],
      bookings: [],
      payment: null,
      invited: false,
      actions: ['apply', 'share', 'report'],
    });
    expect(seen.distanceKm).toBeCloseTo(8, 1);
    expect(seen.shareUrl).toMatch(new RegExp(`^http.*/c/${callUp.id}$`));
    expect(JSON.stringify(seen)).not.toMatch(/homeLat|email|suspendedAt|Inês/);
  });

  test('lets the organizer pay only once someone is accepted', async () => {
    const { organizer, athlete, callUp } = await openCallUp();
    expect(await actionsOf(organizer, callUp)).not.toContain('pay');
    await world.recruit(organizer, callUp, athlete);
    expect(await actionsOf(organizer, callUp)).toEqual(
      'pay cancel raise invite repeat chat share calendar'.split(' '),
    );
  });

  test('opens the chat and the calendar to an athlete on acceptance', async () => {
    const { organizer, athlete, callUp } = await openCallUp();
    await organizer.post(`/call-ups/${callUp.id}/invitations`, { athleteId: athlete.id });
    const { id } = await athlete.post(`/call-ups/${callUp.id}/applications`, { message: 'Olá' });
    expect(await view(athlete, callUp)).toMatchObject({
      invited: true,
      applications: [{ id, state: 'applied', message: 'Olá', actions: ['withdraw'] }],
      actions: ['withdraw', 'share', 'report'],
    });

    await organizer.post(`/applications/${id}/accept`);
    await organizer.post(`/call-ups/${callUp.id}/messages`, { clientId: 'a', text: 'Até logo' });
    expect(await view(athlete, callUp)).toMatchObject({
      actions: ['withdraw', 'chat', 'share', 'calendar', 'report'],
      unreadMessages: 1,
    });

    await athlete.post(`/applications/${id}/withdraw`);
    expect(await view(athlete, callUp)).toMatchObject({
      applications: [{ state: 'withdrawn', droppedOut: true }],
      actions: ['apply', 'share', 'report'],
      unreadMessages: 0,
    });
  });

  test('says why someone cannot apply, as the route itself would', async () => {
    const { athlete, callUp } = await openCallUp({ sport: 'padel' });
    const { code, message } = await athlete.refused('POST', `/call-ups/${callUp.id}/applications`);
    expect(code).toBe('sport_not_played');
    expect((await view(athlete, callUp)).whyNot.apply).toEqual({ code, message });
  });

  test('closes Accept to the applicant left over once it is filled', async () => {
    const { organizer, athlete, callUp } = await openCallUp({ spots: 1 });
    await athlete.post(`/call-ups/${callUp.id}/applications`);
    await world.recruit(organizer, callUp, await world.signUp());
    expect(await view(organizer, callUp)).toMatchObject({
      state: 'filled',
      applications: [
        { state: 'applied', actions: ['reject'], whyNot: { accept: { code: 'call_up_filled' } } },
        { state: 'accepted', actions: ['reject'] },
      ],
    });
  });

  test('shows as cancelled from its pay deadline, however late the sweeper is', async () => {
    const { organizer, callUp } = await world.filledCallUp();
    const deadline = Date.parse(callUp.startsAt) - 30 * 60_000;
    const at = (instant: number) => world.runAt(new Date(instant), () => view(organizer, callUp));
    expect((await at(deadline - 1)).actions).toContain('pay');
    expect(await at(deadline)).toMatchObject({ state: 'cancelled', cancelReason: 'unpaid' });
    expect((await at(deadline)).actions).not.toContain('pay');
  });
});

describe('with money in it', () => {
  test('a pending payment can be resumed, and holds the team still', async () => {
    const { organizer, callUp } = await world.filledCallUp({ spots: 1 });
    const { id } = await organizer.post('/payments', { callUpId: callUp.id, method: 'card' });
    const seen = await view(organizer, callUp);
    expect(seen).toMatchObject({
      payment: { id, state: 'pending' },
      applications: [{ actions: [] }],
      whyNot: { raise: { code: 'roster_frozen' } },
    });
    expect(seen.actions).toContain('pay');
  });

  test('the organizer sees the payment and every booking; an athlete, only their own', async () => {
    const { organizer, athletes, callUp, payment, bookings } = await world.paidCallUp();
    expect(await view(organizer, callUp)).toMatchObject({
      state: 'paid',
      payment: { id: payment.id, state: 'succeeded', amountCents: 3300 },
      bookings: [
        { state: 'held', athlete: { displayName: 'Tiago Matos' }, actions: [] },
        { state: 'held', athlete: { displayName: 'Inês Faria' }, actions: [] },
      ],
    });
    expect(await view(athletes[1], callUp)).toMatchObject({
      payment: null,
      applications: [{ athleteId: athletes[1].id }],
      bookings: [{ id: bookings[1].id }],
    });
    expect(await view(await world.signUp(), callUp)).toMatchObject({
      bookings: [],
      actions: ['report'],
    });
  });

  test('a drop-out shows its refund, and offers one replacement until the last hour', async () => {
    const { organizer, athletes, applications, callUp } = await world.paidCallUp();
    await athletes[0].post(`/applications/${applications[0].id}/withdraw`);
    const refunded = await waitUntil(async () => {
      const seen = await view(organizer, callUp);
      return seen.payment.refunds[0]?.state === 'done' && seen;
    });
    expect(refunded).toMatchObject({
      spotsToReplace: 1,
      replacementId: null,
      payment: { refunds: [{ amountCents: 1650 }] },
    });
    expect(refunded.actions).toContain('replace');

    const lastHour = new Date(Date.parse(callUp.startsAt) - 59 * 60_000);
    const tooLate = await world.runAt(lastHour, () => view(organizer, callUp));
    expect(tooLate.whyNot.replace.code).toBe('too_late_to_replace');

    const replacement = await organizer.post(`/call-ups/${callUp.id}/replacement`);
    const replaced = await view(organizer, callUp);
    expect(replaced).toMatchObject({ spotsToReplace: 0, replacementId: replacement.id });
    expect(replaced.actions).not.toContain('replace');
  });

  test('a booking goes from confirming or disputing to answering and reviewing', async () => {
    const { organizer, athletes, callUp, bookings } = await world.paidCallUp();
    const [played, accused] = athletes;
    const bookingActions = async (user: User) =>
      (await view(user, callUp)).bookings.map(({ actions }: Json) => actions.join());

    await world.advanceTo(callUp.startsAt, 1);
    expect(await bookingActions(organizer)).toEqual(['confirm,dispute', 'confirm,dispute']);
    expect(await bookingActions(played)).toEqual(['']);

    await organizer.post(`/bookings/${bookings[0].id}/confirm`);
    const dispute = await organizer.post(`/bookings/${bookings[1].id}/disputes`, {
      reason: 'Não apareceu',
    });
    expect(await bookingActions(organizer)).toEqual(['', '']);
    expect(await bookingActions(accused)).toEqual(['answer']);
    expect(JSON.stringify(await view(played, callUp))).not.toContain('Não apareceu');

    await accused.post(`/disputes/${dispute.id}/answer`, { answer: 'Estive lá' });
    expect(await bookingActions(accused)).toEqual(['']);

    const support = await world.support();
    await support.post(`/admin/disputes/${dispute.id}/resolve`, {
      verdict: 'release',
      note: 'Só para o apoio',
    });
    expect(await bookingActions(organizer)).toEqual(['review', 'review']);
    expect(JSON.stringify(await view(organizer, callUp))).not.toContain('Só para o apoio');

    await organizer.post(`/call-ups/${callUp.id}/reviews`, { targetId: played.id, stars: 4 });
    expect((await view(organizer, callUp)).bookings).toMatchObject([
      { starsGiven: 4, actions: [] },
      { starsGiven: null, actions: ['review'], dispute: { answer: 'Estive lá' } },
    ]);
    expect((await view(organizer, callUp)).applications).toMatchObject([
      { latestReview: { stars: 4, comment: null } },
      { latestReview: null },
    ]);
    expect(await actionsOf(played, callUp)).toContain('review');
    await world.advance(14 * 24 * 60);
    expect(await actionsOf(played, callUp)).not.toContain('review');
  });
});

describe('who finds nothing', () => {
  test('anyone, at an id that is unknown or malformed', async () => {
    const user = await world.signUp();
    expect(await refusalFor(user, { id: randomUUID() })).toMatchObject({ status: 404 });
    expect(await refusalFor(user, { id: 'abc' })).toMatchObject({ status: 404 });
  });

  test('a blocked athlete, unless they have a booking to settle', async () => {
    const { organizer, athletes, callUp } = await world.paidCallUp({ spots: 1 });
    const next = await world.publish(organizer, { startsAt: await world.hoursFromNow(72) });
    await athletes[0].post(`/call-ups/${next.id}/applications`);
    await organizer.put(`/me/blocks/${athletes[0].id}`);

    expect(await refusalFor(athletes[0], next)).toMatchObject({ status: 404 });
    expect((await view(organizer, next)).applications).toEqual([]);
    expect((await view(athletes[0], callUp)).bookings).toMatchObject([{ state: 'held' }]);
    expect((await view(organizer, callUp)).bookings).toMatchObject([{ state: 'held' }]);
  });

  test('a stranger, once support has hidden the call-up', async () => {
    const { organizer, athlete, callUp } = await openCallUp();
    await world.sql('update call_ups set hidden_at = now() where id = $1', [callUp.id]);
    expect(await refusalFor(athlete, callUp)).toMatchObject({ status: 404 });
    expect(await actionsOf(organizer, callUp)).not.toContain('share');
  });
});
