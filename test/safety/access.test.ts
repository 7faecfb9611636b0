import { routes } from '@reforco/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { Cluster } from '../support/cluster/cluster';
import { MB_WAY_PHONE } from '../support/mb-way';
import { getHomeCoordinates, RoleFixture, USER_ROLES } from '../support/role-fixture';
import { routeAccess } from './route-access';
import { sendRequest } from './send-request';

const cluster = await Cluster.start(1, { LOG_LEVEL: 'debug' });
afterAll(() => cluster.stop());
const [server] = cluster.servers;
const sharedFixture = await RoleFixture.create(cluster);

function listSecrets(users, role) {
  const { lat, lng } = getHomeCoordinates(role);
  const secrets = [users[role].email, users[role].token, String(lat), String(lng)];
  return role === 'organizer' ? [...secrets, MB_WAY_PHONE] : secrets;
}

/** Returns the secrets in `text` that belong to any role but `viewerRole`. */
function findLeaks(text, users, viewerRole = 'anonymous') {
  return USER_ROLES.filter((role) => role !== viewerRole)
    .flatMap((role) => listSecrets(users, role))
    .filter((secret) => text.includes(secret));
}

test('routeAccess lists every route of the contract', () => {
  expect(Object.keys(routeAccess).sort()).toEqual(Object.keys(routes).sort());
});

test.each(Object.keys(routeAccess))('%s shows each role only what it may see', async (name) => {
  const { allowedRoles, buildRequest, needsOwnFixture } = routeAccess[name];
  const fixture = needsOwnFixture ? await RoleFixture.create(cluster) : sharedFixture;
  const clients = { anonymous: cluster.anonymous, ...fixture.users };
  const deniedRoles = Object.keys(clients).filter((role) => !allowedRoles.includes(role));

  async function expectResponse(role, request, expectedStatus) {
    const response = await sendRequest(clients[role], name, request);
    const text = JSON.stringify([response.body, [...response.headers]]);
    const description = `role ${role}, response ${text.slice(0, 200)}`;
    expect(String(response.status), description).toMatch(expectedStatus);
    expect(findLeaks(text, fixture.users, role), description).toEqual([]);
  }

  let request = await buildRequest?.(fixture);
  for (const role of deniedRoles) await expectResponse(role, request, /^4/);
  for (const [index, role] of allowedRoles.entries()) {
    // A successful write consumes the records that the request refers to.
    if (index > 0 && routes[name].method !== 'GET') request = await buildRequest?.(fixture);
    await expectResponse(role, request, /^2/);
  }
});

test.each([
  'startAddingPasskey',
  'addPasskey',
  'removePasskey',
  'startPayoutOnboarding',
  'deleteAccount',
])('%s needs a recent sign-in', async (name) => {
  const fixture = await RoleFixture.create(cluster);
  const { athlete } = fixture.users;
  const request = await routeAccess[name].buildRequest?.(fixture);
  await cluster.sql(
    `update sign_ins set proved_at = now() - interval '1 hour' where user_id = $1`,
    [athlete.id],
  );
  expect((await sendRequest(athlete, name, request)).body.code).toBe('recent_sign_in_required');

  await athlete.post('/auth/confirm', await fixture.requestSignInCode(athlete.email));
  expect(String((await sendRequest(athlete, name, request)).status)).toMatch(/^2/);
});

describe('the debug log of the requests above', () => {
  test('has no errors', () => {
    expect(server.getLog()).toContain('"route":"/auth/sign-in"');
    expect(server.getLog()).not.toMatch(/"level":[56]0/);
  });

  test('has no home coordinates, e-mail addresses, phone numbers or tokens', () => {
    expect(findLeaks(server.getLog(), sharedFixture.users)).toEqual([]);
    expect(server.getLog()).not.toContain('@example');
  });

  test('has no sign-in codes', () => {
    const mails = cluster.standIns.mailbox.list();
    const codes = mails.flatMap(({ text }) => text.match(/^\d{6}$/m) ?? []);
    // A process id or the decimals of a duration can equal a code by chance.
    expect(server.getLog()).not.toMatch(new RegExp(`(?<!"pid":|\\.)\\b(${codes.join('|')})\\b`));
  });
});
