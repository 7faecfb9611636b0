import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { refusal, scriptServer } from '../../../test/scripted-server';
import { callAs } from './caller';
import { api } from './client';
import { finishIdentityCheck } from './identity-check';
import { serverNow } from './server-clock';

jest.useFakeTimers();

const onRejected = jest.fn();
const withdraw = (amountCents = 1000) =>
  api('withdraw', { body: { amountCents } }).catch((error) => error);

function replyInTurn(...replies) {
  const seen = scriptServer((call) => (call === 'GET /health' ? {} : replies.shift()));
  return () => seen.flatMap(({ headers }) => headers['idempotency-key'] ?? []);
}

beforeEach(() => {
  onRejected.mockClear();
  callAs({ token: 'ana', onRejected });
});

describe('the Idempotency-Key', () => {
  const proxyError = { status: 504, data: '<html>' };

  test.each([
    ['lost responses', ['lost', 'lost']],
    ['a server error', [refusal(500, 'internal')]],
    ["a proxy's error pages", [proxyError, proxyError]],
  ])('is the same after %s, and new after a success', async (_, failures) => {
    const getKeys = replyInTurn(...failures, {}, {});
    expect((await withdraw()).isTransient).toBe(true);
    await withdraw();
    expect(new Set(getKeys()).size).toBe(1);
    await withdraw();
    expect(new Set(getKeys()).size).toBe(2);
  });

  test('is new for a changed submission, and after a refusal', async () => {
    const getKeys = replyInTurn(refusal(500, 'internal'), refusal(409, 'forbidden'), {});
    await withdraw(1000);
    await withdraw(2000);
    await withdraw(2000);
    expect(new Set(getKeys()).size).toBe(3);
  });
});

describe('a write whose response is lost', () => {
  test('is replayed with the same Idempotency-Key', async () => {
    const getKeys = replyInTurn('lost', { data: { id: 'payout' } });
    expect(await withdraw()).toEqual({ id: 'payout' });
    const [firstKey, replayKey] = getKeys();
    expect(replayKey).toBe(firstKey);
  });

  test('is not replayed while offline', async () => {
    replyInTurn('lost', {});
    jest.spyOn(onlineManager, 'isOnline').mockReturnValueOnce(false);
    expect(await withdraw()).toMatchObject({ code: 'unreachable' });
  });

  test('is reported as unconfirmed if its route has no Idempotency-Key', async () => {
    replyInTurn('lost', {});
    await expect(api('confirmBooking', { params: { id: 'booking' } })).rejects.toThrow(
      'to confirm this',
    );
  });
});

test('only a 401 ends the session', async () => {
  replyInTurn(refusal(403, 'forbidden'), refusal(401, 'signed_out'));
  expect(await withdraw()).toMatchObject({ status: 403, message: 'Refused: forbidden' });
  expect(onRejected).not.toHaveBeenCalled();
  await withdraw();
  expect(onRejected).toHaveBeenCalledTimes(1);
});

test.each(['signOut', 'signOutEverywhere', 'deleteAccount'])(
  'a 401 on another route does not end the session while %s is in flight',
  async (routeName) => {
    scriptServer((call) => (call === 'GET /me' ? refusal(401, 'signed_out') : 'held'));
    api(routeName).catch(() => undefined);

    await expect(api('me')).rejects.toMatchObject({ status: 401 });

    expect(onRejected).not.toHaveBeenCalled();
  },
);

test('a 401 on the request that revokes the token ends the session', async () => {
  replyInTurn(refusal(401, 'signed_out'));

  await expect(api('signOutEverywhere')).rejects.toMatchObject({ status: 401 });

  expect(onRejected).toHaveBeenCalledTimes(1);
});

test('a request in flight is cancelled when the user changes', async () => {
  const seen = scriptServer((call) => (call === 'GET /me' ? {} : 'held'));
  const inFlight = withdraw();
  await jest.advanceTimersByTimeAsync(0);
  callAs({ token: 'rui', onRejected });
  await api('me');
  expect(await inFlight).toMatchObject({ code: 'cancelled' });
  expect(seen.map(({ headers }) => headers.Authorization)).toEqual(['Bearer ana', 'Bearer rui']);
});

test.each([
  [true, { id: 'done' }],
  [false, { code: 'cancelled' }],
])('when the server wants a recent sign-in and confirming gives %s', async (confirmed, outcome) => {
  replyInTurn(refusal(403, 'recent_sign_in_required'), { data: { id: 'done' } });
  const request = withdraw();
  await jest.advanceTimersByTimeAsync(0);
  finishIdentityCheck(confirmed);
  expect(await request).toMatchObject(outcome);
});

test('a server that does not answer counts as offline, until it answers again', async () => {
  scriptServer(() => 'lost');
  await withdraw();
  await jest.advanceTimersByTimeAsync(0);
  expect(onlineManager.isOnline()).toBe(false);

  const seen = scriptServer(() => ({}));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(onlineManager.isOnline()).toBe(true);
  expect(seen).toHaveLength(1);
});

test("now is the server's, whatever the phone's clock says", async () => {
  replyInTurn({ headers: { 'x-server-time': '2031-05-01T12:00:00.000Z' } });
  await api('me');
  jest.advanceTimersByTime(5000);
  expect(serverNow().toISOString()).toBe('2031-05-01T12:00:05.000Z');
});
