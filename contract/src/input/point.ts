import { z } from 'zod';
import { type Point, timeZoneAt } from '../rules/geography';
import { inQuery } from './numbers';
import { problem } from './problems';

export const outsidePortugal = problem({
  en: 'This place is outside Portugal. Choose one on the mainland, in Madeira or in the Azores',
  pt: 'Este local fica fora de Portugal. Escolhe um no continente, na Madeira ou nos Açores',
});

export const noPlace = problem({ en: 'Choose a place', pt: 'Escolhe um local' });

export const coordinateSchema = z.number(noPlace);

export function isInPortugal(point: Point): boolean {
  return timeZoneAt(point) !== undefined;
}

export const pointQuerySchema = z
  .object({ lat: inQuery(coordinateSchema), lng: inQuery(coordinateSchema) })
  .refine(isInPortugal, { error: outsidePortugal, path: ['lat'] });
