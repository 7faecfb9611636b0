import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { balancesOf, noticesOf, startAuditedWorld } from '../support/books';
import type { Json, User } from '../support/client';
import { lisbon } from '../support/places';
import { photoForm } from '../support/photos';

const world = await startAuditedWorld();
const support = await world.support();

const people = (count: number) => Promise.all(Array.from({ length: count }, () => world.signUp()));
const idsAt = async (user: User, path: string) =>
  (await user.get(path)).items.map(({ id }: Json) => id);
const nearbyAthletes = `/athletes?lat=${lisbon.lat}&lng=${lisbon.lng}&limit=100`;

const report = (reporter: User, subject: string, { id }: Json, details?: string) =>
  reporter.post('/reports', { subject, subjectId: id, reason: 'abuse', details });
const asSupportSees = async ({ id }: Json) =>
  (await support.get('/admin/reports')).items.find((open: Json) => open.id === id);
const decisionPath = ({ id }: Json) => `/admin/reports/${id}/resolve`;
const logOf = ({ id }: User) =>
  world.sql(
    'select admin_id, action, note from moderation_log where user_id = $1 order by created_at',
    [id],
  );

describe('a block', () => {
  test('hides each from the other until it is lifted', async () => {
    const [blocker, blocked] = await people(2);
    const [own, theirs] = await Promise.all([world.publish(blocker), world.publish(blocked)]);
    await blocker.put(`/me/blocks/${blocked.id}`);
    await blocker.put(`/me/blocks/${blocked.id}`);

    for (const [one, mine, other, others] of [
      [blocker, own, blocked, theirs],
      [blocked, theirs, blocker, own],
    ]) {
      expect(await idsAt(one, '/call-ups')).not.toContain(others.id);
      expect(await idsAt(one, nearbyAthletes)).not.toContain(other.id);
      expect(await noticesOf(one)).toEqual([]);
      const attempts = await Promise.all([
        one.refused('GET', `/call-ups/${others.id}`),
        one.refused('POST', `/call-ups/${others.id}/applications`),
        one.refused('POST', `/call-ups/${mine.id}/invitations`, { athleteId: other.id }),
      ]);
      expect(attempts.map(({ status }) => status)).toEqual([404, 404, 404]);
    }
    expect(await blocked.refused('GET', `/users/${blocker.id}`)).toMatchObject({ status: 404 });
    expect(await blocker.get(`/users/${blocked.id}`)).toMatchObject({ blocked: true });
    expect([await idsAt(blocker, '/me/blocks'), await idsAt(blocked, '/me/blocks')]).toEqual([
      [blocked.id],
      [],
    ]);

    await blocked.delete(`/me/blocks/${blocker.id}`);
    expect(await idsAt(blocked, '/call-ups')).not.toContain(own.id);
    await blocker.delete(`/me/blocks/${blocked.id}`);
    expect(await idsAt(blocked, '/call-ups')).toContain(own.id);
  });

  test('closes waiting applications in both directions, with no mark', async () => {
    const [blocker, blocked] = await people(2);
    const [own, theirs] = await Promise.all([world.publish(blocker), world.publish(blocked)]);
    await blocker.post(`/call-ups/${theirs.id}/applications`);
    await blocked.post(`/call-ups/${own.id}/applications`);
    await blocker.put(`/me/blocks/${blocked.id}`);
    const stateOf = ({ id }: User) =>
      world.sql('select state from applications where athlete_id = $1', [id]);
    expect(await stateOf(blocked)).toEqual([{ state: 'rejected' }]);
    expect(await stateOf(blocker)).toEqual([{ state: 'withdrawn' }]);
    expect(await blocker.get('/me')).toMatchObject({ noShows: 0 });
  });

  test('strands no booking', async () => {
    const {
      organizer,
      athletes: [athlete],
      callUp,
      bookings,
    } = await world.paidCallUp({ spots: 1 });
    await organizer.put(`/me/blocks/${athlete.id}`);
    expect(await athlete.get(`/call-ups/${callUp.id}`)).toMatchObject({
      bookings: [{ state: 'held' }],
    });
    await athlete.post(`/call-ups/${callUp.id}/messages`, { clientId: 'one', text: 'On my way' });
    await world.advanceTo(callUp.startsAt, 60);
    await organizer.post(`/bookings/${bookings[0].id}/confirm`);
    expect(await balancesOf(athlete)).toEqual({ availableCents: 1500, pendingCents: 0 });
  });

  test('needs another, real person', async () => {
    const user = await world.signUp();
    expect(await user.refused('PUT', `/me/blocks/${user.id}`)).toMatchObject({
      code: 'not_oneself',
    });
    expect(await user.refused('PUT', `/me/blocks/${randomUUID()}`)).toMatchObject({ status: 404 });
  });
});

describe('a report', () => {
  test('is kept once, and when dismissed is logged and tells nobody', async () => {
    const [reporter, reported] = await people(2);
    const first = await report(reporter, 'user', reported, 'Rude');
    expect(await report(reporter, 'user', reported)).toEqual(first);
    expect(await asSupportSees(first)).toMatchObject({
      details: 'Rude',
      reported: { id: reported.id },
      content: null,
      actions: ['dismiss', 'suspend'],
    });
    expect(await support.refused('POST', decisionPath(first), { action: 'hide' })).toMatchObject({
      code: 'nothing_to_hide',
    });

    await support.post(decisionPath(first), { action: 'dismiss', note: 'No evidence' });
    expect(await support.refused('POST', decisionPath(first), { action: 'suspend' })).toMatchObject(
      { code: 'report_closed' },
    );
    expect(await asSupportSees(first)).toBeUndefined();
    expect(await logOf(reported)).toEqual([
      { admin_id: support.id, action: 'dismiss', note: 'No evidence' },
    ]);
    expect(await noticesOf(reported)).toEqual([]);
  });

  test("must name something that exists and is not one's own", async () => {
    const user = await world.signUp();
    const refusal = (subject: string, subjectId: string) =>
      user.refused('POST', '/reports', { subject, subjectId, reason: 'spam' });
    for (const subject of ['user', 'call_up', 'message', 'review'])
      expect(await refusal(subject, randomUUID())).toMatchObject({ status: 404 });
    expect(await refusal('call_up', (await world.publish(user)).id)).toMatchObject({
      code: 'not_oneself',
    });
  });

  test('is not decided by an admin who made it or is named in it', async () => {
    const user = await world.signUp();
    for (const filed of [
      await report(support, 'user', user),
      await report(user, 'user', support),
    ]) {
      expect(await asSupportSees(filed)).toMatchObject({ actions: [] });
      expect(
        await support.refused('POST', decisionPath(filed), { action: 'dismiss' }),
      ).toMatchObject({ code: 'own_case' });
    }
  });
});

describe('hiding', () => {
  test('a call-up cancels it and answers every report of it', async () => {
    const [organizer, one, another] = await people(3);
    const callUp = await world.publish(organizer, { notes: 'Pay me first' });
    const reports = [
      await report(one, 'call_up', callUp),
      await report(another, 'call_up', callUp),
    ];
    expect(await asSupportSees(reports[0])).toMatchObject({
      content: 'Soccer · Goalkeeper\nCampo da Boavista · Pay me first',
    });

    await support.post(decisionPath(reports[0]), { action: 'hide' });
    expect(await asSupportSees(reports[1])).toBeUndefined();
    expect(await one.refused('GET', `/call-ups/${callUp.id}`)).toMatchObject({ status: 404 });
    expect(await organizer.get(`/call-ups/${callUp.id}`)).toMatchObject({
      state: 'cancelled',
      cancelReason: 'support',
    });
    expect(await noticesOf(organizer)).toContain('content_hidden');
    expect(await logOf(organizer)).toMatchObject([{ admin_id: support.id, action: 'hide' }]);
  });

  test("a photo leaves the user's other reports open", async () => {
    const [user, photoReporter, conductReporter] = await people(3);
    await user.put('/me/photo', await photoForm());
    const photoReport = await report(photoReporter, 'user', user, 'Offensive photo');
    const conductReport = await report(conductReporter, 'user', user, 'He threatened me');

    await support.post(decisionPath(photoReport), { action: 'hide' });

    expect(await asSupportSees(conductReport)).toMatchObject({ actions: ['dismiss', 'suspend'] });
  });

  test('a photo, a message or a review removes it for everyone', async () => {
    const {
      organizer,
      athletes: [athlete],
      callUp,
    } = await world.completedCallUp({ spots: 1 });
    const thread = `/call-ups/${callUp.id}/messages`;
    const { photoUrl } = await athlete.put('/me/photo', await photoForm());
    const message = await athlete.post(thread, { clientId: 'one', text: 'An insult' });
    const review = await athlete.post(`/call-ups/${callUp.id}/reviews`, {
      targetId: organizer.id,
      stars: 1,
      comment: 'A lie',
    });
    const outsider = await world.signUp();
    expect(
      await outsider.refused('POST', '/reports', {
        subject: 'message',
        subjectId: message.id,
        reason: 'spam',
      }),
    ).toMatchObject({ status: 403 });

    for (const [subject, thing, content] of [
      ['user', athlete, null],
      ['message', message, 'An insult'],
      ['review', review, '★ A lie'],
    ]) {
      const filed = await report(organizer, subject, thing);
      expect(await asSupportSees(filed)).toMatchObject({ content, reported: { id: athlete.id } });
      await support.post(decisionPath(filed), { action: 'hide' });
    }
    expect(await organizer.refused('GET', photoUrl)).toMatchObject({ status: 404 });
    expect((await organizer.get(thread)).items).toMatchObject([{ text: 'Message removed' }]);
    expect(await athlete.get(`/users/${organizer.id}`)).toMatchObject({
      ratingAvg: 0,
      ratingCount: 0,
      reviews: [],
    });
  });
});

describe('a suspension', () => {
  test('ends unpaid games and bars new ones, until support lifts it', async () => {
    const [offender, reporter] = await people(2);
    const [own, joined] = await Promise.all([
      world.publish(offender),
      world.publish(reporter, { spots: 1 }),
    ]);
    await world.recruit(reporter, joined, offender);
    await support.post(decisionPath(await report(reporter, 'call_up', own)), {
      action: 'suspend',
      note: 'Scam',
    });

    expect(await offender.get(`/call-ups/${own.id}`)).toMatchObject({ state: 'cancelled' });
    expect(await reporter.get(`/call-ups/${joined.id}`)).toMatchObject({
      state: 'open',
      spotsFilled: 0,
    });
    expect(await offender.refused('POST', '/call-ups', await world.newCallUp())).toMatchObject({
      code: 'suspended',
    });
    expect(await idsAt(reporter, nearbyAthletes)).not.toContain(offender.id);
    expect((await support.get('/admin/suspensions')).items).toMatchObject([
      { id: offender.id, note: 'Scam', noShows: 0 },
    ]);

    const lift = `/admin/suspensions/${offender.id}/lift`;
    await support.post(lift, { note: 'A mistake' });
    expect(await support.refused('POST', lift, {})).toMatchObject({ code: 'not_suspended' });
    expect(await idsAt(support, '/admin/suspensions')).toEqual([]);
    expect(await world.publish(offender)).toMatchObject({ state: 'open' });
    expect((await logOf(offender)).map(({ action }) => action)).toEqual([
      'hide',
      'suspend',
      'reinstate',
    ]);
    expect(await noticesOf(offender)).toEqual(expect.arrayContaining(['suspended', 'reinstated']));

    await support.post(decisionPath(await report(reporter, 'user', offender)), {
      action: 'suspend',
      note: 'Again',
    });
    expect((await support.get('/admin/suspensions')).items).toMatchObject([{ note: 'Again' }]);
  });

  test('leaves a paid game standing, and the money can still be withdrawn', async () => {
    const {
      organizer,
      athletes: [athlete],
      bookings,
    } = await world.paidCallUp({ spots: 1 });
    await support.post(decisionPath(await report(organizer, 'user', athlete)), {
      action: 'suspend',
    });
    await world.advanceTo(bookings[0].confirmBy, 1);
    await world.setUpPayouts(athlete);
    const payout = await athlete.post('/wallet/withdrawals', { amountCents: 1500 });
    await world.bankDecides('payouts', payout.id);
    expect(await world.atBank('payouts', payout)).toMatchObject([
      { amountCents: 1500, state: 'succeeded' },
    ]);
  });
});
