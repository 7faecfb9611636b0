import { useDownload, useMe, useNow } from '@/shared/api';
import { useWalletStrings } from '../strings';

interface Statements {
  /** From this year back to the one in which the account was made. */
  years: number[];
  busy: boolean;
  download: (year: number) => void;
}

export function useStatements(): Statements {
  const t = useWalletStrings();
  const downloading = useDownload();
  // At the turn of the year, Lisbon's time is UTC.
  const thisYear = useNow().getUTCFullYear();
  const firstYear = Math.min(thisYear, new Date(useMe().createdAt).getUTCFullYear());
  return {
    years: Array.from({ length: thisYear - firstYear + 1 }, (_, ago) => thisYear - ago),
    busy: downloading.isPending,
    download: (year) =>
      downloading.mutate({
        route: 'earningsStatement',
        request: { query: { year } },
        fileName: t('statement.fileName', { year }),
      }),
  };
}
