import { type Language, languages } from '@reforco/contract';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

/** English, unless the request prefers Portuguese. */
export function languageOf(request: FastifyRequest): Language {
  const preferred = new Negotiator(request).language(['en', 'pt']);
  return languages.find((language) => language === preferred) ?? 'en';
}
