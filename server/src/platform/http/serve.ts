import {
  applyDecorators,
  type ExecutionContext,
  Header,
  HttpCode,
  RequestMapping,
  RequestMethod,
  SerializeOptions,
  SetMetadata,
  type StreamableFile,
} from '@nestjs/common';
import { type Route, type RouteName, routes } from '@reforco/contract';
import { z } from 'zod';
import { Refusal } from './refusal';

const ROUTE = Symbol('route');

/** What a handler returns. Instants are Dates, and fields that the route does not name are dropped. */
export type Answer<Name extends RouteName> = (typeof routes)[Name] extends { answer: infer Schema }
  ? z.input<Schema>
  : (typeof routes)[Name] extends { file: string }
    ? string | StreamableFile
    : void;

type Handler<Name extends RouteName> = (
  ...parameters: never[]
) => Answer<Name> | Promise<Answer<Name>>;

type HandlerDecorator<Name extends RouteName> = <Method extends Handler<Name>>(
  target: object,
  key: string,
  descriptor: TypedPropertyDescriptor<Method>,
) => void;

export function successStatus({ creates, answer, file }: Route): number {
  if (creates) return 201;
  return answer || file ? 200 : 204;
}

/** Binds a controller method to a route of the contract: its path, access, status and answer. */
export function Serve<Name extends RouteName>(name: Name): HandlerDecorator<Name> {
  const route: Route = routes[name];
  const { method, path, answer, file } = route;
  // Nest checks an array item by item.
  const schema = answer instanceof z.ZodArray ? answer.element : answer;
  return applyDecorators(
    RequestMapping({ method: RequestMethod[method], path }),
    HttpCode(successStatus(route)),
    SetMetadata(ROUTE, route),
    ...(schema ? [SerializeOptions({ schema: z.compile(schema) })] : []),
    ...(file ? [Header('content-type', file)] : []),
  );
}

/** A handler that serves no declared route is closed to everyone. */
export function routeOf(context: ExecutionContext): Route {
  const route: Route | undefined = Reflect.getMetadata(ROUTE, context.getHandler());
  if (!route) throw new Refusal('forbidden');
  return route;
}
