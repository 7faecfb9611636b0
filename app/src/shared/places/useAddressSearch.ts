import { limits, type Place } from '@reforco/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { errorMessage, useOnline } from '@/shared/api';
import { geocodeQuery } from './api';
import { usePlaceStrings } from './strings';

const TYPING_PAUSE_MS = 250;

interface AddressSearch {
  places: Place[];
  busy: boolean;
  nothingFound: boolean;
  failure: string | undefined;
}

export function useAddressSearch(text: string): AddressSearch {
  const t = usePlaceStrings();
  const online = useOnline();
  const typed = text.trim();
  const [asked, setAsked] = useState('');
  useEffect(() => {
    const pause = setTimeout(() => setAsked(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed]);

  const enabled = Math.min(typed.length, asked.length) >= limits.shortestAddress;
  const { data, error, isFetching } = useQuery({
    ...geocodeQuery(asked),
    enabled,
    placeholderData: keepPreviousData,
  });

  const idle = { places: [], busy: false, nothingFound: false, failure: undefined };
  if (!enabled) return idle;
  if (!online) return { ...idle, failure: t('offline') };
  if (error) return { ...idle, failure: errorMessage(error) };
  const busy = isFetching || typed !== asked;
  return { ...idle, places: data ?? [], busy, nothingFound: !busy && data?.length === 0 };
}
