import { refusals } from '@reforco/contract';
import { useState } from 'react';
import { useAdapters } from '@/shared/adapters';
import { rememberMe, useMe } from '@/shared/api';
import { showToast } from '@/shared/components/feedback';
import { useLanguage } from '@/shared/i18n';
import { pickPhoto } from '../api/pick-photo';
import { removePhoto, savePhoto } from '../api/profile-api';

export interface PhotoDraft {
  /** The saved photo, unless it is about to be replaced or removed. */
  photoUrl: string | null;
  localUri: string | undefined;
  changed: boolean;
  pick: () => void;
  remove: () => void;
  save: () => Promise<void>;
}

/** A change of photo, which waits with the rest of the form to be saved or discarded. */
export function usePhotoDraft(): PhotoDraft {
  const { photoUrl } = useMe();
  const { fileToUpload } = useAdapters();
  const language = useLanguage();
  const [change, setChange] = useState<{ uri?: string } | null>(null);

  return {
    photoUrl: change ? null : photoUrl,
    localUri: change?.uri,
    changed: change !== null,
    pick: () =>
      void pickPhoto().then(
        (uri) => uri && setChange({ uri }),
        () => showToast('error', refusals.not_an_image[language]),
      ),
    remove: () => setChange(photoUrl ? {} : null),
    async save() {
      if (!change) return;
      const file = change.uri && (await fileToUpload(change.uri, 'image/jpeg'));
      rememberMe(await (file ? savePhoto(file) : removePhoto()));
      setChange(null);
    },
  };
}
