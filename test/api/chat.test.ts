import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startWorld } from '../support/api-world';
import type { Json, User } from '../support/client';
import { holdPoll, kindsTold } from '../support/inbox';

const world = await startWorld();

const threadOf = (callUp: Json) => `/call-ups/${callUp.id}/messages`;
const say = (user: User, callUp: Json, text: string) =>
  user.post(threadOf(callUp), { clientId: randomUUID(), text });
const textsSeenBy = async (user: User, callUp: Json) =>
  (await user.get(threadOf(callUp))).items.map(({ text }: Json) => text);

async function expectShutOut(user: User, callUp: Json) {
  const path = threadOf(callUp);
  const refusal = { status: 403, code: 'not_in_chat' };
  expect(await user.refused('GET', path)).toMatchObject(refusal);
  expect(await user.refused('POST', path, { clientId: 'a', text: 'Olá' })).toMatchObject(refusal);
  expect(await user.refused('POST', `${path}/read`)).toMatchObject(refusal);
}

test('the chat is for the organizer and the athletes accepted now', async () => {
  const [organizer, athlete, applicant, stranger] = await Promise.all(
    Array.from({ length: 4 }, () => world.signUp()),
  );
  const callUp = await world.publish(organizer);
  await applicant.post(`/call-ups/${callUp.id}/applications`);
  const application = await world.recruit(organizer, callUp, athlete);
  await say(organizer, callUp, 'Levem colete');
  await say(athlete, callUp, 'Combinado');

  expect(await textsSeenBy(athlete, callUp)).toEqual(['Combinado', 'Levem colete']);
  await organizer.post(`/applications/${application.id}/reject`);
  for (const user of [athlete, applicant, stranger]) await expectShutOut(user, callUp);
});

test('a message is stored, its reply is lost, it is sent again: one message', async () => {
  const { organizer, callUp, athletes, applications } = await world.filledCallUp();
  const send = (user: User) =>
    user.post(threadOf(callUp), { clientId: 'V1StGXR8_Z5', text: 'Vou' });

  const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => send(athletes[0])));
  await organizer.post(`/applications/${applications[0].id}/reject`);
  expect([...repeats, await send(athletes[0])]).toEqual([first, first, first]);
  expect(await textsSeenBy(organizer, callUp)).toEqual(['Vou']);

  expect((await send(athletes[1])).id).not.toBe(first.id);
});

test('a text is 1 to 1,000 characters, and pages keep their order within one instant', async () => {
  const { organizer, callUp } = await world.filledCallUp({ spots: 1 });
  for (const text of ['  \n', 'a'.repeat(1001)]) {
    const refusal = await organizer.refused('POST', threadOf(callUp), { clientId: 'a', text });
    expect(refusal.fields).toHaveProperty('text');
  }
  const texts = ['⚽'.repeat(1000), "<b>'; --", 'um\ndois', 'três'];
  await world.runAt(await world.now(), async () => {
    for (const text of texts) await say(organizer, callUp, text);
  });

  const first = await organizer.get(`${threadOf(callUp)}?limit=3`);
  await say(organizer, callUp, 'entretanto');
  const second = await organizer.get(`${threadOf(callUp)}?cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ text }) => text).reverse()).toEqual(texts);
});

test('each message wakes the others, and leaves unread marks and one notice', async () => {
  const { organizer, callUp, athletes } = await world.filledCallUp({ spots: 1 });
  const [athlete] = athletes;
  const unreadOf = async (user: User) => (await user.get(`/call-ups/${callUp.id}`)).unreadMessages;
  const newestNotice = async () => (await athlete.get('/notifications')).items[0];

  await say(organizer, callUp, 'Um');
  const { answer } = await holdPoll(world.stack.server, athlete);
  await say(organizer, callUp, 'Dois');
  expect(await answer).toMatchObject({ changed: true, items: [] });
  expect([await unreadOf(athlete), await unreadOf(organizer)]).toEqual([2, 0]);

  await athlete.post(`${threadOf(callUp)}/read`);
  expect(await unreadOf(athlete)).toBe(0);
  expect(await newestNotice()).toMatchObject({ title: 'New message from Rui Lopes', read: true });

  await say(organizer, callUp, 'Três');
  expect(await unreadOf(athlete)).toBe(1);
  expect(await newestNotice()).toMatchObject({ kind: 'message', read: false });
  expect(await kindsTold(athlete)).toEqual(['message', 'accepted']);
});

test('support reads a thread only while it is disputed, and never writes to it', async () => {
  const { organizer, callUp, bookings } = await world.paidCallUp({ spots: 1 });
  const support = await world.support();
  await say(organizer, callUp, 'Onde estás?');
  await expectShutOut(support, callUp);

  await world.advanceTo(callUp.startsAt, 60);
  const dispute = await organizer.post(`/bookings/${bookings[0].id}/disputes`, {
    reason: 'Faltou',
  });
  expect(await textsSeenBy(support, callUp)).toEqual(['Onde estás?']);
  await expect(say(support, callUp, 'Olá')).rejects.toThrow('not_in_chat');

  await support.post(`/admin/disputes/${dispute.id}/resolve`, { verdict: 'release' });
  await expectShutOut(support, callUp);
});

test('a hidden message, and those of a deleted account, lose their text', async () => {
  const { organizer, callUp, athletes } = await world.filledCallUp();
  const support = await world.support();
  const rude = await say(athletes[0], callUp, 'Uma ofensa');
  await say(athletes[1], callUp, 'Moro na Rua Augusta');

  const report = await organizer.post('/reports', {
    subject: 'message',
    subjectId: rude.id,
    reason: 'abuse',
  });
  await support.post(`/admin/reports/${report.id}/resolve`, { action: 'hide' });
  await athletes[1].delete('/me');

  expect((await organizer.get(threadOf(callUp))).items).toMatchObject([
    { text: 'Message removed', removed: true, senderName: 'Former user' },
    { text: 'Message removed', removed: true, senderName: 'Tiago Matos' },
  ]);
  expect(await world.sql("select from messages where text like '%Augusta%'")).toEqual([]);
  expect(JSON.stringify(await organizer.get('/notifications'))).not.toContain('Inês');
});
