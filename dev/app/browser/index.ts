import type { Adapters } from '@/shared/adapters';
import { DateInput } from './DateInput';
import { copyLink, downloadFile } from './sharing';
import { tabTokenStore } from './tab-token-store';

export { isWideWindow, Workbench } from './Workbench';

export const browserAdapters: Omit<Adapters, 'notifier'> = {
  tokenStore: tabTokenStore,
  DatePicker: DateInput,
  saveFile: downloadFile,
  shareLink: copyLink,
};
