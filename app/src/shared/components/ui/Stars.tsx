import { limits } from '@reforco/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCommonStrings } from '../strings';
import { Icon } from './Icon';
import { Selectable } from './Selectable';

const scale = Array.from({ length: limits.stars.max }, (_, place) => place + 1);

function Star({ lit, size }: { lit: boolean; size: number }): ReactElement {
  return <Icon name={lit ? 'star' : 'star-outline'} tone={lit ? 'yellow' : 'grey'} size={size} />;
}

export function Stars({ value }: { value: number }): ReactElement {
  const t = useCommonStrings();
  return (
    <View
      accessible
      role="img"
      aria-label={t('stars', { count: value })}
      className="flex-row gap-0.5"
    >
      {scale.map((stars) => (
        <Star key={stars} lit={stars <= Math.round(value)} size={14} />
      ))}
    </View>
  );
}

interface StarInputProps {
  /** For screen readers. Wrap the stars in a Field to show one. */
  label: string;
  value: number | null | undefined;
  onChange: (stars: number) => void;
}

export function StarInput({ label, value, onChange }: StarInputProps): ReactElement {
  const t = useCommonStrings();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row justify-center gap-1">
      {scale.map((stars) => (
        <Selectable
          key={stars}
          role="radio"
          aria-label={t('stars', { count: stars })}
          selected={stars === value}
          onPress={() => onChange(stars)}
          className="size-12 items-center justify-center"
        >
          <Star lit={stars <= (value ?? 0)} size={36} />
        </Selectable>
      ))}
    </View>
  );
}
