import type { Adapters } from '@/shared/adapters';
import { OfflineMap } from '../map/OfflineMap';
import { DateInput } from './DateInput';
import { openMapsSite } from './maps-site';
import { copyLink, downloadFile } from './sharing';
import { tabTokenStore } from './tab-token-store';

export { bypassHttpCache } from './http-cache';
export { watchOfflineEvent } from './network-events';
export { isWideWindow, Workbench } from './Workbench';

export const browserAdapters: Omit<Adapters, 'notifier'> = {
  tokenStore: tabTokenStore,
  DatePicker: DateInput,
  MapSurface: OfflineMap,
  fileToUpload: async (uri) => (await fetch(uri)).blob(),
  saveFile: downloadFile,
  shareLink: copyLink,
  openInMaps: openMapsSite,
};
