import { limits } from '@reforco/contract';
import sharp from 'sharp';
import { Refusal } from '../../platform/http/refusal';

// An upload is seen once, so there is nothing to gain from keeping it in memory.
sharp.cache(false);
// Strangers' files reach no decoder but these, and so never the one for SVG.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`),
});

async function redraw(upload: Buffer): Promise<Buffer> {
  const image = sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  // This reads only the header, so a small file that claims a huge picture costs nothing.
  const { width, height } = await image.metadata();
  if (width * height > limits.photoMegapixels * 1e6) throw new Refusal('too_many_pixels');
  const side = Math.min(limits.photoSide, width, height);
  return image.resize(side, side).webp().toBuffer();
}

/** A small upright square. sharp writes no metadata, so where the photo was taken is lost. */
export function toPortrait(upload: Buffer): Promise<Buffer> {
  return redraw(upload).catch((error: unknown) => {
    throw error instanceof Refusal ? error : new Refusal('not_an_image');
  });
}
