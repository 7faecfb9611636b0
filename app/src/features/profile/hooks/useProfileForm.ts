import { type Profile, profileSchema } from '@reforco/contract';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import { rememberMe, useApiMutation, useMe, useSchemaForm } from '@/shared/api';
import { saveProfile } from '../api/profile-api';
import { type PhotoDraft, usePhotoDraft } from './usePhotoDraft';

export type ProfileControl = Control<z.input<typeof profileSchema>, unknown, Profile>;

interface ProfileFormState {
  control: ProfileControl;
  photo: PhotoDraft;
  dirty: boolean;
  busy: boolean;
  submit: (onInvalid?: () => void) => void;
}

export function useProfileForm(onSaved?: () => void): ProfileFormState {
  const { displayName, homeLat, homeLng, radiusKm, sports } = useMe();
  const photo = usePhotoDraft();
  const form = useSchemaForm(profileSchema, {
    displayName: displayName ?? '',
    homeLat: homeLat ?? undefined,
    homeLng: homeLng ?? undefined,
    radiusKm,
    sports,
  });

  // The photo goes first: saving a new user's profile closes the form.
  async function save(profile: Profile): Promise<void> {
    await photo.save();
    rememberMe(await saveProfile(profile));
  }

  const { mutate, isPending } = useApiMutation(save, { form, onSuccess: () => onSaved?.() });
  return {
    control: form.control,
    photo,
    dirty: form.formState.isDirty || photo.changed,
    busy: isPending,
    submit: (onInvalid) => void form.handleSubmit((profile) => mutate(profile), onInvalid)(),
  };
}
