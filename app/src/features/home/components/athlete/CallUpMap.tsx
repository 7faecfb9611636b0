import { type CallUpFilter, formatShortEuros, type Point, sportNames } from '@reforco/contract';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { itemsOf } from '@/shared/api';
import { QueryView, SkeletonCards } from '@/shared/components/feedback';
import { useLanguage } from '@/shared/i18n';
import { type MapPin, PinMap } from '@/shared/map';
import { useCallUpsAt, usePins } from '../../hooks/usePins';
import { OfferCard } from './OfferCard';
import { ShowMore } from './ShowMore';

function DockedCallUps({ pins, filter }: { pins: MapPin[]; filter: CallUpFilter }): ReactElement {
  const callUps = useCallUpsAt(pins, filter);
  return (
    <>
      <QueryView
        compact
        query={callUps}
        skeleton={<SkeletonCards count={Math.min(pins.length, 3)} />}
      >
        {(data) =>
          itemsOf(data).map((callUp) => (
            <View key={callUp.id} className="rounded-2xl border border-grey/[0.15]">
              <OfferCard callUp={callUp} />
            </View>
          ))
        }
      </QueryView>
      <ShowMore list={callUps} />
    </>
  );
}

interface CallUpMapProps {
  home: Point;
  radiusKm: number;
  filter: CallUpFilter;
  empty: ReactNode;
}

/** Loads every pin within `radiusKm` at once, so panning sends no request. */
export function CallUpMap({ filter, empty, ...reach }: CallUpMapProps): ReactElement {
  const language = useLanguage();
  const query = usePins(filter);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const pins = useMemo(
    () =>
      (query.data?.items ?? []).map((pin): MapPin => {
        const text = formatShortEuros(pin.payCents, language);
        return { ...pin, text, label: `${sportNames[pin.sport][language]}, ${text}` };
      }),
    [query.data, language],
  );
  const selected = pins.filter(({ id }) => selectedIds.includes(id));
  return (
    <View className="mt-1.5 flex-1">
      <PinMap pins={pins} selectedIds={selectedIds} onSelect={setSelectedIds} {...reach}>
        <QueryView compact query={query} skeleton={<SkeletonCards count={1} />}>
          {() => pins.length === 0 && empty}
        </QueryView>
        {selected.length > 0 && <DockedCallUps pins={selected} filter={filter} />}
      </PinMap>
    </View>
  );
}
