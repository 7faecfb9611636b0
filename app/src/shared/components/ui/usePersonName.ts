import { formerUserName } from '@reforco/contract';
import { useLanguage } from '@/shared/i18n';

interface Named {
  displayName: string | null;
  deleted?: boolean;
}

export function usePersonName(): (person: Named) => string {
  const language = useLanguage();
  return ({ displayName, deleted }) => (deleted ? formerUserName[language] : (displayName ?? ''));
}
