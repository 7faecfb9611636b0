import type { Wording } from '@reforco/contract';
import type { DownloadedFile, SharedLink } from '@/shared/adapters';
import { showToast } from '@/shared/components/feedback';
import { currentLanguage } from '@/shared/i18n';

const copied: Wording = { en: 'Link copied', pt: 'Link copiado' };

export async function downloadFile({ name, mediaType, content }: DownloadedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mediaType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export async function copyLink({ url }: SharedLink): Promise<void> {
  await navigator.clipboard.writeText(url);
  showToast('success', copied[currentLanguage()], { detail: url });
}
