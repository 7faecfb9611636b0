import { z } from 'zod';
import type { Routes } from '../http/route';

const operatorSchema = z.object({
  termsUrl: z.string(),
  privacyUrl: z.string(),
  contactEmail: z.string(),
});
export type Operator = z.output<typeof operatorSchema>;

export const serviceRoutes = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server reaches its database',
    access: 'open',
    answer: z.object({ status: z.literal('ok') }),
  },
  openApi: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This description',
    access: 'open',
    file: 'application/json',
  },
  operator: {
    method: 'GET',
    path: '/operator',
    summary: "The operator's terms, privacy notice and contact address",
    access: 'open',
    answer: operatorSchema,
  },
} as const satisfies Routes;
