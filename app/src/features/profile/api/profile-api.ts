import { type Me, PHOTO_FIELD, type Profile } from '@reforco/contract';
import { api } from '@/shared/api';

export function saveProfile(body: Profile): Promise<Me> {
  return api('saveProfile', { body });
}

export function savePhoto(file: Blob): Promise<Me> {
  const form = new FormData();
  form.append(PHOTO_FIELD, file);
  return api('savePhoto', {}, { form });
}

export function removePhoto(): Promise<Me> {
  return api('removePhoto');
}
