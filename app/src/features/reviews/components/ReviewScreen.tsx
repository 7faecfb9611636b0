import { limits, sportNames } from '@reforco/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { QueryView, Skeleton } from '@/shared/components/feedback';
import { Sheet } from '@/shared/components/layout';
import { Button, FormTextField, PersonRow, StarInput, Text } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import type { ScreenProps } from '@/shared/navigation';
import { useTimeFormat } from '@/shared/time';
import { useReviewedMatch } from '../hooks/useReviewedMatch';
import { type ReviewForm, useReviewForm } from '../hooks/useReviewForm';
import { useReviewStrings } from '../strings';

const grades = ['bad', 'poor', 'fair', 'good', 'great'] as const;

function Rating({ control }: Pick<ReviewForm, 'control'>): ReactElement {
  const t = useReviewStrings();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'stars' });
  return (
    <View className="items-center gap-1">
      <StarInput label={t('rating')} value={value} onChange={onChange} />
      <Text role={error && 'alert'} variant="label" tone={error ? 'coral' : 'grey'}>
        {error?.message ?? t(`grade.${grades[value - 1] ?? 'none'}`)}
      </Text>
    </View>
  );
}

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>): ReactElement {
  const { callUpId, targetId } = route.params;
  const t = useReviewStrings();
  const language = useLanguage();
  const time = useTimeFormat();
  const match = useReviewedMatch(callUpId, targetId);
  const { control, dirty, busy, submit } = useReviewForm(callUpId, targetId, navigation.goBack);
  const { callUp, role } = match.data ?? {};
  return (
    <Sheet
      title={t('title')}
      subtitle={
        callUp &&
        `${sportNames[callUp.sport][language]} · ${time.dayAndClock(callUp.startsAt, callUp.timeZone)}`
      }
      icon="star"
      hue="yellow"
      dirty={dirty}
      busy={busy}
      onClose={navigation.goBack}
      footer={
        <Button label={t('send')} size="large" busy={busy} needsConnection onPress={submit} />
      }
    >
      <QueryView query={match} skeleton={<Skeleton className="h-[68px] rounded-2xl" />}>
        {(loaded) => (
          <View className="rounded-2xl bg-white/5 p-3">
            <PersonRow person={loaded.target} as={loaded.role} />
          </View>
        )}
      </QueryView>
      <Rating control={control} />
      <FormTextField
        control={control}
        name="comment"
        label={t('comment')}
        placeholder={role && t(`prompt.${role}`)}
        hint={t('hint')}
        maxCharacters={limits.reviewComment.max}
        multiline
      />
    </Sheet>
  );
}
