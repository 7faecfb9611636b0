import { anyPosition, positionName, sportNames, sports, usualPositions } from '@reforco/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FieldAnchor, FormTextField, Select, sportLooks } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { positionIn } from '../draft';
import type { DraftProps } from '../hooks/useCallUpForm';
import { useNewCallUpStrings } from '../strings';

export function SportFields({ control }: DraftProps): ReactElement {
  const t = useNewCallUpStrings();
  const language = useLanguage();
  const {
    field: { ref, value: sport, onChange: setSport },
    fieldState,
  } = useController({ control, name: 'sport' });
  const { value: position, onChange: setPosition } = useController({
    control,
    name: 'position',
  }).field;
  const positions = new Set([anyPosition, ...(sport ? usualPositions[sport] : []), position]);

  return (
    <FieldAnchor ref={ref} className="gap-5">
      <Select
        label={t('sport')}
        options={sports.map((value) => ({
          value,
          label: sportNames[value][language],
          icon: sportLooks[value].icon,
        }))}
        value={sport}
        error={fieldState.error?.message}
        onChange={(chosen) => {
          if (chosen !== sport) setPosition(positionIn(chosen, position));
          setSport(chosen);
        }}
      />
      {sport === 'other' ? (
        <FormTextField
          control={control}
          name="position"
          label={t('otherSport.label')}
          placeholder={t('otherSport.example')}
        />
      ) : (
        <Select
          label={t('position')}
          icon="shirt-outline"
          options={[...positions].map((value) => ({ value, label: positionName(value, language) }))}
          value={position}
          onChange={setPosition}
        />
      )}
    </FieldAnchor>
  );
}
