import { useMe } from '@/shared/api';
import { usePush } from '@/shared/push';
import { choose, useChoices } from '@/state/choices';

export function usePushWarning(): { due: boolean; dismiss: () => void } {
  const { id } = useMe();
  const denied = usePush(({ token }) => token === null);
  const seen = useChoices((all) => all[id]?.pushWarningSeen);
  return { due: denied && !seen, dismiss: () => choose(id, { pushWarningSeen: true }) };
}
