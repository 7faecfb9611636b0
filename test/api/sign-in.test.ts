import { hash, randomInt, randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { startWorld } from '../support/api-world';
import type { Client, User } from '../support/client';

vi.mock(import('node:crypto'), async (original) => {
  const crypto = await original();
  return { ...crypto, randomInt: vi.fn(crypto.randomInt) };
});

const world = await startWorld();
const { anonymous } = world;
const wrongCode = { status: 400, code: 'wrong_code' };

const newAddress = () => `${randomUUID()}@example.pt`;
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');
const signIn = (email: string, code: string) => anonymous.post('/auth/sign-in', { email, code });
const refusalOf = (email: string, code: string) =>
  anonymous.refused('POST', '/auth/sign-in', { email, code });
const statusOf = async (client: Client) => (await client.request('GET', '/me')).status;

async function askCode(email = newAddress()) {
  await anonymous.post('/auth/codes', { email });
  return { email, code: await world.latestCode(email) };
}

function mistype(email: string, code: string, times: number) {
  return Promise.all(Array.from({ length: times }, () => refusalOf(email, otherThan(code))));
}

/** These run on real time, which the dev clock does not move. */
function age(user: User, column: 'used_at' | 'proved_at', by: string) {
  return world.sql(`update sign_ins set ${column} = ${column} - $2::interval where user_id = $1`, [
    user.id,
    by,
  ]);
}

describe('a code', () => {
  test('with leading zeros works once when pasted with spaces, and not without them', async () => {
    vi.mocked(randomInt).mockImplementationOnce(() => 4217);
    const { email, code } = await askCode();
    expect(code).toBe('004217');
    expect(await refusalOf(email, '4217')).toMatchObject({
      status: 400,
      fields: { code: 'The code has 6 digits' },
    });
    expect(await signIn(email, ' 004 217\n')).toHaveProperty('token');
    expect(await refusalOf(email, '004217')).toMatchObject(wrongCode);
  });

  test('sent twice at the same moment signs in once', async () => {
    const asked = await askCode();
    const send = () => anonymous.request('POST', '/auth/sign-in', asked);
    const answers = await Promise.all([send(), send()]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('that is right after %i wrong tries gets %i', async (tries, status) => {
    const asked = await askCode();
    await mistype(asked.email, asked.code, tries);
    expect(await anonymous.request('POST', '/auth/sign-in', asked)).toMatchObject({ status });
  });

  test.each([
    ['9 minutes', 200],
    ['10 minutes', 400],
  ])('that is %s old gets %i', async (elapsed, status) => {
    const asked = await askCode();
    await world.sql(
      'update sign_in_codes set expires_at = expires_at - $2::interval where email = $1',
      [asked.email, elapsed],
    );
    expect(await anonymous.request('POST', '/auth/sign-in', asked)).toMatchObject({ status });
  });

  test('can be replaced at once, and works for its own address only', async () => {
    vi.mocked(randomInt)
      .mockImplementationOnce(() => 111111)
      .mockImplementationOnce(() => 222222);
    const { email } = await askCode();
    await askCode(email);
    expect(await refusalOf(email, '111111')).toMatchObject(wrongCode);
    expect(await refusalOf(newAddress(), '222222')).toMatchObject(wrongCode);
    expect(await signIn(email, '222222')).toHaveProperty('token');
  });

  test('is mailed in the language of the request', async () => {
    const email = newAddress();
    await anonymous.request('POST', '/auth/codes', { email }, { 'accept-language': 'pt-PT' });
    expect(await world.mailTo(email)).toMatchObject([{ subject: 'O teu código Reforço' }]);
  });
});

describe('an address', () => {
  test('with 15 failures across new codes has to wait, and no other does', async () => {
    const email = newAddress();
    for (let round = 0; round < 3; round++) await mistype(email, (await askCode(email)).code, 5);
    expect(await refusalOf(email, (await askCode(email)).code)).toMatchObject({
      status: 429,
      message: 'Too many tries. Try again in 60 min',
    });
    expect(await statusOf(await world.signIn())).toBe(200);
  });

  test('gets the same answers whether or not it has an account', async () => {
    const answersFor = async (email: string) => {
      const { status, body } = await anonymous.request('POST', '/auth/codes', { email });
      return [status, body, await refusalOf(email, otherThan(await world.latestCode(email)))];
    };
    expect(await answersFor((await world.signIn()).email)).toEqual(await answersFor(newAddress()));
  });

  test.each([
    ' Ana.Melo@Example.PT ',
    'Ana Melo <ana.melo@example.pt>',
    'mailto:ana.melo@example.pt',
  ])('typed as "%s" is the same account', async (typed) => {
    const user = await world.signIn('ana.melo@example.pt');
    await anonymous.post('/auth/codes', { email: typed });
    expect(await signIn(typed, await world.latestCode(user.email))).toMatchObject({
      userId: user.id,
    });
  });

  test.each(['', 'ana', 'ana@example', 'ana@example.pt, rui@example.pt'])(
    'typed as "%s" is refused at its field',
    async (email) => {
      expect(await anonymous.refused('POST', '/auth/codes', { email })).toMatchObject({
        status: 400,
        fields: { email: 'Enter an e-mail address, like name@example.pt' },
      });
    },
  );
});

describe('a token', () => {
  test('has 256 bits, and neither it nor a code can be read from the database', async () => {
    const { token } = await world.signIn();
    const { email, code } = await askCode();
    const [{ code_hash }] = await world.sql('select * from sign_in_codes where email = $1', [
      email,
    ]);
    expect(Buffer.from(token!, 'base64url')).toHaveLength(32);
    expect(JSON.stringify(await world.sql('select * from sign_ins'))).not.toContain(token);
    expect([code, hash('sha256', code), hash('sha256', code, 'base64url')]).not.toContain(
      code_hash,
    );
  });

  test('lapses after 30 idle days, and each use starts them again', async () => {
    const user = await world.signIn();
    for (const [idle, status] of [
      ['29 days', 200],
      ['29 days', 200],
      ['721 hours', 401],
    ] as const) {
      await age(user, 'used_at', idle);
      expect(await statusOf(user)).toBe(status);
    }
  });

  test('outlives a move of the dev clock, as do a code and a recent sign-in', async () => {
    const user = await world.signIn();
    const { email, code } = await askCode();
    await world.advance(40 * 24 * 60);
    expect(await user.post('/auth/passkeys/options')).toHaveProperty('challengeId');
    expect(await signIn(email, code)).toHaveProperty('token');
  });

  test.each([
    ['/auth/sign-out', [401, 200, 200]],
    ['/auth/sign-out-everywhere', [401, 401, 200]],
  ])("after %s: this phone, one's other phone and someone else get %j", async (path, statuses) => {
    const phone = await world.signIn();
    const clients = [phone, await world.signIn(phone.email), await world.signIn()];
    await phone.post(path);
    expect(await Promise.all(clients.map(statusOf))).toEqual(statuses);
  });
});

test('a sensitive change needs a sign-in from the last 15 minutes, on that same phone', async () => {
  const phone = await world.signIn();
  const otherPhone = await world.signIn(phone.email);
  const notRecent = { status: 403, code: 'recent_sign_in_required' };
  await age(phone, 'proved_at', '15 minutes');
  expect(await phone.refused('POST', '/auth/passkeys/options')).toMatchObject(notRecent);
  expect(await phone.refused('DELETE', `/auth/passkeys/${randomUUID()}`)).toMatchObject(notRecent);

  const { code } = await askCode(phone.email);
  expect(await phone.refused('POST', '/auth/confirm', { code: otherThan(code) })).toMatchObject(
    wrongCode,
  );
  await phone.post('/auth/confirm', { code });
  expect(await phone.post('/auth/passkeys/options')).toHaveProperty('challengeId');
  expect(await otherPhone.refused('POST', '/auth/passkeys/options')).toMatchObject(notRecent);
});
