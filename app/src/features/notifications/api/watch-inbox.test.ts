import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { focusManager } from '@tanstack/react-query';
import { scriptServer } from '../../../../test/scripted-server';
import { inBursts } from '../in-bursts';
import { watchInbox } from './watch-inbox';

jest.useFakeTimers();

let unsubscribeFunctions = [];

function buildResponse(latest, ...ids) {
  return { data: { latest, changed: ids.length > 0, items: ids.map((id) => ({ id })) } };
}

/** Holds every poll that follows the last of `responses`. Returns the recorded requests. */
function respondInOrder(...responses) {
  return scriptServer((call) => (call === 'GET /health' ? {} : (responses.shift() ?? 'held')));
}

function getCursors(requests) {
  return requests.flatMap(({ params }) => params?.after ?? []);
}

async function setFocused(focused) {
  focusManager.setFocused(focused);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => focusManager.setFocused(true));
afterEach(() => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe()));

test('all listeners share one poll', async () => {
  const requests = respondInOrder(buildResponse('1'));
  unsubscribeFunctions = [watchInbox(jest.fn()), watchInbox(jest.fn())];
  await jest.advanceTimersByTimeAsync(14_000);

  expect(getCursors(requests)).toEqual(['1']);
});

test('polling stops in the background', async () => {
  const requests = respondInOrder(buildResponse('1'));
  unsubscribeFunctions = [watchInbox(jest.fn())];
  await jest.advanceTimersByTimeAsync(0);

  await setFocused(false);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getCursors(requests)).toEqual(['1']);
  expect(requests.at(-1).signal.aborted).toBe(true);
});

test('polling resumes from the last cursor in the foreground', async () => {
  const requests = respondInOrder(buildResponse('1'), buildResponse('5'));
  unsubscribeFunctions = [watchInbox(jest.fn())];
  await jest.advanceTimersByTimeAsync(0);

  await setFocused(false);
  await setFocused(true);

  expect(getCursors(requests)).toEqual(['1', '5', '5']);
});

test('a poll whose response is lost is retried with the same cursor', async () => {
  const requests = respondInOrder(buildResponse('1'), 'lost', buildResponse('2', 'a'));
  unsubscribeFunctions = [watchInbox(jest.fn())];
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getCursors(requests)).toEqual(['1', '1', '2']);
});

test('consecutive responses are delivered as one batch, newest first', async () => {
  respondInOrder(buildResponse('1'), buildResponse('2', 'a'), buildResponse('4', 'c', 'b'));
  const onBatch = jest.fn();
  unsubscribeFunctions = [inBursts(watchInbox, onBatch)];
  await jest.advanceTimersByTimeAsync(10_000);

  expect(onBatch.mock.calls).toEqual([[[{ id: 'c' }, { id: 'b' }, { id: 'a' }]]]);
});
