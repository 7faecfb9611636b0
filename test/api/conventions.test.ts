import { routes, sports } from '@reforco/contract';
import { expect, test } from 'vitest';
import { startWorld } from '../support/api-world';

const world = await startWorld();
const { anonymous } = world;

const postRaw = (body: string, type = 'application/json') =>
  fetch(`${anonymous.baseUrl}/auth/codes`, {
    method: 'POST',
    headers: { 'content-type': type },
    body,
  });

test('health needs no token, and every answer tells the server time', async () => {
  await world.advance(600);
  const { status, headers } = await anonymous.request('GET', '/health');
  expect(status).toBe(200);
  expect(Date.parse(headers.get('x-server-time')!) - Date.now()).toBeGreaterThan(599 * 60_000);
});

test('the OpenAPI document describes every route', async () => {
  const { paths } = await anonymous.get('/openapi.json');
  const described = Object.values(paths).flatMap((methods) =>
    Object.values(methods).map(({ operationId }) => operationId),
  );
  expect(described.sort()).toEqual(Object.keys(routes).sort());
  expect(
    paths['/call-ups'].post.requestBody.content['application/json'].schema.properties.spots,
  ).toMatchObject({ minimum: 1, maximum: 10 });
});

test('a refusal names its fields in the language asked for', async () => {
  const { status, body } = await anonymous.request(
    'POST',
    '/auth/codes',
    { email: 'rui' },
    { 'accept-language': 'pt-PT,en;q=0.5' },
  );
  const message = 'Escreve um endereço de e-mail, como nome@exemplo.pt';
  expect({ status, body }).toEqual({
    status: 400,
    body: { code: 'invalid_input', message, fields: { email: message } },
  });
});

test.each([
  ['broken JSON', '{"email":', 'application/json', 400, 'invalid_input'],
  ['an empty body', '', 'application/json', 400, 'invalid_input'],
  [
    'a huge body',
    JSON.stringify({ email: 'a'.repeat(140_000) }),
    'application/json',
    413,
    'too_large',
  ],
  ['deep nesting', '['.repeat(20_000) + ']'.repeat(20_000), 'application/json', 413, 'too_large'],
  ['XML', '<email/>', 'application/xml', 415, 'unsupported_type'],
])('%s is refused in the usual shape', async (_, body, type, status, code) => {
  const response = await postRaw(body, type);
  expect({ status: response.status, ...(await response.json()) }).toMatchObject({ status, code });
});

test.each([
  ['/nowhere', 404, 'not_found'],
  ['/call-ups/%E0%A4%A', 400, 'invalid_input'],
  ['/me', 401, 'signed_out'],
])('GET %s is refused in the usual shape', async (path, status, code) => {
  expect(await anonymous.refused('GET', path)).toMatchObject({ status, code });
});

test('an answer holds instants as ISO text', async () => {
  const user = await world.signUp();
  expect((await user.get('/me')).createdAt).toMatch(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/);
});

test('each sport has its own audience index', async () => {
  const indexes = await world.sql(
    "select from pg_indexes where starts_with(indexname, 'athlete_reach_sport_')",
  );
  expect(indexes).toHaveLength(sports.length);
});
