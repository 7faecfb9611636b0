import { isInPortugal, outsidePortugal, type Point, problemText } from '@reforco/contract';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Sheet } from '@/shared/components/layout';
import { Button, IconLine, Notice } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { PinPicker } from '@/shared/map';
import type { NamedPoint, PlacePurpose } from './named-point';
import { usePlaceStrings } from './strings';
import { usePlaceName } from './usePlaceName';

const MAP_SHARE_OF_SCREEN = 0.48;

interface PinSheetProps {
  purpose: PlacePurpose;
  /** Where the pin stands at first. */
  from: Point | null;
  /** Where the map opens when there is no pin yet. */
  near?: Point | null;
  onChoose: (place: NamedPoint) => void;
  onClose: () => void;
}

export function PinSheet({
  purpose,
  from,
  near = null,
  onChoose,
  onClose,
}: PinSheetProps): ReactElement {
  const t = usePlaceStrings();
  const language = useLanguage();
  const { height } = useWindowDimensions();
  const [pin, setPin] = useState(from);
  const name = usePlaceName(pin);
  const abroad = pin !== null && !isInPortugal(pin);
  const whereabouts = name ? t('pin.near', { name }) : t('unnamed');

  function confirm(): void {
    onClose();
    if (pin) onChoose({ lat: pin.lat, lng: pin.lng, name: name ?? t('unnamed') });
  }

  const footer = (
    <>
      {abroad ? (
        <Notice hue="red" text={problemText(outsidePortugal, language)} />
      ) : (
        <IconLine icon="location-outline" text={pin ? whereabouts : t('pin.missing')} />
      )}
      <Button label={t('pin.confirm')} size="large" disabled={!pin || abroad} onPress={confirm} />
    </>
  );
  return (
    <Sheet title={t('dropPin')} subtitle={t(`pin.${purpose}`)} footer={footer} onClose={onClose}>
      <PinPicker
        start={from ?? near}
        pin={pin}
        onDrop={setPin}
        height={height * MAP_SHARE_OF_SCREEN}
      />
    </Sheet>
  );
}
