import { useBanners } from '../hooks/useBanners';
import { useFreshScreens } from '../hooks/useFreshScreens';
import { usePushRegistration } from '../hooks/usePushRegistration';

/** Keeps a signed-in app in touch with the server. It draws nothing. */
export function LiveUpdates(): null {
  useFreshScreens();
  usePushRegistration();
  useBanners();
  return null;
}
