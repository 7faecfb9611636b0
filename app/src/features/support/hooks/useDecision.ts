import { supportNoteSchema } from '@reforco/contract';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import { useApiMutation, useSchemaForm } from '@/shared/api';
import { showToast } from '@/shared/components/feedback';

export interface DecisionSteps {
  decide: (note: string | null) => Promise<unknown>;
  /** The toast once it is done. */
  doneText: string;
  onClose: () => void;
}

interface Decision {
  control: Control<z.input<typeof supportNoteSchema>, unknown, z.output<typeof supportNoteSchema>>;
  busy: boolean;
  submit: () => void;
}

export function useDecision({ decide, doneText, onClose }: DecisionSteps): Decision {
  const form = useSchemaForm(supportNoteSchema, { note: '' });
  const { mutate, isPending } = useApiMutation(decide, {
    form,
    onSuccess: () => {
      showToast('success', doneText);
      onClose();
    },
  });
  return {
    control: form.control,
    busy: isPending,
    submit: () => void form.handleSubmit(({ note }) => mutate(note))(),
  };
}
