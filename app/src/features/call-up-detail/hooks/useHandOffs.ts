import { type CallUpDetail, callUpTitle, formatEuros, formatStart } from '@reforco/contract';
import { useAdapters } from '@/shared/adapters';
import { useDownload } from '@/shared/api';
import { showToast } from '@/shared/components/feedback';
import { useLanguage } from '@/shared/i18n';
import { useCallUpStrings } from '../strings/screen';

type HandOffs = Record<'share' | 'openInMaps' | 'addToCalendar', () => void>;

/** The ways to take a call-up into the phone's other apps. */
export function useHandOffs(callUp: CallUpDetail): HandOffs {
  const t = useCallUpStrings();
  const language = useLanguage();
  const { shareLink, openInMaps } = useAdapters();
  const download = useDownload();
  const { id, venueName, lat, lng } = callUp;
  const message = t('shareMessage', {
    title: callUpTitle(callUp, language),
    venue: venueName,
    start: formatStart(callUp, language),
    pay: formatEuros(callUp.payCents, language),
  });
  return {
    share() {
      shareLink({ url: callUp.shareUrl, message }).catch(() => showToast('error', t('notShared')));
    },
    openInMaps() {
      openInMaps({ name: venueName, lat, lng }).catch(() => showToast('error', t('noMapsApp')));
    },
    addToCalendar() {
      if (download.isPending) return;
      download.mutate({
        route: 'calendarEntry',
        request: { params: { id } },
        fileName: 'reforco.ics',
      });
    },
  };
}
