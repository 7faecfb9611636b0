import { routes } from '@reforco/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startWorld } from '../support/api-world';
import { allocatePort } from '../support/ports';
import { auditDatabase } from '../support/reconcile';
import { RoleFixture } from '../support/role-fixture';
import { routeAccess } from './route-access';
import { sendRequest } from './send-request';

const SEED = Number(process.env.SEED ?? 27);
const RANDOM_VALUES_PER_FIELD = 4;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const EDGE_CASE_VALUES = [
  ...[null, true, [], {}, [[]], { toString: 1 }, -1, 0, 0.5, 2 ** 31, 1e308, 5e-324],
  ...['', ' ', 'a\0b', '\ud800', "'); --%_\\", 'constructor', 'NaN', '1e400', '🙂'.repeat(1001)],
  ...[NIL_UUID, '0000-01-01T00:00:00Z', '2027-02-30T10:00:00Z', '9999-12-31T23:59:59Z'],
];

const EDGE_CASE_CURSORS = [
  [1e308],
  [0.5, NIL_UUID],
  [2 ** 40, NIL_UUID],
  ['\0', NIL_UUID],
  ['0000-01-01T00:00:00.000Z', NIL_UUID],
  ['2027-01-01T00:00:00.000Z', '\0'],
  [1e308, 1e308, NIL_UUID],
].map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

const randomValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.integer(),
);

const PORT = String(await allocatePort());
const world = await startWorld({ PORT, PUBLIC_URL: `http://127.0.0.1:${PORT}` });
const sharedFixture = await RoleFixture.create(world);

function listNestedPaths(value, prefix) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => {
    const path = `${prefix}.${key}`;
    return [path, ...listNestedPaths(child, path)];
  });
}

/** Returns the dotted path of every field in `request`, and of every field that `route` declares. */
function listFieldPaths(route, request) {
  const paths = new Set(listNestedPaths(request.body, 'body'));
  for (const part of ['params', 'query', 'body'])
    for (const key of Object.keys(route[part]?.shape ?? {})) paths.add(`${part}.${key}`);
  if (route.method !== 'GET') paths.add('body');
  return [...paths];
}

/** Returns a copy of `container` with `value` at the key path. */
function replaceField(container, [key, ...childKeys], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = childKeys.length > 0 ? replaceField(copy[key], childKeys, value) : value;
  return copy;
}

function formatUrlValue(value) {
  return (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();
}

test.each(Object.keys(routes))('%s handles invalid values without a 5xx', async (name) => {
  const { allowedRoles, buildRequest, needsOwnFixture } = routeAccess[name];
  const fixture = needsOwnFixture ? await RoleFixture.create(world) : sharedFixture;
  const client = fixture.users[allowedRoles.at(-1)] ?? world.anonymous;
  const validRequest = (await buildRequest?.(fixture)) ?? {};

  const serverErrors = [];
  for (const [index, path] of listFieldPaths(routes[name], validRequest).entries()) {
    const values = [
      ...(path === 'query.cursor' ? EDGE_CASE_CURSORS : []),
      ...EDGE_CASE_VALUES,
      ...fc.sample(randomValue, { seed: SEED + index, numRuns: RANDOM_VALUES_PER_FIELD }),
    ];
    // A 429 would hide the handler's own response.
    await world.sql('delete from rate_counters');
    await Promise.all(
      values.map(async (value) => {
        const fieldValue = path.startsWith('body') ? value : formatUrlValue(value);
        const request = replaceField(validRequest, path.split('.'), fieldValue);
        const { status } = await sendRequest(client, name, request);
        if (status >= 500) serverErrors.push({ path, value, status });
      }),
    );
  }
  expect(serverErrors).toEqual([]);
});

test('the audit passes after the requests above', async () => {
  expect(await auditDatabase(world.addresses.DATABASE_URL)).toEqual([]);
});
