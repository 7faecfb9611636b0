import { openAsBlob } from 'node:fs';
import { inCheckout } from './processes';

/** The body of `PUT /me/photo`. By default, the app's icon. */
export async function photoForm(file?: Blob) {
  const form = new FormData();
  form.set('photo', file ?? (await openAsBlob(inCheckout('app/assets/icon.png'))), 'photo');
  return form;
}
