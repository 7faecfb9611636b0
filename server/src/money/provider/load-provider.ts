import { pathToFileURL } from 'node:url';
import { routes } from '@reforco/contract';
import { z } from 'zod';
import { mustBe, type Settings, StartError } from '../../platform/settings';
import type { PaymentProvider } from './payment-provider';

export interface ProviderAddresses {
  /** Where the provider sends its news. */
  callbackUrl: string;
  /** Where its card and onboarding pages send the browser when they finish. */
  returnUrl: string;
}

/** The default export of the module that `PAYMENT_PROVIDER` names. */
export type ProviderFactory = (
  addresses: ProviderAddresses,
) => PaymentProvider | Promise<PaymentProvider>;

export const providerSetting = z.string(mustBe("the path of a payment adapter's module"));

export function providerAddresses({ PUBLIC_URL }: Pick<Settings, 'PUBLIC_URL'>): ProviderAddresses {
  return {
    callbackUrl: PUBLIC_URL + routes.providerCallback.path,
    returnUrl: PUBLIC_URL + routes.providerReturn.path,
  };
}

export async function loadProvider(
  path: string,
  addresses: ProviderAddresses,
): Promise<PaymentProvider> {
  try {
    const adapter: { default: ProviderFactory } = await import(pathToFileURL(path).href);
    return await adapter.default(addresses);
  } catch (error) {
    const [cause] = String(error).split('\n');
    throw new StartError(`PAYMENT_PROVIDER names a module that gave no payment adapter (${cause})`);
  }
}
