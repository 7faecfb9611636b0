import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { get as getOverTls } from 'node:https';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { allocatePort } from '../support/ports';
import { run } from '../support/processes';
import { createDeployment, installServer } from './support/installed-server';

const installDirectory = await installServer();

describe('the build', () => {
  const outputDirectory = join(installDirectory, 'server/dist');
  const fileNames = readdirSync(outputDirectory);
  const readOutputFile = (name) => readFileSync(join(outputDirectory, name), 'utf8');

  test('has no module from bench/, dev/ or test/', () => {
    const sourceMaps = fileNames.filter((name) => name.endsWith('.map'));
    const sources = sourceMaps.flatMap((name) => JSON.parse(readOutputFile(name)).sources);
    expect(sources).toContain('../src/main.ts');
    expect(sources.filter((path) => /\/(bench|dev|test)\//.test(path))).toEqual([]);
  });

  test('has no test login', () => {
    expect(fileNames.filter((name) => readOutputFile(name).includes('reforco.test'))).toEqual([]);
  });

  test.each(['@swc-node', 'smtp-server', 'vitest', 'expo'])('installs without %s', (name) => {
    expect(existsSync(join(installDirectory, 'node_modules', name))).toBe(false);
  });
});

test('a call-up is published, filled, paid and confirmed', async () => {
  const { world, startServer, runAdminCommand } = await createDeployment(installDirectory);
  await startServer();

  const { organizer, athletes, callUp, payment, bookings } = await world.paidCallUp();
  expect(payment).toMatchObject({ state: 'succeeded', amountCents: 3300 });
  // A release uses the system clock, so the test moves `starts_at` instead.
  await world.sql(`update call_ups set starts_at = now() - interval '2 hours' where id = $1`, [
    callUp.id,
  ]);
  await organizer.post(`/bookings/${bookings[0].id}/confirm`);
  expect(await athletes[0].get('/wallet')).toMatchObject({ availableCents: 1500, pendingCents: 0 });
  await expect(runAdminCommand('audit')).resolves.toMatchObject({ stderr: '' });
});

describe('operating', () => {
  test('`admin grant` sets the admin flag', async () => {
    const { world, startServer, runAdminCommand } = await createDeployment(installDirectory);
    await startServer();
    const user = await world.signUp();
    await runAdminCommand('grant', user.email);
    expect((await user.get('/me')).admin).toBe(true);
  });

  test('metrics are served on METRICS_PORT only', async () => {
    const { world, startServerWithMetrics } = await createDeployment(installDirectory);
    const { metrics } = await startServerWithMetrics();
    const user = await world.signUp();

    const text = await metrics.get('/metrics');
    expect(text).toContain(
      'reforco_request_seconds_count{method="PUT",route="/me/profile",status="200"} 1',
    );
    expect(text).toMatch(/^reforco_job_lag_seconds \d/m);
    expect(text).toMatch(/^reforco_stuck_money\w* 0$/m);
    expect(await user.refused('GET', '/metrics')).toMatchObject({ status: 404 });
  });

  test("log lines are JSON, with the response's X-Request-Id", async () => {
    const { world, startServer } = await createDeployment(installDirectory);
    const server = await startServer({ LOG_LEVEL: 'debug' });
    const { headers } = await world.anonymous.request('GET', '/me');
    const reqId = headers.get('x-request-id');

    await expect.poll(server.output).toContain(reqId);
    const lines = server.output().trim().split('\n');
    expect(lines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ reqId, route: '/me' }),
    );
  });
});

describe('encryption in transit', () => {
  test('with a certificate, the server accepts only TLS and sends HSTS', async () => {
    const { world, startServer } = await createDeployment(installDirectory);
    const TLS_CERT_FILE = join(installDirectory, 'cert.pem');
    const TLS_KEY_FILE = join(installDirectory, 'key.pem');
    await run('openssl', [
      ...'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost'.split(' '),
      ...['-addext', 'subjectAltName=IP:127.0.0.1', '-out', TLS_CERT_FILE, '-keyout', TLS_KEY_FILE],
    ]);
    await startServer({ TLS_CERT_FILE, TLS_KEY_FILE });
    const url = `https://127.0.0.1:${world.addresses.PORT}/health`;
    const [response] = await once(getOverTls(url, { ca: readFileSync(TLS_CERT_FILE) }), 'response');
    response.resume();
    expect(response.statusCode).toBe(200);
    expect(response.headers['strict-transport-security']).toMatch(/^max-age=31536000/);
    await expect(world.anonymous.get('/health')).rejects.toThrow('fetch failed');
  });

  test('behind a trusted proxy, a request that reached the proxy over HTTP is rejected', async () => {
    const { world, startServer } = await createDeployment(installDirectory);
    await startServer({ TRUSTED_PROXIES: '127.0.0.1' });
    const sendProxiedRequest = (protocol, forwardedFor = '203.0.113.7') =>
      world.anonymous.request('GET', '/health', undefined, {
        'x-forwarded-for': forwardedFor,
        'x-forwarded-proto': protocol,
      });
    expect((await sendProxiedRequest('https')).status).toBe(200);
    expect((await sendProxiedRequest('http')).body.code).toBe('https_required');
    expect((await sendProxiedRequest('http', '127.0.0.1, 203.0.113.7')).body.code).toBe(
      'https_required',
    );
  });

  test('a non-loopback SMTP server without TLS receives no mail', async () => {
    const { world, startServer, smtpPort } = await createDeployment(installDirectory);
    // 0.0.0.0 reaches the test's own mailbox, but is not a loopback address.
    await startServer({ SMTP_URL: `smtp://0.0.0.0:${smtpPort}?requireTLS=false&ignoreTLS=true` });
    const email = 'rui@example.pt';
    expect(await world.anonymous.refused('POST', '/auth/codes', { email })).toMatchObject({
      code: 'mail_unavailable',
    });
    expect(await world.mailTo(email)).toEqual([]);
  });
});

describe('starting and stopping', () => {
  test('an invalid setting exits with code 1 and one line that names the setting', async () => {
    const { spawnServer } = await createDeployment(installDirectory);
    const invalidSettings = {
      PAYMENT_PROVIDER: '',
      SECRET_KEY: 'short',
      DATABASE_URL: `postgres://127.0.0.1:${await allocatePort()}/none`,
    };
    for (const [name, value] of Object.entries(invalidSettings)) {
      const server = spawnServer({ [name]: value });
      expect(await server.exited).toBe(1);
      expect(server.output()).toMatch(new RegExp(`^.*${name}.*\n$`));
    }
  });

  test('processes that start concurrently apply each migration once', async () => {
    const { world, startServer } = await createDeployment(installDirectory);
    await Promise.all(
      [1, 2, 3].map(async () => startServer({ PORT: String(await allocatePort()) })),
    );
    const appliedMigrations = await world.sql('select hash from drizzle.__drizzle_migrations');
    const fileNames = readdirSync(join(installDirectory, 'server/migrations'));
    expect(appliedMigrations).toHaveLength(
      fileNames.filter((name) => name.endsWith('.sql')).length,
    );
  });

  test('on SIGTERM the server responds to held polls and exits with code 0', async () => {
    const { world, startServerWithMetrics } = await createDeployment(installDirectory);
    const { server, metrics } = await startServerWithMetrics();
    const athlete = await world.signUp();
    const { latest } = await athlete.get('/notifications');
    const heldPoll = athlete.get(`/notifications?after=${latest}&wait=15`);
    await expect.poll(() => metrics.get('/metrics')).toMatch(/^reforco_waiting_polls 1$/m);
    expect(await server.stop()).toBe(0);
    expect(await heldPoll).toMatchObject({ items: [] });
    expect(server.output()).not.toMatch(/"level":[456]0/);
  });
});
