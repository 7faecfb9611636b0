import {
  IDEMPOTENCY_HEADER,
  MINUTE_MS,
  pathOf,
  type Route,
  type RouteAnswer,
  type RouteName,
  type RouteRequest,
  routes,
} from '@reforco/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import type { ResponseType } from 'axios';
import { currentLanguage } from '@/shared/i18n';
import { isRefusal, toApiError, unansweredError } from './api-error';
import { type Caller, currentCaller } from './caller';
import { checkConnection } from './connection';
import { http } from './http';
import { checkIdentity } from './identity-check';

/** A timeout covers the whole transfer, and a file takes long on a slow connection. */
const FILE_TIMEOUT_MS = MINUTE_MS;

type OptionalPart<Parts> = {
  [Part in keyof Parts]: Record<never, never> extends Parts[Part] ? Part : never;
}[keyof Parts];

/** A route's `params`, `query` and `body`. One with no required field may be left out. */
export type ApiRequest<Name extends RouteName> = Partial<RouteRequest<Name>> &
  Omit<RouteRequest<Name>, OptionalPart<RouteRequest<Name>>>;

export type RequestArguments<Name extends RouteName, Rest extends unknown[] = []> =
  Record<never, never> extends ApiRequest<Name>
    ? [request?: ApiRequest<Name>, ...Rest]
    : [request: ApiRequest<Name>, ...Rest];

export interface RequestParts {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

interface SendOptions {
  signal?: AbortSignal;
  /** A multipart body, for a route that takes a file. */
  form?: FormData;
  responseType?: ResponseType;
  timeoutMs?: number;
}

async function sendOnce<Answer>(
  caller: Caller,
  name: RouteName,
  { params, query, body }: RequestParts,
  { signal, form, responseType, timeoutMs }: SendOptions,
): Promise<Answer> {
  const route: Route = routes[name];
  const url = pathOf(name, Object(params));
  const submission = JSON.stringify([url, body]);
  const request = new AbortController();
  caller.inFlight.set(request, name);
  try {
    const { data } = await http.request<Answer>({
      method: route.method,
      url,
      params: query,
      data: form ?? body ?? (route.body && {}),
      responseType,
      timeout: form || route.file ? FILE_TIMEOUT_MS : timeoutMs,
      signal: signal ? AbortSignal.any([request.signal, signal]) : request.signal,
      headers: {
        Authorization: caller.bearer && `Bearer ${caller.bearer.token}`,
        'Accept-Language': currentLanguage(),
        [IDEMPOTENCY_HEADER]: route.creates && caller.keyFor(submission),
        // Left to itself on a phone, axios calls every body that is not JSON a URL-encoded form.
        'Content-Type': form ? 'multipart/form-data' : route.body ? 'application/json' : false,
      },
    });
    caller.settle(submission);
    return data;
  } catch (cause) {
    const error = toApiError(cause, route.method);
    if (!error.isTransient) caller.settle(submission);
    if (error.code === 'unreachable') void checkConnection();
    if (error.status === 401) caller.reportUnauthorized(name);
    throw error;
  } finally {
    caller.inFlight.delete(request);
  }
}

/**
 * The Idempotency-Key makes a replay safe, and returns the result if only the response was lost.
 * There is no replay offline or in the background, where it could run long after the tap.
 */
function shouldReplay(route: Route, error: unknown): boolean {
  const isActive = onlineManager.isOnline() && focusManager.isFocused();
  return route.creates === true && isRefusal(error, 'unreachable') && isActive;
}

/** Sends a request, and repeats it once after a lost response or a required identity check. */
export async function send<Answer>(
  name: RouteName,
  request: RequestParts = {},
  options: SendOptions = {},
): Promise<Answer> {
  const caller = currentCaller();
  try {
    return await sendOnce(caller, name, request, options);
  } catch (error) {
    if (shouldReplay(routes[name], error)) return sendOnce(caller, name, request, options);
    if (!isRefusal(error, 'recent_sign_in_required')) throw error;
    if (!(await checkIdentity())) throw unansweredError('cancelled');
    return sendOnce(caller, name, request, options);
  }
}

/** Calls a route of the contract by its name. Rejects with an ApiError. */
export function api<Name extends RouteName>(
  name: Name,
  ...[request, options]: RequestArguments<Name, [options?: SendOptions]>
): Promise<RouteAnswer<Name>> {
  return send(name, request, options);
}
