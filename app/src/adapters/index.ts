import type { Adapters } from '@/shared/adapters';
import { fileToUpload } from './file-to-upload';
import { googleMapSurface } from './GoogleMapSurface';
import { openInMaps } from './maps-app';
import { noPush } from './no-push';
import { secureTokenStore } from './secure-token-store';
import { saveFile, shareLink } from './sharing';
import { SystemDatePicker } from './SystemDatePicker';

export const phoneAdapters: Adapters = {
  tokenStore: secureTokenStore,
  notifier: noPush,
  DatePicker: SystemDatePicker,
  MapSurface: googleMapSurface(),
  fileToUpload,
  saveFile,
  shareLink,
  openInMaps,
};
