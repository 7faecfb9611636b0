import type { Action } from '@/shared/components/ui';
import { useAppNavigation } from '@/shared/navigation';
import { setMode } from '@/state/mode';
import { useCallUpStrings } from '../strings/screen';

/** The way on from a call-up that has nothing more for an athlete. */
export function useBrowse(): Action {
  const t = useCallUpStrings();
  const navigation = useAppNavigation();
  return {
    label: t('do.browse'),
    onPress() {
      setMode('athlete');
      navigation.popTo('Tabs', { screen: 'Home' });
    },
  };
}
