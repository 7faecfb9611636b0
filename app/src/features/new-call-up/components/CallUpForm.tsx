import { limits } from '@reforco/contract';
import type { ReactElement } from 'react';
import { FormScreen } from '@/shared/components/layout';
import { FormTextField } from '@/shared/components/ui';
import type { Draft } from '../draft';
import { useCallUpForm } from '../hooks/useCallUpForm';
import { useNewCallUpStrings } from '../strings';
import { PriceSummary, PublishBar } from './Price';
import { SportFields } from './SportFields';
import { StartFields } from './StartFields';
import { TermsFields } from './TermsFields';
import { VenueFields } from './VenueFields';

export function CallUpForm({ subtitle, draft }: { subtitle: string; draft: Draft }): ReactElement {
  const t = useNewCallUpStrings();
  const { control, dirty, busy, publish } = useCallUpForm(draft);
  return (
    <FormScreen
      title={t('title')}
      subtitle={subtitle}
      dirty={dirty}
      busy={busy}
      footer={<PublishBar control={control} busy={busy} onPublish={publish} />}
    >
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
    </FormScreen>
  );
}
