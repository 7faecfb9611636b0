import sharp from 'sharp';
import type { User } from './client';

/** Gives the user a profile photo, and gives its address. */
export async function givePortrait(user: User): Promise<string> {
  const square = sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } });
  const form = new FormData();
  form.set('photo', new Blob([await square.png().toBuffer()]), 'portrait.png');
  return (await user.put('/me/photo', form)).photoUrl;
}
