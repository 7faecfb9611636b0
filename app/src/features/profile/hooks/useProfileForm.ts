import { type Profile, profileSchema } from '@reforco/contract';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { rememberMe, useApiMutation, useMe, useSchemaForm } from '@/shared/api';
import { saveProfile } from '../api/profile-api';
import { type PhotoDraft, usePhotoDraft } from './usePhotoDraft';

interface ProfileDraft extends z.input<typeof profileSchema> {
  /** Search text with no result selected yet. Never sent; it makes `homeLat` invalid. */
  homeSearch: string;
}

const draftSchema: z.ZodType<Profile, ProfileDraft> = z.preprocess(
  (draft: ProfileDraft) => (draft.homeSearch.trim() ? { ...draft, homeLat: undefined } : draft),
  profileSchema,
);

export type ProfileControl = Control<ProfileDraft, unknown, Profile>;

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
  const form = useSchemaForm(draftSchema, {
    displayName: displayName ?? '',
    homeLat: homeLat ?? undefined,
    homeLng: homeLng ?? undefined,
    homeSearch: '',
    radiusKm,
    sports,
  });

  // The photo is saved first, because saving a new user's profile unmounts the form.
  async function savePhotoAndProfile(profile: Profile): Promise<void> {
    await photo.save();
    rememberMe(await saveProfile(profile));
  }

  const { mutate, isPending } = useApiMutation(savePhotoAndProfile, {
    form,
    onSuccess: () => onSaved?.(),
  });
  return {
    control: form.control,
    photo,
    dirty: form.formState.isDirty || photo.changed,
    busy: isPending,
    submit: (onInvalid) => void form.handleSubmit((profile) => mutate(profile), onInvalid)(),
  };
}
