import {
  type ApiErrorBody,
  apiErrorSchema,
  type RefusalCode,
  refusals,
  type Route,
  type Wording,
} from '@reforco/contract';
import { isAxiosError, isCancel } from 'axios';
import { currentLanguage } from '@/shared/i18n';

const unanswered = {
  unreachable: {
    en: 'We could not reach Reforço. Check your connection and try again',
    pt: 'Não foi possível ligar ao Reforço. Verifica a ligação e tenta de novo',
  },
  cancelled: { en: 'The request was cancelled', pt: 'O pedido foi cancelado' },
} satisfies Record<string, Wording>;

/** The server may have executed a write whose response never arrived. */
const unconfirmedWrite: Wording = {
  en: 'We could not reach Reforço to confirm this. Check your connection: it is safe to try again',
  pt: 'Não foi possível ligar ao Reforço para confirmar. Verifica a ligação: podes repetir sem risco',
};

export type ApiErrorCode = RefusalCode | keyof typeof unanswered;

/** Why a request failed. Its message is in the user's language, ready to show. */
export class ApiError extends Error {
  readonly code: string;
  /** 0 when the server did not answer. */
  readonly status: number;
  readonly fields?: Record<string, string>;
  readonly callUpId?: string;

  constructor(status: number, { code, message, fields, callUpId }: ApiErrorBody) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.callUpId = callUpId;
  }

  /** Whether the same request may well succeed later. */
  get isTransient(): boolean {
    return this.code === 'unreachable' || this.status === 429 || this.status >= 500;
  }
}

export function unansweredError(code: keyof typeof unanswered): ApiError {
  return new ApiError(0, { code, message: unanswered[code][currentLanguage()] });
}

/** A file route is read as bytes, its refusals too. */
function asJson(body: unknown): unknown {
  if (!(body instanceof ArrayBuffer)) return body;
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    return undefined;
  }
}

/** A response without our error schema comes from a proxy, and is treated as no response. */
export function toApiError(error: unknown, method: Route['method']): ApiError {
  if (isCancel(error)) return unansweredError('cancelled');
  const response = isAxiosError(error) ? error.response : undefined;
  const refusal = apiErrorSchema.safeParse(asJson(response?.data)).data;
  if (response && refusal) return new ApiError(response.status, refusal);
  if (method === 'GET') return unansweredError('unreachable');
  return new ApiError(0, { code: 'unreachable', message: unconfirmedWrite[currentLanguage()] });
}

export function isRefusal(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}

/** What to tell the user about any failure. */
export function errorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : refusals.internal[currentLanguage()];
}
