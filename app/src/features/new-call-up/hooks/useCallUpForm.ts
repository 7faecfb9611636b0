import { type Control, useFormState } from 'react-hook-form';
import { useApiMutation, useNow, useSchemaForm } from '@/shared/api';
import { haptics } from '@/shared/components/ui';
import { useAppNavigation } from '@/shared/navigation';
import { setMode } from '@/state/mode';
import { type CallUpToPublish, publishCallUp } from '../api/new-call-up-api';
import { type Draft, draftSchema } from '../draft';

export interface DraftProps {
  control: Control<Draft, unknown, CallUpToPublish>;
}

interface CallUpForm extends DraftProps {
  dirty: boolean;
  busy: boolean;
  publish: () => void;
}

export function useCallUpForm(draft: Draft): CallUpForm {
  const navigation = useAppNavigation();
  const form = useSchemaForm(draftSchema(useNow()), draft);
  const { mutate, isPending } = useApiMutation(publishCallUp, {
    form,
    refresh: ['organizedCallUps', 'recentVenues'],
    onSuccess({ id }) {
      haptics.success();
      setMode('organizer');
      navigation.replace('CallUp', { id });
    },
  });
  return {
    control: form.control,
    dirty: useFormState({ control: form.control }).isDirty,
    busy: isPending,
    publish: () => void form.handleSubmit((callUp) => mutate(callUp))(),
  };
}
