import { Mailer } from '@reforco/server/platform/mail/mailer';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { Authenticator } from '../support/authenticator';
import { startAuditedWorld } from '../support/books';
import type { User } from '../support/client';
import { photoForm } from '../support/photos';

const PUBLIC_URL = 'https://reforco.test';
const world = await startAuditedWorld({ PUBLIC_URL });

const home = { lat: 38.7512345, lng: -9.1654321 };
const PHONE = '967001122';
/** Included in every erasable text that `user` writes. */
const TEXT_MARKER = 'zebrada';
const INTERNAL_NOTE = 'For support only';

const [user, counterpart, blockedUser, admin] = await Promise.all([
  world.signUp({ displayName: 'Zulmira Quaresma', home }),
  world.signUp({ displayName: 'Rui Lopes' }),
  world.signUp({ displayName: 'Nuno Reis' }),
  world.support(),
]);

/** The export's key for each table with a foreign key to `users`. */
const exportKeysByTable = {
  alert_mails: 'callUpMails',
  alert_reads: 'alertReads',
  applications: 'applications',
  blocks: 'blocks',
  bookings: 'bookings',
  call_ups: 'callUps',
  disputes: 'disputes',
  favourites: 'favourites',
  inboxes: 'inbox',
  invitations: 'invitations',
  messages: 'messages',
  moderation_log: 'moderationActions',
  notices: 'notifications',
  passkeys: 'passkeys',
  payments: 'payments',
  payout_accounts: 'payoutAccount',
  photos: 'photoBase64',
  reports: 'reports',
  reviews: 'reviews',
  sign_ins: 'signIns',
  thread_reads: 'threadReads',
  transfers: 'transfers',
  wallet_txns: 'transactions',
  wallets: 'wallet',
};

/** Support's own log, internal copies of the profile and the transactions, and a credential. */
const omittedTables = ['applied_remedies', 'athlete_reach', 'ledger_entries', 'passkey_challenges'];

/** Names the tables, including the job queue's, in which any row contains `text`. */
async function findTablesContaining(text: string): Promise<string[]> {
  const tables = await world.sql(
    `select tablename as name, format('%I.%I', schemaname, tablename) as path
     from pg_tables where schemaname in ('public', 'graphile_worker')`,
  );
  const searches = tables.map(
    ({ name, path }) => `select '${name}' as name from ${path} found where found::text ilike $1`,
  );
  return (await world.sql(searches.join(' union '), [`%${text}%`])).map(({ name }) => name).sort();
}

async function receiveCallUpAlert() {
  // Waves are not sent at night.
  const nextNoon = new Date(await world.hoursFromNow(24));
  nextNoon.setUTCHours(12, 0, 0, 0);
  await world.advanceTo(nextNoon);
  await world.publish(counterpart);
  await world.advance(0);
  const [alert] = (await user.get('/notifications')).items;
  await user.post(`/notifications/${alert.id}/read`);
  await user.get('/notifications?after=0&wait=1');
}

/** Completes a disputed match in which both parties fill every text field. */
async function playMatch(organizer: User, athlete: User) {
  const getText = (author: User) => (author === user ? `Bola ${TEXT_MARKER}` : 'Bom jogo');
  const callUp = await world.publish(organizer, { spots: 1, notes: getText(organizer) });
  const path = `/call-ups/${callUp.id}`;
  await organizer.put(`/me/favourites/${athlete.id}`);
  await organizer.post(`${path}/invitations`, { athleteId: athlete.id });
  const application = await athlete.post(`${path}/applications`, { message: getText(athlete) });
  await organizer.post(`/applications/${application.id}/accept`);
  const phone = organizer === user ? PHONE : '912345678';
  for (const outcome of ['failed', 'succeeded'] as const) {
    const payment = await organizer.post('/payments', {
      callUpId: callUp.id,
      method: 'mbway',
      phone,
    });
    await world.bankDecides('payments', payment.id, outcome);
  }
  for (const party of [organizer, athlete])
    await party.post(`${path}/messages`, { clientId: 'one', text: getText(party) });
  await user.post(`${path}/messages/read`);

  await world.advanceTo(callUp.startsAt, -30);
  await world.advanceTo(callUp.startsAt, 60);
  const { bookings } = await organizer.get(path);
  const dispute = await organizer.post(`/bookings/${bookings[0].id}/disputes`, {
    reason: getText(organizer),
  });
  await athlete.post(`/disputes/${dispute.id}/answer`, { answer: getText(athlete) });
  await admin.post(`/admin/disputes/${dispute.id}/resolve`, {
    verdict: 'release',
    note: INTERNAL_NOTE,
  });
  await user.post(`${path}/reviews`, { targetId: counterpart.id, stars: 4, comment: 'Recomendo' });
  await counterpart.post(`${path}/reviews`, {
    targetId: user.id,
    stars: 5,
    comment: 'A Zulmira é ótima',
  });
}

async function withdrawBalance() {
  await world.setUpPayouts(user);
  const payout = await user.post('/wallet/withdrawals', { amountCents: 1500 });
  await world.bankDecides('payouts', payout.id);
}

async function createReportsAndBlocks() {
  const reportUser = (reporter: User, { id }: User, details: string) =>
    reporter.post('/reports', { subject: 'user', subjectId: id, reason: 'abuse', details });
  await reportUser(user, blockedUser, TEXT_MARKER);
  await user.put('/me/photo', await photoForm());
  for (const action of ['dismiss', 'hide']) {
    const report = await reportUser(blockedUser, user, 'A Zulmira insultou-me');
    await admin.post(`/admin/reports/${report.id}/resolve`, { action, note: INTERNAL_NOTE });
  }
  await user.put(`/me/blocks/${blockedUser.id}`);
  await blockedUser.put(`/me/blocks/${user.id}`);
}

/** Leaves the passkey's confirmation mail in the job queue. */
async function addPasskeyWhileSmtpFails() {
  const sendMock = vi
    .spyOn(world.stack.server.get(Mailer), 'send')
    .mockRejectedValue(new Error('SMTP unavailable'));
  const options = await user.post('/auth/passkeys/options');
  await user.post('/auth/passkeys', new Authenticator(PUBLIC_URL).create(options));
  await world.advance(0);
  await world.sql(
    `select graphile_worker.reschedule_jobs(array_agg(id), now() + interval '1 hour') from graphile_worker.jobs`,
  );
  sendMock.mockRestore();
}

let photoUrl: string;

beforeAll(async () => {
  await user.patch('/me/preferences', { pushToken: `token-${TEXT_MARKER}` });
  await playMatch(user, counterpart);
  await playMatch(counterpart, user);
  await withdrawBalance();
  await createReportsAndBlocks();
  await receiveCallUpAlert();
  photoUrl = (await user.put('/me/photo', await photoForm())).photoUrl;
  await world.anonymous.post('/auth/codes', { email: user.email });
  await addPasskeyWhileSmtpFails();
});

describe('the data export', () => {
  test('accounts for every table with a foreign key to users', async () => {
    const unlistedTables = await world.sql(
      `select conrelid::regclass::text from pg_constraint
       where confrelid = 'users'::regclass and conrelid::regclass::text <> all($1)`,
      [[...Object.keys(exportKeysByTable), ...omittedTables]],
    );
    expect(unlistedTables).toEqual([]);
  });

  test('is a JSON attachment with the account', async () => {
    const { body, headers } = await user.request('GET', '/me/export');
    expect(headers.get('content-disposition')).toBe('attachment; filename="reforco.json"');
    expect(body.account).toMatchObject({
      email: user.email,
      displayName: 'Zulmira Quaresma',
      homeLat: home.lat,
    });
  });

  test('contains data from each listed table', async () => {
    const data = await user.get('/me/export');
    const emptyKeys = Object.values(exportKeysByTable).filter(
      (key) => !data[key] || data[key].length === 0,
    );
    expect(emptyKeys).toEqual([]);
  });

  test("contains the user's rows in both roles, and no other user's", async () => {
    const data = await user.get('/me/export');
    const expectedRowCounts = {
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
      moderationActions: 1,
      passkeys: 1,
    };
    for (const [key, rowCount] of Object.entries(expectedRowCounts))
      expect(data[key], key).toHaveLength(rowCount);
  });

  test('contains the reminders that the user received', async () => {
    const { notifications } = await user.get('/me/export');
    expect(notifications).toContainEqual(expect.objectContaining({ kind: 'game_reminder' }));
  });

  test("omits credentials and other users' private data", async () => {
    const json = JSON.stringify(await user.get('/me/export'));
    const privateValues = [counterpart.email, admin.id, INTERNAL_NOTE, 'insultou-me'];
    for (const value of [...privateValues, 'tokenHash', 'publicKey'])
      expect(json).not.toContain(value);
  });
});

describe('after account deletion', () => {
  const personalValues = [user.email, 'Zulmira', String(home.lat), String(home.lng), TEXT_MARKER];

  beforeAll(async () => {
    const [{ home_cell_lat }] = await world.sql('select home_cell_lat from users where id = $1', [
      user.id,
    ]);
    personalValues.push(String(home_cell_lat));
    for (const value of personalValues)
      expect(await findTablesContaining(value), value).not.toEqual([]);
    expect(await findTablesContaining(user.email)).toEqual([
      '_private_jobs',
      'sign_in_codes',
      'users',
    ]);
    await user.delete('/me');
    await world.advance(2 * 60);
  });

  test('no table contains the e-mail, name, home, phone or texts', async () => {
    for (const value of [...personalValues, PHONE])
      expect(await findTablesContaining(value), value).toEqual([]);
  });

  test("support's notes on the user's disputes and reports are erased", async () => {
    expect(await findTablesContaining(INTERNAL_NOTE)).toEqual([]);
  });

  test("support's decisions and their author remain", async () => {
    const decisions = await world.sql(
      `select verdict as decision from disputes where decided_by = $1
       union all select action from moderation_log where admin_id = $1 order by decision`,
      [admin.id],
    );
    expect(decisions.map(({ decision }) => decision)).toEqual([
      'dismiss',
      'hide',
      'release',
      'release',
    ]);
  });

  test("only past matches, accounting and other users' inboxes reference the user id", async () => {
    const matchTables = ['call_ups', 'applications', 'messages', 'reviews', 'disputes'];
    const moderationTables = ['reports', 'moderation_log'];
    const paymentTables = ['payments', 'bookings', 'transfers', 'follow_ups'];
    const ledgerTables = ['ledger_entries', 'wallet_txns', 'wallets'];
    const inboxTables = ['notices', 'alerts', 'wakes'];
    const allowedTables = [
      'users',
      matchTables,
      moderationTables,
      paymentTables,
      ledgerTables,
      inboxTables,
    ].flat();
    const tables = await findTablesContaining(user.id);
    expect(tables.filter((name) => !allowedTables.includes(name))).toEqual([]);
    expect(await world.sql('select from notices where user_id = $1', [user.id])).toEqual([]);
  });

  test('a new call-up is not mailed to the deleted address', async () => {
    await world.publish(counterpart);
    await world.advance(0);
    const [latestMail] = await world.mailTo(user.email);
    expect(latestMail.subject).toBe('Your account was deleted');
  });

  test('the profile and the photo return 404', async () => {
    for (const path of [`/users/${user.id}`, photoUrl])
      expect(await counterpart.refused('GET', path)).toMatchObject({ status: 404 });
  });

  test('reviews stay under "Former user"', async () => {
    const review = { authorName: 'Former user', authorPhotoUrl: null, comment: 'Recomendo' };
    expect(await blockedUser.get(`/users/${counterpart.id}`)).toMatchObject({
      ratingAvg: 4,
      ratingCount: 2,
      reviews: [review, review],
    });
  });

  test("History names the former user in the reader's language, with no actions", async () => {
    const { body } = await counterpart.request('GET', '/history', undefined, {
      'accept-language': 'pt',
    });
    const entry = { counterparts: [{ displayName: 'Antigo utilizador', actions: [] }] };
    expect(body.items).toMatchObject([entry, entry]);
  });
});
