import { limits } from '@reforco/contract';
import { type ReactElement, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { FormScreen } from '@/shared/components/layout';
import { FormTextField } from '@/shared/components/ui';
import type { Draft } from '../draft';
import { useCallUpForm } from '../hooks/useCallUpForm';
import { useNewCallUpStrings } from '../strings';
import { FormScroll } from './FieldAnchor';
import { PriceSummary, PublishBar } from './Price';
import { SportFields } from './SportFields';
import { StartFields } from './StartFields';
import { TermsFields } from './TermsFields';
import { VenueFields } from './VenueFields';

export function CallUpForm({ subtitle, draft }: { subtitle: string; draft: Draft }): ReactElement {
  const t = useNewCallUpStrings();
  const scroll = useRef<ScrollView>(null);
  const { control, dirty, busy, publish } = useCallUpForm(draft);
  return (
    <FormScreen
      title={t('title')}
      subtitle={subtitle}
      dirty={dirty}
      busy={busy}
      scrollRef={scroll}
      footer={<PublishBar control={control} busy={busy} onPublish={publish} />}
    >
      <FormScroll scroll={scroll}>
        <SportFields control={control} />
        <VenueFields control={control} />
        <StartFields control={control} />
        <TermsFields control={control} />
        <FormTextField
          control={control}
          name="notes"
          label={t('notes.label')}
          placeholder={t('notes.example')}
          maxCharacters={limits.notes.max}
          multiline
        />
        <PriceSummary control={control} />
      </FormScroll>
    </FormScreen>
  );
}
