import { MOST_PASSKEYS } from '@reforco/contract';
import { describe, expect, test } from 'vitest';
import { startWorld } from '../support/api-world';
import { Authenticator } from '../support/authenticator';
import { Client, type User } from '../support/client';

const SITE = 'https://reforco.test';
const fingerprint = Array(32).fill('FB').join(':');
const androidOrigin = `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`;

const world = await startWorld({
  PUBLIC_URL: SITE,
  APPLE_TEAM_ID: 'TEAM123456',
  ANDROID_CERT_SHA256: fingerprint.toLowerCase(),
});
const { anonymous } = world;
const refusedPasskey = { status: 400, code: 'passkey_refused' };

async function addPasskey(user: User, phone = new Authenticator(SITE)) {
  const passkey = await user.post(
    '/auth/passkeys',
    phone.create(await user.post('/auth/passkeys/options')),
  );
  return { user, phone, passkey };
}

const startSignIn = () => anonymous.post('/auth/passkeys/sign-in/options');
const signIn = (proof: unknown) => anonymous.post('/auth/passkeys/sign-in', proof);
const refusalOf = (proof: unknown) => anonymous.refused('POST', '/auth/passkeys/sign-in', proof);
const subjectsTo = async ({ email }: User) =>
  (await world.mailTo(email)).map((mail) => mail.subject);

describe('signing in', () => {
  test.each([
    ['an iPhone', SITE],
    ['an Android phone', androidOrigin],
  ])('a passkey added on %s signs its owner in', async (_, origin) => {
    const { user, phone, passkey } = await addPasskey(
      await world.signIn(),
      new Authenticator(origin),
    );
    expect(passkey).toEqual({
      id: expect.any(String),
      name: 'Google',
      createdAt: expect.any(String),
      lastUsedAt: null,
    });

    const { token } = await signIn(phone.get(await startSignIn()));
    expect(await new Client(anonymous.baseUrl, token).get('/me')).toMatchObject({ id: user.id });
    expect((await user.get('/auth/passkeys')).items).toEqual([
      { ...passkey, lastUsedAt: expect.any(String) },
    ]);
  });

  test('a signature works once, even when sent twice together', async () => {
    const { phone } = await addPasskey(await world.signIn());
    const proof = phone.get(await startSignIn());
    const send = () => anonymous.request('POST', '/auth/passkeys/sign-in', proof);
    const answers = await Promise.all([send(), send()]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test('a challenge lapses after five minutes', async () => {
    const { phone } = await addPasskey(await world.signIn());
    const ceremony = await startSignIn();
    await world.sql("update passkey_challenges set expires_at = expires_at - interval '5 minutes'");
    expect(await refusalOf(phone.get(ceremony))).toMatchObject(refusedPasskey);
  });

  test('an unknown passkey, and a signature by another key, are refused', async () => {
    const { phone } = await addPasskey(await world.signIn());
    const proof = new Authenticator(SITE).get(await startSignIn());
    expect(await refusalOf(proof)).toMatchObject(refusedPasskey);
    Object.assign(proof.response, { id: phone.id, rawId: phone.id });
    expect(await refusalOf(proof)).toMatchObject(refusedPasskey);
  });

  test.each([
    ['on another site', { origin: 'https://elsewhere.test' }],
    ['without unlocking the phone', { verifiesUser: false }],
  ])('a passkey used %s is refused', async (_, circumstances) => {
    const { phone } = await addPasskey(await world.signIn());
    Object.assign(phone, circumstances);
    expect(await refusalOf(phone.get(await startSignIn()))).toMatchObject(refusedPasskey);
  });
});

describe('adding and removing', () => {
  test('both are announced by mail, and a removed passkey stops working', async () => {
    const { user, phone, passkey } = await addPasskey(await world.signIn());
    await expect.poll(() => subjectsTo(user)).toContain('A passkey was added');

    await user.patch('/me/preferences', { language: 'pt' });
    await user.delete(`/auth/passkeys/${passkey.id}`);
    await expect.poll(() => subjectsTo(user)).toContain('Foi removida uma chave de acesso');
    expect((await user.get('/auth/passkeys')).items).toEqual([]);
    expect(await refusalOf(phone.get(await startSignIn()))).toMatchObject(refusedPasskey);
  });

  test("nobody sees or removes another's passkey, or uses their challenge", async () => {
    const { user, passkey } = await addPasskey(await world.signIn());
    const other = await world.signIn();
    expect((await other.get('/auth/passkeys')).items).toEqual([]);
    expect(await other.refused('DELETE', `/auth/passkeys/${passkey.id}`)).toMatchObject({
      status: 404,
    });
    const theirs = new Authenticator(SITE).create(await user.post('/auth/passkeys/options'));
    expect(await other.refused('POST', '/auth/passkeys', theirs)).toMatchObject(refusedPasskey);
  });

  test('the phone is told which passkeys it has, and one is not added twice', async () => {
    const { user, phone } = await addPasskey(await world.signIn());
    const ceremony = await user.post('/auth/passkeys/options');
    expect(ceremony.options.excludeCredentials).toEqual([{ type: 'public-key', id: phone.id }]);
    expect(await user.refused('POST', '/auth/passkeys', phone.create(ceremony))).toMatchObject(
      refusedPasskey,
    );
  });

  test('sending it again after a lost answer gives the same passkey', async () => {
    const user = await world.signIn();
    const sent = new Authenticator(SITE).create(await user.post('/auth/passkeys/options'));
    const send = () => user.request('POST', '/auth/passkeys', sent, { 'idempotency-key': 'once' });
    const first = await send();
    expect(await send()).toMatchObject({ status: 201, body: first.body });
  });

  test.each(['', 'AAAA', 'oA'])('the garbled attestation "%s" is refused', async (garbled) => {
    const user = await world.signIn();
    const sent = new Authenticator(SITE).create(await user.post('/auth/passkeys/options'));
    sent.response.response.attestationObject = garbled;
    expect(await user.refused('POST', '/auth/passkeys', sent)).toMatchObject(refusedPasskey);
  });

  test(`an account holds at most ${MOST_PASSKEYS}`, async () => {
    const user = await world.signIn();
    const startedEarly = new Authenticator(SITE).create(await user.post('/auth/passkeys/options'));
    for (let added = 0; added < MOST_PASSKEYS; added++) await addPasskey(user);
    const full = { code: 'too_many_passkeys' };
    expect(await user.refused('POST', '/auth/passkeys/options')).toMatchObject(full);
    expect(await user.refused('POST', '/auth/passkeys', startedEarly)).toMatchObject(full);
  });
});

test('the well-known files name the apps', async () => {
  const apps = ['TEAM123456.pt.reforco.app'];
  expect(await anonymous.get('/.well-known/apple-app-site-association')).toEqual({
    webcredentials: { apps },
    applinks: { details: [{ appIDs: apps, components: [{ '/': '/c/*' }] }] },
  });
  expect(await anonymous.get('/.well-known/assetlinks.json')).toEqual([
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: 'pt.reforco.app',
        sha256_cert_fingerprints: [fingerprint],
      },
    },
  ]);
});
