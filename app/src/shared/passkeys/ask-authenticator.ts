import type { Wording } from '@reforco/contract';
import type * as Authenticator from 'react-native-passkeys';
import { ApiError } from '@/shared/api';
import { currentLanguage } from '@/shared/i18n';

const notCompleted: Wording = {
  en: 'The passkey was cancelled or is not available on this phone. An e-mail code always works',
  pt: 'A chave de acesso foi cancelada ou não está disponível neste telemóvel. Podes sempre usar um código por e-mail',
};

/**
 * Shows the system's passkey prompt. Systems do not all tell a cancelled prompt from a missing
 * passkey, so every failure gets the one message.
 */
export async function askAuthenticator<Answer>(
  ask: (authenticator: typeof Authenticator) => Promise<Answer | null>,
): Promise<Answer> {
  // Loaded late, because it throws as it loads in a build without its native module.
  const answer = await import('react-native-passkeys').then(ask).catch(() => null);
  if (answer) return answer;
  throw new ApiError(0, { code: 'passkey_refused', message: notCompleted[currentLanguage()] });
}
