import {
  anyPosition,
  levelNames,
  levels,
  positionName,
  type Sport,
  sportNames,
  type SportProfile,
  usualPositions,
} from '@reforco/contract';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Chip,
  ChipRow,
  Field,
  Icon,
  SegmentedSwitch,
  SportIcon,
  Text,
} from '@/shared/components/ui';
import { Selectable } from '@/shared/components/ui/Selectable';
import { useLanguage } from '@/shared/i18n';
import { useProfileStrings } from '../strings';

interface SportDetailsProps {
  profile: SportProfile;
  onChange: (profile: SportProfile) => void;
}

function SportDetails({ profile, onChange }: SportDetailsProps): ReactElement {
  const t = useProfileStrings();
  const language = useLanguage();
  const { sport, positions, level } = profile;
  const offered = [...new Set([...usualPositions[sport], ...positions])];

  function toggle(position: string): void {
    const others = positions.filter((other) => other !== position);
    onChange({
      ...profile,
      positions: positions.includes(position) ? others : [...others, position],
    });
  }

  return (
    <View className="gap-3 px-3 pb-3">
      {offered.length > 0 && (
        <Field label={t('sports.positions')}>
          <ChipRow wrap>
            <Chip
              label={positionName(anyPosition, language)}
              selected={positions.length === 0}
              onPress={() => onChange({ ...profile, positions: [] })}
            />
            {offered.map((position) => (
              <Chip
                key={position}
                label={positionName(position, language)}
                selected={positions.includes(position)}
                onPress={() => toggle(position)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      <Field label={t('sports.level')}>
        <SegmentedSwitch
          label={t('sports.level')}
          options={levels.map((value) => ({ value, label: levelNames[value][language] }))}
          value={level}
          className="border border-raised"
          onChange={(chosen) => onChange({ ...profile, level: chosen })}
        />
      </Field>
    </View>
  );
}

interface SportChoiceProps {
  sport: Sport;
  /** Undefined for a sport that is not played. */
  profile: SportProfile | undefined;
  onChange: (profile: SportProfile | undefined) => void;
}

/** Ticking a sport opens its positions and level right beneath it. */
export function SportChoice({ sport, profile, onChange }: SportChoiceProps): ReactElement {
  const name = sportNames[sport][useLanguage()];
  return (
    <View
      role="group"
      aria-label={name}
      className={clsx('rounded-2xl border bg-card', profile ? 'border-lime' : 'border-raised')}
    >
      <Selectable
        role="checkbox"
        aria-label={name}
        selected={profile !== undefined}
        className="min-h-14 flex-row items-center gap-3 px-3 py-2"
        onPress={() =>
          onChange(profile ? undefined : { sport, positions: [], level: 'intermediate' })
        }
      >
        <SportIcon sport={sport} />
        <Text variant="cardTitle" className="flex-1">
          {name}
        </Text>
        <Icon
          name={profile ? 'checkmark-circle' : 'add-circle-outline'}
          size={24}
          tone={profile ? 'lime' : 'grey'}
        />
      </Selectable>
      {profile && <SportDetails profile={profile} onChange={onChange} />}
    </View>
  );
}
