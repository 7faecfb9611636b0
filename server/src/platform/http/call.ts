import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import {
  type CheckedRequest,
  IDEMPOTENCY_HEADER,
  type Language,
  type RouteName,
  type routes,
} from '@reforco/contract';
import type { FastifyRequest } from 'fastify';
import { languageOf } from './language';
import { checked, Refusal } from './refusal';
import { routeOf } from './serve';

/** Whose token a request carries. */
export interface Viewer {
  id: string;
  admin: boolean;
  signInId: string;
  signedInRecently: boolean;
}

declare module 'fastify' {
  interface FastifyRequest {
    viewer?: Viewer;
  }
}

/** One submission by one user, however many times it is sent. */
export interface Submission {
  userId: string;
  key: string;
  content: unknown;
}

export type Call<Name extends RouteName> = CheckedRequest<Name> & {
  viewer: (typeof routes)[Name]['access'] extends 'open' ? undefined : Viewer;
  language: Language;
  submission: Submission | undefined;
};

/** Gives a handler its `Call`: the request, checked against the route that it serves. */
export const Input = createParamDecorator((_: unknown, context: ExecutionContext) => {
  const route = routeOf(context);
  const request = context.switchToHttp().getRequest<FastifyRequest>();
  const { viewer, url, body } = request;
  const key = request.headers[IDEMPOTENCY_HEADER];
  const params = route.params?.safeParse(request.params);
  if (params?.error) throw new Refusal('not_found');
  return {
    params: params?.data,
    query: route.query && checked(route.query, request.query),
    body: route.body && checked(route.body, body ?? {}),
    viewer,
    language: languageOf(request),
    submission:
      viewer && key ? { userId: viewer.id, key: String(key), content: [url, body] } : undefined,
  };
});
