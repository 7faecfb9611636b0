import type { Wording } from '@reforco/contract';
import Toast from 'react-native-toast-message';
import type { DownloadedFile, SharedLink } from '@/shared/adapters';
import { currentLanguage } from '@/shared/i18n';

const copied: Wording = { en: 'Link copied', pt: 'Ligação copiada' };

export async function downloadFile({ name, mediaType, content }: DownloadedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mediaType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export async function copyLink({ url }: SharedLink): Promise<void> {
  await navigator.clipboard.writeText(url);
  Toast.show({ type: 'success', text1: copied[currentLanguage()], text2: url });
}
