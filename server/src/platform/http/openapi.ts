import { apiErrorSchema, type Route, routes } from '@reforco/contract';
import { z } from 'zod';
import { successStatus } from './serve';

function json(schema: z.ZodType, io: 'input' | 'output'): object {
  return { 'application/json': { schema: z.toJSONSchema(schema, { io }) } };
}

function parameters(place: 'path' | 'query', fields: z.ZodObject | undefined): object[] {
  return Object.entries<z.ZodType>(fields?.shape ?? {}).map(([name, field]) => ({
    name,
    in: place,
    required: !field.safeParse(undefined).success,
    schema: z.toJSONSchema(field),
  }));
}

function operation(operationId: string, route: Route): object {
  const { summary, access, params, query, body, answer, file, creates } = route;
  return {
    operationId,
    summary,
    'x-access': access,
    security: access === 'open' ? [] : [{ token: [] }],
    parameters: [
      ...parameters('path', params),
      ...parameters('query', query),
      ...(creates ? [{ name: 'Idempotency-Key', in: 'header', schema: { type: 'string' } }] : []),
    ],
    requestBody: body && { content: json(body, 'input') },
    responses: {
      [successStatus(route)]: {
        description: 'Done',
        content: file ? { [file]: {} } : answer && json(answer, 'output'),
      },
      default: { $ref: '#/components/responses/refused' },
    },
  };
}

/** The contract's routes as an OpenAPI 3.1 document. */
export function openApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operation(name, route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Reforço', version: '1' },
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: { refused: { description: 'Refused', content: json(apiErrorSchema, 'output') } },
    },
  };
}
