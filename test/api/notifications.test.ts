import { MOST_WAITING_POLLS, notificationKinds } from '@reforco/contract';
import { startStack } from '@reforco/dev/server/stack';
import { Feed } from '@reforco/server/people/notifications/inbox/feed';
import { InboxService } from '@reforco/server/people/notifications/inbox/inbox.service';
import { NotificationsService } from '@reforco/server/people/notifications/notifications.service';
import { Database } from '@reforco/server/platform/database/database';
import { describe, expect, test, vi } from 'vitest';
import { startWorld } from '../support/api-world';
import { Client, type Json, type User } from '../support/client';
import { holdPoll, kindsTold, waitingPolls } from '../support/inbox';
import { kmNorthOf, lisbon } from '../support/places';
import { throwawayEnvironment } from '../support/throwaway';
import { waitUntil } from '../support/wait-until';

const world = await startWorld();
const { server } = world.stack;
const notifications = server.get(NotificationsService);
const db = server.get(Database);

const newOrganizer = () => world.signUp({ displayName: 'Rui Lopes' });

function notify(user: User, amountCents: number, beforeCommit?: () => Promise<unknown>) {
  return db.transaction(async (tx) => {
    await notifications.notify(tx, [user.id], 'payout_sent', { amountCents });
    await beforeCommit?.();
  });
}

/** Waits until the feed has dispatched all earlier events. A late one makes a held poll read again. */
async function drainFeed() {
  const feed = server.get(Feed);
  const listener = vi.fn();
  feed.on('news', listener);
  const sentinelUser = await world.signIn();
  await notify(sentinelUser, 1);
  await waitUntil(() =>
    listener.mock.calls.some(([{ addressed }]) => addressed.includes(sentinelUser.id)),
  );
  feed.off('news', listener);
}

describe('alerts', () => {
  test('go to the same athletes whether they are waiting or ask later', async () => {
    const organizer = await newOrganizer();
    const [near, atTheEdge, pastTheEdge, padelOnly, blocker] = await Promise.all([
      world.signUp({ home: kmNorthOf(lisbon, 8) }),
      world.signUp({ home: kmNorthOf(lisbon, 14.99) }),
      world.signUp({ home: kmNorthOf(lisbon, 15.01) }),
      world.signUp({ sports: ['padel'] }),
      world.signUp(),
    ]);
    await blocker.put(`/me/blocks/${organizer.id}`);
    const left = [pastTheEdge, padelOnly, blocker, organizer];
    const everyone = [near, atTheEdge, ...left];
    const polls = [];
    for (const user of everyone) polls.push((await holdPoll(server, user)).answer);

    const callUp = await world.publish(organizer);

    expect((await polls[0]).items).toMatchObject([
      { userId: near.id, callUpId: callUp.id, title: 'New call-up near you: €15.00', read: false },
    ]);
    expect((await polls[1]).items).toEqual((await atTheEdge.get('/notifications')).items);
    expect(waitingPolls(server)).toBe(left.length);
    for (const user of left) expect(await kindsTold(user)).toEqual([]);
    await Promise.all([...left.map((user) => notify(user, 1)), ...polls]);
  });

  test('answer waiting athletes with no further read for any of them', async () => {
    const athletes = await Promise.all([world.signUp(), world.signUp()]);
    const organizer = await newOrganizer();
    await drainFeed();
    const reads = vi.spyOn(server.get(InboxService), 'read');
    const polls = [];
    for (const athlete of athletes) polls.push((await holdPoll(server, athlete)).answer);
    await expect.poll(() => reads.mock.calls.length).toBeGreaterThanOrEqual(2 * athletes.length);
    const draft = await world.newCallUp();
    reads.mockClear();

    await organizer.post('/call-ups', draft);

    for (const answer of await Promise.all(polls)) expect(answer.items).toHaveLength(1);
    expect(reads).not.toHaveBeenCalled();
    reads.mockRestore();
  });

  test('from before a sign-up or a wider radius are no news, but later ones reach a held poll', async () => {
    const organizer = await newOrganizer();
    const home = kmNorthOf(lisbon, 30);
    const far = await world.signUp({ home });
    await world.publish(organizer);
    expect(await kindsTold(await world.signUp())).toEqual([]);

    const { answer } = await holdPoll(server, far);
    await far.put('/me/profile', { ...(await far.get('/me')), radiusKm: 40 });
    const { latest, items } = await answer;
    expect(items).toEqual([]);
    const next = far.get(`/notifications?after=${latest}&wait=15`);
    const callUp = await world.publish(organizer);

    expect((await next).items).toMatchObject([{ callUpId: callUp.id }]);
    expect(await kindsTold(far)).toEqual(['call_up_nearby']);
  });

  test('that are muted still refresh the screen, with no item', async () => {
    const [organizer, athlete] = await Promise.all([newOrganizer(), world.signUp()]);
    await athlete.patch('/me/preferences', { mutedInApp: ['callUps', 'roster'] });
    const { answer } = await holdPoll(server, athlete);

    const callUp = await world.publish(organizer);
    expect(await answer).toMatchObject({ items: [], changed: true });
    await world.recruit(organizer, callUp, athlete);
    await notify(athlete, 1);

    expect(await kindsTold(athlete)).toEqual(['payout_sent']);
  });
});

describe('the list', () => {
  test('pages through alerts and notices in one order, and keeps each reader’s marks', async () => {
    const [organizer, athlete, other] = await Promise.all([
      newOrganizer(),
      world.signUp(),
      world.signUp(),
    ]);
    await world.recruit(organizer, await world.publish(organizer), athlete);
    await world.publish(organizer);
    const first = await athlete.get('/notifications?limit=2');
    const second = await athlete.get(`/notifications?limit=2&cursor=${first.nextCursor}`);
    const [alert, notice] = first.items;
    expect(first).toMatchObject({
      items: [{ kind: 'call_up_nearby' }, { kind: 'accepted' }],
      unreadCount: 3,
    });
    expect(second).toMatchObject({ items: [{ kind: 'call_up_nearby' }], nextCursor: null });

    expect(await other.refused('POST', `/notifications/${notice.id}/read`)).toMatchObject({
      status: 404,
    });
    for (const { id } of [alert, alert, notice]) await athlete.post(`/notifications/${id}/read`);
    expect(await athlete.get('/notifications?limit=2')).toMatchObject({
      items: [{ read: true }, { read: true }],
      unreadCount: 1,
    });

    await athlete.post('/notifications/read');
    expect((await athlete.get('/notifications?limit=1')).unreadCount).toBe(0);
    expect((await other.get('/notifications')).unreadCount).toBe(2);
    await world.publish(organizer);
    expect((await athlete.get('/notifications')).unreadCount).toBe(1);
  });

  test('words every kind in both languages, and leaves a name as it was typed', async () => {
    const [reader, person] = await Promise.all([
      world.signUp({ sports: [] }),
      world.signUp({ displayName: 'Zé {pay}' }),
    ]);
    const published = await world.publish(person);
    const callUp = { ...published, startsAt: new Date(published.startsAt) };
    await db.transaction(async (tx) => {
      for (const kind of notificationKinds)
        await notifications.notify(tx, [reader.id], kind, {
          callUp,
          personId: person.id,
          amountCents: 1500,
        });
    });

    for (const [language, title] of [
      ['en', 'Zé {pay} applied'],
      ['pt-PT', 'Zé {pay} candidatou-se'],
    ]) {
      const { body } = await reader.request('GET', '/notifications?limit=100', undefined, {
        'accept-language': language,
      });
      const texts = body.items.flatMap((item: Json) => [item.title, item.body]);
      expect(body.items).toHaveLength(notificationKinds.length);
      expect(texts).toContain(title);
      expect(texts.join().replaceAll('Zé {pay}', '')).not.toMatch(/[{}]|undefined/);
    }
  });
});

describe('the held poll', () => {
  test('ends empty when its wait is over, with a value to go on from', async () => {
    const user = await world.signUp();
    const { latest } = await user.get('/notifications');
    expect(await user.get(`/notifications?after=${latest}&wait=1`)).toMatchObject({
      items: [],
      changed: false,
      latest,
    });
    for (const query of ['wait=16', 'after=-1', 'after=soon', 'cursor=x'])
      expect((await user.refused('GET', `/notifications?${query}`)).status).toBe(400);
  });

  test('does not step over a notice that was written first and committed last', async () => {
    const user = await world.signUp();
    let seen: Json;
    await notify(user, 100, async () => {
      await notify(user, 200);
      seen = await user.get('/notifications');
    });
    const later = await user.get(`/notifications?after=${seen.latest}`);
    expect(seen.items).toMatchObject([{ title: '€2.00 was sent to your bank' }]);
    expect(later.items).toMatchObject([{ title: '€1.00 was sent to your bank' }]);
  });

  test('gives each of many writers’ notices exactly once', async () => {
    const user = await world.signUp();
    const [writers, each] = [6, 40];
    const seen: string[] = [];
    let { latest: after } = await user.get('/notifications');
    const writing = Array.from({ length: writers }, async () => {
      for (let count = 0; count < each; count++) await notify(user, count);
    });

    while (seen.length < writers * each) {
      const path = `/notifications?after=${after}&limit=20`;
      let page = await user.get(`${path}&wait=15`);
      if (!page.changed) break;
      after = page.latest;
      for (;;) {
        seen.push(...page.items.map(({ id }: Json) => id));
        if (!page.nextCursor) break;
        page = await user.get(`${path}&cursor=${page.nextCursor}`);
      }
    }

    await Promise.all(writing);
    const written = await world.sql('select id from notices where user_id = $1', [user.id]);
    expect(seen.sort()).toEqual(written.map(({ id }) => id).sort());
  });

  test('is limited for each user, and a client that hangs up frees its place', async () => {
    const user = await world.signUp();
    const path = `/notifications?after=${(await user.get('/notifications')).latest}&wait=15`;
    const hangUp = new AbortController();
    const request = { headers: { authorization: `Bearer ${user.token}` }, signal: hangUp.signal };
    const held = Array.from({ length: MOST_WAITING_POLLS }, () =>
      fetch(user.baseUrl + path, request),
    );
    await expect.poll(() => waitingPolls(server)).toBe(MOST_WAITING_POLLS);

    expect(await user.refused('GET', path)).toMatchObject({ status: 429, code: 'too_many_polls' });
    expect(await kindsTold(user)).toEqual([]);

    hangUp.abort();
    await Promise.allSettled(held);
    await expect.poll(() => waitingPolls(server)).toBe(0);
  });

  test('ends when its user signs out everywhere', async () => {
    const user = await world.signUp();
    const { answer } = await holdPoll(server, user);
    await user.post('/auth/sign-out-everywhere');
    expect(await answer).toMatchObject({ items: [], changed: true });
  });

  test('gets what was written while the server was not listening', async () => {
    const user = await world.signUp();
    const { answer } = await holdPoll(server, user);
    const cut = await world.sql(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity
       where datname = current_database() and application_name = 'inbox feed'`,
    );
    await notify(user, 100);
    expect(cut).toHaveLength(1);
    expect((await answer).items).toHaveLength(1);
  });

  test('wakes on another server, and is answered when that server stops', async () => {
    const { DATABASE_URL } = world.addresses;
    const environment = { ...(await throwawayEnvironment()), DATABASE_URL };
    const second = await startStack(environment);
    const [organizer, athlete] = await Promise.all([newOrganizer(), world.signUp()]);
    const there = new Client(`http://127.0.0.1:${environment.PORT}`, athlete.token);

    const woken = await holdPoll(second.server, there);
    const callUp = await world.publish(organizer);
    expect((await woken.answer).items).toMatchObject([{ callUpId: callUp.id }]);

    const released = await holdPoll(second.server, there);
    const stillHeld = await holdPoll(server, athlete);
    await second.stop();
    expect(await released.answer).toMatchObject({ items: [], changed: false });
    await notify(athlete, 100);
    expect((await stillHeld.answer).items).toHaveLength(1);
  });
});
