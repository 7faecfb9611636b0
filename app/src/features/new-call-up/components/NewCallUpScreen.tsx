import type { ReactElement } from 'react';
import { useMe, useNow } from '@/shared/api';
import { QueryView } from '@/shared/components/feedback';
import { FormScreen } from '@/shared/components/layout';
import { useLanguage } from '@/shared/i18n';
import type { ScreenProps } from '@/shared/navigation';
import { blankDraft, repeatOf } from '../draft';
import { useEarlierCallUp } from '../hooks/useEarlierCallUps';
import { useNewCallUpStrings } from '../strings';
import { CallUpForm } from './CallUpForm';

function Blank(): ReactElement {
  const t = useNewCallUpStrings();
  const [played] = useMe().sports;
  const now = useNow();
  return <CallUpForm subtitle={t('subtitle')} draft={blankDraft(played?.sport ?? null, now)} />;
}

function Repeat({ id }: { id: string }): ReactElement {
  const t = useNewCallUpStrings();
  const language = useLanguage();
  const now = useNow();
  const earlier = useEarlierCallUp(id);
  if (earlier.data) {
    return <CallUpForm subtitle={t('repeating')} draft={repeatOf(earlier.data, now, language)} />;
  }
  return (
    <FormScreen title={t('title')} subtitle={t('repeating')} dirty={false}>
      <QueryView query={earlier}>{() => null}</QueryView>
    </FormScreen>
  );
}

export function NewCallUpScreen({ route }: ScreenProps<'NewCallUp'>): ReactElement {
  const id = route.params?.repeatOf;
  return id ? <Repeat key={id} id={id} /> : <Blank />;
}
