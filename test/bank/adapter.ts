import type { ProviderAddresses } from '@reforco/server/money/provider/load-provider';
import type { PaymentProvider } from '@reforco/server/money/provider/payment-provider';
import {
  ProviderError,
  type ProviderErrorKind,
} from '@reforco/server/money/provider/provider-error';
import { AUTHORIZATION, isSigned, SIGNATURE_HEADER } from './protocol';

const TIMEOUT_MS = 10_000;

function errorKindOf(status: number): ProviderErrorKind {
  if (status === 400 || status === 422) return 'rejected';
  return status === 401 || status === 503 ? 'unavailable' : 'unknown';
}

/** The server's side of the stand-in: an adapter like any other, over the bank's HTTP API. */
export async function connectToBank(
  bankUrl: string,
  addresses: ProviderAddresses,
): Promise<PaymentProvider> {
  async function call<Answer>(method: string, path: string, body?: object): Promise<Answer> {
    const response = await fetch(`${bankUrl}/api${path}`, {
      method,
      headers: { authorization: AUTHORIZATION, 'content-type': 'application/json' },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw new ProviderError(errorKindOf(response.status), await response.text());
    return (await response.json()) as Answer;
  }

  await call('PUT', '/merchant', addresses);
  return {
    createPayment: (order) => call('POST', '/payments', order),
    getPayment: ({ id }) => call('GET', `/payments/${id}`),
    createRefund: ({ paymentRef, ...order }) =>
      call('POST', '/refunds', { ...order, parentRef: paymentRef }),
    getRefund: ({ id }) => call('GET', `/refunds/${id}`),
    createPayout: ({ accountRef, ...order }) =>
      call('POST', '/payouts', { ...order, parentRef: accountRef }),
    getPayout: ({ id }) => call('GET', `/payouts/${id}`),
    startOnboarding: ({ userId, email, language }) =>
      call('POST', '/accounts', { id: userId, email, language }),
    getPayoutAccount: (accountRef) => call('GET', `/accounts/${accountRef}`),
    parseCallback: async ({ headers, rawBody }) =>
      isSigned(rawBody, String(headers[SIGNATURE_HEADER]))
        ? { subjects: [JSON.parse(rawBody.toString())], reply: 'received' }
        : null,
  };
}
