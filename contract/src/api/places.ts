import { z } from 'zod';
import type { Routes } from '../http/route';
import { pointQuerySchema } from '../input/point';
import { line } from '../input/text';
import { limits } from '../rules/limits';

const placeSchema = z.object({
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** A town's centre rather than the address itself, so a venue still needs its pin. */
  approximate: z.boolean(),
  /** The town, municipality or district that tells it from its namesakes. */
  area: z.string().optional(),
});
export type Place = z.output<typeof placeSchema>;

export const placeRoutes = {
  geocode: {
    method: 'GET',
    path: '/geocode',
    summary: 'Places that match an address or a name, best first',
    access: 'signedIn',
    query: z.object({ q: line(limits.addressQuery) }),
    answer: z.array(placeSchema),
  },
  nearestPlace: {
    method: 'GET',
    path: '/places/nearest',
    summary: 'The named place nearest to a point',
    access: 'signedIn',
    query: pointQuerySchema,
    answer: placeSchema,
  },
} as const satisfies Routes;
