import { z } from 'zod';
import type { Refusals } from './route';

export const apiErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  /** The call-up that stands in the way, for the app to link to. */
  callUpId: z.string().optional(),
});
export type ApiErrorBody = z.output<typeof apiErrorSchema>;

export const generalRefusals = {
  invalid_input: { status: 400, en: 'The request is not valid', pt: 'O pedido não é válido' },
  bad_cursor: {
    status: 400,
    en: 'That page of the list does not exist. Start again from the top',
    pt: 'Essa página da lista não existe. Recomeça do início',
  },
  signed_out: { status: 401, en: 'Sign in to continue', pt: 'Inicia sessão para continuar' },
  forbidden: {
    status: 403,
    en: 'You are not allowed to do this',
    pt: 'Não tens permissão para fazer isto',
  },
  https_required: { status: 403, en: 'Use an https address', pt: 'Usa um endereço https' },
  not_found: { status: 404, en: 'We could not find that', pt: 'Não encontrámos o que procuras' },
  key_reused: {
    status: 409,
    en: 'This Idempotency-Key was already used for a different request',
    pt: 'Esta Idempotency-Key já foi usada noutro pedido',
  },
  too_large: { status: 413, en: 'The request is too large', pt: 'O pedido é demasiado grande' },
  unsupported_type: {
    status: 415,
    en: 'This kind of content is not accepted here',
    pt: 'Este tipo de conteúdo não é aceite aqui',
  },
  too_many_requests: {
    status: 429,
    en: 'Too many tries. Try again in {minutes} min',
    pt: 'Demasiadas tentativas. Tenta de novo daqui a {minutes} min',
  },
  mail_unavailable: {
    status: 503,
    en: 'We could not send the e-mail. Check the address, or try again shortly',
    pt: 'Não conseguimos enviar o e-mail. Confirma o endereço ou tenta de novo daqui a pouco',
  },
  internal: {
    status: 500,
    en: 'Something went wrong on our side. Try again',
    pt: 'Algo correu mal do nosso lado. Tenta de novo',
  },
} as const satisfies Refusals;
