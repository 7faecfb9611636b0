import { useDownload } from '@/shared/api';
import { dataFile } from '../api/privacy-api';

export function useDataDownload(): { busy: boolean; start: () => void } {
  const { isPending, mutate } = useDownload();
  return { busy: isPending, start: () => mutate(dataFile) };
}
