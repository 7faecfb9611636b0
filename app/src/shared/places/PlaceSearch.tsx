import type { Place, Point } from '@reforco/contract';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, type TextInput, View } from 'react-native';
import { Button, Notice, SearchField } from '@/shared/components/ui';
import { useHasMap } from '@/shared/map';
import type { NamedPoint, PlacePurpose } from './named-point';
import { PinSheet } from './PinSheet';
import { PlaceList } from './PlaceList';
import { usePlaceStrings } from './strings';
import { useAddressSearch } from './useAddressSearch';
import { useMyLocation } from './useMyLocation';

export interface PlaceSearchProps {
  purpose: PlacePurpose;
  label: string;
  hint?: string;
  error?: string;
  /** Where the map opens for dropping a pin. */
  near?: Point | null;
  /** Offered until something is typed. */
  suggestions?: readonly NamedPoint[];
  onChange: (place: NamedPoint) => void;
  /** A form rejects submission while this text is non-empty, or it would save the previous place. */
  onType?: (text: string) => void;
}

/** Three ways to a point: an address, the phone's location, or a pin on the map. */
export function PlaceSearch({
  purpose,
  near,
  suggestions = [],
  error,
  onChange,
  onType,
  ...field
}: PlaceSearchProps): ReactElement {
  const t = usePlaceStrings();
  const hasMap = useHasMap();
  const input = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [pinning, setPinning] = useState<{ from: NamedPoint | null } | null>(null);
  const search = useAddressSearch(text);
  const myLocation = useMyLocation(onChange, () => input.current?.focus());
  const typed = text.trim();
  const asksForPin = purpose === 'venue' && hasMap;

  function startPinning(from: NamedPoint | null): void {
    Keyboard.dismiss();
    setPinning({ from });
  }

  function pick({ approximate, area, ...place }: Place): void {
    if (!approximate || !asksForPin) return onChange(place);
    // A full address tells the athletes more than the town that was found in it.
    startPinning({ ...place, name: typed.length > place.name.length ? typed : place.name });
  }

  function choosePinned(place: NamedPoint): void {
    const typedVenue = purpose === 'venue' && search.nothingFound ? typed : undefined;
    onChange({ ...place, name: pinning?.from?.name ?? typedVenue ?? place.name });
  }

  return (
    <View className="gap-3">
      <SearchField
        ref={input}
        role="searchbox"
        placeholder={t(`placeholder.${purpose}`)}
        value={text}
        onChangeText={(entered) => {
          setText(entered);
          onType?.(entered);
        }}
        busy={search.busy}
        error={search.failure ?? error}
        {...field}
      />
      {myLocation.problem ? <Notice hue="yellow" text={myLocation.problem} /> : null}
      {search.nothingFound && (
        <Notice hue="yellow" icon="map-outline" text={t(hasMap ? 'notFound' : 'notFoundNoMap')} />
      )}
      <PlaceList
        title={t(typed ? 'results' : 'recent')}
        places={
          typed ? search.places : suggestions.map((venue) => ({ ...venue, approximate: false }))
        }
        approximateNote={t(asksForPin ? 'thenPin' : 'townCentre')}
        onPick={pick}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('useLocation')}
          icon="navigate-outline"
          variant="tinted"
          size="small"
          className="grow"
          busy={myLocation.busy}
          onPress={myLocation.locate}
        />
        {hasMap && (
          <Button
            label={t('dropPin')}
            icon="location-outline"
            variant="secondary"
            size="small"
            className="grow"
            onPress={() => startPinning(null)}
          />
        )}
      </View>
      {pinning && (
        <PinSheet
          purpose={purpose}
          from={pinning.from}
          near={near}
          onChoose={choosePinned}
          onClose={() => setPinning(null)}
        />
      )}
    </View>
  );
}
