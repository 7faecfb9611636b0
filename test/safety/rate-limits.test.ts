import { routes } from '@reforco/contract';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { Cluster } from '../support/cluster/cluster';

const cluster = await Cluster.start(2);
afterAll(() => cluster.stop());
beforeEach(() => cluster.sql('delete from rate_counters'));

/** Sends `extraCount` requests over the export limit, alternating servers. Returns the failures. */
async function exceedExportLimit(user, extraCount) {
  const responses = await Promise.all(
    Array.from({ length: routes.exportData.rate.calls + extraCount }, (_, index) =>
      cluster.servers[index % 2].createClient(user).request('GET', '/me/export'),
    ),
  );
  return responses.filter(({ status }) => status !== 200);
}

test('a rate limit is shared between processes', async () => {
  const failures = await exceedExportLimit(await cluster.signUp(), 3);
  expect(failures.map(({ status }) => status)).toEqual([429, 429, 429]);
});

test('a 429 response says when to retry', async () => {
  const [failure] = await exceedExportLimit(await cluster.signUp(), 1);
  expect(failure.body.message).toContain('60 min');
  expect(Number(failure.headers.get('retry-after'))).toBeGreaterThan(3000);
});

test("one user's limit does not affect another user", async () => {
  await exceedExportLimit(await cluster.signUp(), 1);
  const otherUser = await cluster.signUp();
  expect((await otherUser.request('GET', '/me/export')).status).toBe(200);
});

test('44 players can sign up from one IP address', async () => {
  const players = await Promise.all(Array.from({ length: 44 }, () => cluster.signUp()));
  expect(new Set(players.map(({ id }) => id)).size).toBe(44);
});

test('X-Forwarded-For from an untrusted client does not reset its limit', async () => {
  await cluster.anonymous.post('/auth/codes', { email: 'rui@example.pt' });
  await cluster.sql('update rate_counters set points = $1', [routes.requestCode.rate.calls]);
  const { body } = await cluster.anonymous.request(
    'POST',
    '/auth/codes',
    { email: 'ana@example.pt' },
    { 'x-forwarded-for': '203.0.113.7' },
  );
  expect(body.code).toBe('too_many_requests');
});
