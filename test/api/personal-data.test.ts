import { Mailer } from '@reforco/server/platform/mail/mailer';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { Authenticator } from '../support/authenticator';
import { startAuditedWorld } from '../support/books';
import type { Json, User } from '../support/client';
import { photoForm } from '../support/photos';

const SITE = 'https://reforco.test';
const world = await startAuditedWorld({ PUBLIC_URL: SITE });

const home = { lat: 38.7512345, lng: -9.1654321 };
const PHONE = '967001122';
/** Every text that she writes has this word in it. */
const HER_WORDS = 'zebrada';

const [her, friend, foe, support] = await Promise.all([
  world.signUp({ displayName: 'Zulmira Quaresma', home }),
  world.signUp({ displayName: 'Rui Lopes' }),
  world.signUp({ displayName: 'Nuno Reis' }),
  world.support(),
]);

/** One game with everything that two people can write in it. */
async function play(organizer: User, athlete: User) {
  const wordsOf = (user: User) => (user === her ? `Bola ${HER_WORDS}` : 'Bom jogo');
  const callUp = await world.publish(organizer, { spots: 1, notes: wordsOf(organizer) });
  const path = `/call-ups/${callUp.id}`;
  await organizer.put(`/me/favourites/${athlete.id}`);
  await organizer.post(`${path}/invitations`, { athleteId: athlete.id });
  const application = await athlete.post(`${path}/applications`, { message: wordsOf(athlete) });
  await organizer.post(`/applications/${application.id}/accept`);
  const phone = organizer === her ? PHONE : '912345678';
  for (const outcome of ['failed', 'succeeded'] as const) {
    const payment = await organizer.post('/payments', {
      callUpId: callUp.id,
      method: 'mbway',
      phone,
    });
    await world.bankDecides('payments', payment.id, outcome);
  }
  for (const party of [organizer, athlete])
    await party.post(`${path}/messages`, { clientId: 'one', text: wordsOf(party) });

  await world.advanceTo(callUp.startsAt, 60);
  const { bookings } = await organizer.get(path);
  const dispute = await organizer.post(`/bookings/${bookings[0].id}/disputes`, {
    reason: wordsOf(organizer),
  });
  await athlete.post(`/disputes/${dispute.id}/answer`, { answer: wordsOf(athlete) });
  await support.post(`/admin/disputes/${dispute.id}/resolve`, {
    verdict: 'release',
    note: 'For support only',
  });
  await her.post(`${path}/reviews`, { targetId: friend.id, stars: 4, comment: 'Recomendo' });
  await friend.post(`${path}/reviews`, {
    targetId: her.id,
    stars: 5,
    comment: 'A Zulmira é ótima',
  });
}

/** The tables, the job queue's among them, in which any row holds the text. The stand-ins are other parties. */
async function tablesHolding(text: string): Promise<string[]> {
  const tables = await world.sql(
    `select tablename as name, format('%I.%I', schemaname, tablename) as path
     from pg_tables where schemaname in ('public', 'graphile_worker')`,
  );
  const searches = tables.map(
    ({ name, path }) => `select '${name}' as name from ${path} found where found::text ilike $1`,
  );
  return (await world.sql(searches.join(' union '), [`%${text}%`])).map(({ name }) => name).sort();
}

const { photoUrl } = await her.put('/me/photo', await photoForm());

beforeAll(async () => {
  await her.patch('/me/preferences', { pushToken: `token-${HER_WORDS}` });
  await play(her, friend);
  await play(friend, her);
  await world.setUpPayouts(her);
  const payout = await her.post('/wallet/withdrawals', { amountCents: 1500 });
  await world.bankDecides('payouts', payout.id);
  for (const [one, other, details] of [
    [her, foe, HER_WORDS],
    [foe, her, 'A Zulmira insultou-me'],
  ] as const) {
    await one.post('/reports', { subject: 'user', subjectId: other.id, reason: 'abuse', details });
    await one.put(`/me/blocks/${other.id}`);
  }
  await world.anonymous.post('/auth/codes', { email: her.email });

  const mailIsDown = vi
    .spyOn(world.stack.server.get(Mailer), 'send')
    .mockRejectedValue(new Error('down'));
  await her.post(
    '/auth/passkeys',
    new Authenticator(SITE).create(await her.post('/auth/passkeys/options')),
  );
  await world.advance(0);
  await world.sql(
    `select graphile_worker.reschedule_jobs(array_agg(id), now() + interval '1 hour') from graphile_worker.jobs`,
  );
  mailIsDown.mockRestore();
});

test('the export holds all of her data, and no secret or private word of another', async () => {
  const { body: data, headers } = await her.request('GET', '/me/export');
  expect(headers.get('content-disposition')).toBe('attachment; filename="reforco.json"');
  expect(data).toMatchObject({
    account: { email: her.email, displayName: 'Zulmira Quaresma', homeLat: home.lat },
    wallet: { availableCents: 0 },
    photoBase64: expect.any(String),
  });
  const lists = Object.entries<Json>(data).filter(([, part]) => Array.isArray(part));
  expect(lists.filter(([, rows]) => rows.length === 0)).toEqual([]);
  expect(Object.fromEntries(lists.map(([name, rows]) => [name, rows.length]))).toMatchObject({
    callUps: 1,
    applications: 1,
    invitations: 2,
    messages: 2,
    payments: 2,
    bookings: 1,
    disputes: 2,
    reviews: 4,
    favourites: 1,
    blocks: 1,
    reports: 1,
    passkeys: 1,
  });
  for (const secret of [friend.email, 'For support only', 'insultou-me', 'tokenHash', 'publicKey'])
    expect(JSON.stringify(data)).not.toContain(secret);
});

describe('after her deletion', () => {
  const traces = [her.email, 'Zulmira', String(home.lat), String(home.lng), HER_WORDS];

  beforeAll(async () => {
    const [{ home_cell_lat }] = await world.sql('select home_cell_lat from users where id = $1', [
      her.id,
    ]);
    traces.push(String(home_cell_lat));
    for (const trace of traces) expect(await tablesHolding(trace), trace).not.toEqual([]);
    expect(await tablesHolding(her.email)).toEqual(['_private_jobs', 'sign_in_codes', 'users']);
    await her.delete('/me');
    await world.advance(2 * 60);
  });

  test('no table holds her e-mail, name, home, phone or words', async () => {
    for (const trace of [...traces, PHONE]) expect(await tablesHolding(trace), trace).toEqual([]);
    expect(await friend.refused('GET', photoUrl)).toMatchObject({ status: 404 });
  });

  test("only past games, the books and other people's inboxes still refer to her account", async () => {
    const mayRefer = [
      ...['users', 'call_ups', 'applications', 'messages', 'reviews', 'disputes', 'reports'],
      ...[
        'payments',
        'bookings',
        'transfers',
        'follow_ups',
        'ledger_entries',
        'wallet_txns',
        'wallets',
      ],
      ...['notices', 'alerts', 'wakes'],
    ];
    expect((await tablesHolding(her.id)).filter((name) => !mayRefer.includes(name))).toEqual([]);
    expect(await world.sql('select from notices where user_id = $1', [her.id])).toEqual([]);
  });

  test('her profile is gone, and her reviews stay under "Former user"', async () => {
    expect(await friend.refused('GET', `/users/${her.id}`)).toMatchObject({ status: 404 });
    const kept = { authorName: 'Former user', authorPhotoUrl: null, comment: 'Recomendo' };
    expect(await foe.get(`/users/${friend.id}`)).toMatchObject({
      ratingAvg: 4,
      ratingCount: 2,
      reviews: [kept, kept],
    });
    const { body } = await friend.request('GET', '/history', undefined, {
      'accept-language': 'pt',
    });
    const formerUser = { counterparts: [{ displayName: 'Antigo utilizador', actions: [] }] };
    expect(body.items).toMatchObject([formerUser, formerUser]);
  });
});
