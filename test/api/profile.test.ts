import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { limits } from '@reforco/contract';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { startWorld } from '../support/api-world';
import { photoForm } from '../support/photos';
import { lisbon } from '../support/places';

const world = await startWorld();

describe('the profile', async () => {
  const user = await world.signIn();
  const padel = { sport: 'padel', positions: [], level: 'casual' };
  const profile = {
    displayName: 'Inês Faria',
    homeLat: lisbon.lat,
    homeLng: lisbon.lng,
    sports: [padel],
  };

  test('is saved tidied, with a radius of 15 km unless one is given', async () => {
    await user.put('/me/profile', { ...profile, displayName: '  Ine\u0302s   Faria\u200B' });
    expect(await user.get('/me')).toMatchObject({ ...profile, radiusKm: 15 });
  });

  test.each([
    ['40 emoji', { displayName: '🇵🇹'.repeat(40) }],
    ['no sport', { sports: [] }],
    ['a home on Corvo', { homeLat: 39.67, homeLng: -31.11 }],
    ['the widest radius', { radiusKm: 50 }],
  ])('takes %s', async (_, changes) => {
    expect(await user.put('/me/profile', { ...profile, ...changes })).toMatchObject(changes);
  });

  test.each([
    ['displayName', 'I'],
    ['displayName', 'I'.repeat(41)],
    ['radiusKm', 0],
    ['radiusKm', 51],
    ['homeLat', 48.85],
    ['sports', [padel, padel]],
  ])('refuses %s %j at its field', async (field, value) => {
    const { fields } = await user.refused('PUT', '/me/profile', { ...profile, [field]: value });
    expect(Object.keys(fields)).toEqual([field]);
  });

  test('sets nothing that has to be earned', async () => {
    const saved = await user.put('/me/profile', {
      ...profile,
      admin: true,
      ratingAvg: 5,
      payoutReady: true,
    });
    expect(saved).toMatchObject({ admin: false, ratingAvg: 0, payoutReady: false });
  });
});

describe('the photo', async () => {
  const user = await world.signUp();
  const plain = (width, height, background = 'blue') =>
    sharp({ create: { width, height, background, channels: 3 } });
  const formOf = (bytes) => photoForm(new Blob([bytes], { type: 'image/jpeg' }));
  const upload = async (bytes) => (await user.put('/me/photo', await formOf(bytes))).photoUrl;
  const download = (photoUrl) => fetch(user.baseUrl + photoUrl);
  const jpeg = await plain(600, 600).jpeg().toBuffer();

  function claimingSide(side) {
    const forged = Buffer.from(jpeg);
    const frame = forged.indexOf(Buffer.of(0xff, 0xc0));
    for (const offset of [5, 7]) forged.writeUInt16BE(side, frame + offset);
    return forged;
  }

  test('of 12 megapixels comes back small, upright and with no metadata', async () => {
    // Orientation 6 turns the red left edge to the top.
    const taken = await plain(2000, 3000)
      .extend({ left: 2000, background: 'red' })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 44/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect(await sharp(taken).metadata()).toMatchObject({ width: 4000, orientation: 6 });

    const response = await download(await upload(taken));
    const served = sharp(await response.arrayBuffer());
    const { width, height, exif, xmp, icc } = await served.metadata();
    expect([width, height, exif, xmp, icc]).toEqual([512, 512, undefined, undefined, undefined]);
    const [red, , blue] = await served
      .extract({ left: 500, top: 10, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(red - blue).toBeGreaterThan(200);
    expect(response.headers.get('content-type')).toBe('image/webp');
    expect(response.headers.get('cache-control')).toMatch(/immutable/);
  });

  test('leaves its old address when it is replaced or removed', async () => {
    const first = await upload(await plain(40, 60).png().toBuffer());
    const second = await upload(await plain(60, 40).webp().toBuffer());
    expect([(await download(first)).status, (await download(second)).status]).toEqual([404, 200]);
    expect(await user.delete('/me/photo')).toMatchObject({ photoUrl: null });
    expect((await download(second)).status).toBe(404);
  });

  test.each([
    ['text', 'not a picture', /not a photo/],
    ['an empty file', '', /not a photo/],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', /not a photo/],
    ['half a JPEG', jpeg.subarray(0, jpeg.length / 2), /not a photo/],
    ['too many pixels', claimingSide(30_000), /over 64 megapixels/],
    ['a byte over 15 MB', Buffer.concat([jpeg], 15 * 1024 ** 2 + 1), /over 15 MB/],
  ])('stays as it was when %s is refused', async (_, bytes, message) => {
    const photoUrl = await upload(jpeg);
    expect((await user.refused('PUT', '/me/photo', await formOf(bytes))).message).toMatch(message);
    expect(await user.get('/me')).toMatchObject({ photoUrl });
  });

  test('over the size limit is refused when a chunk ends exactly at the limit', async () => {
    async function* generateChunks() {
      yield '--boundary\r\nContent-Disposition: form-data; name="photo"; filename="photo"\r\n\r\n';
      yield Buffer.concat([jpeg], limits.photoBytes);
      // Lets the server consume the previous chunk before the excess bytes arrive.
      await setImmediate();
      yield 'excess bytes\r\n--boundary--\r\n';
    }

    // Unlike a socket, `inject` preserves the chunk boundaries.
    const response = await world.stack.server.inject({
      method: 'PUT',
      url: '/me/photo',
      headers: {
        authorization: `Bearer ${user.token}`,
        'content-type': 'multipart/form-data; boundary=boundary',
      },
      payload: Readable.from(generateChunks(), { objectMode: false }),
    });

    expect(response.json()).toMatchObject({ code: 'photo_too_large' });
  });

  test.each([{ photo: 'x' }, new FormData()])('has to come as a file', async (body) => {
    expect(await user.refused('PUT', '/me/photo', body)).toMatchObject({ code: 'not_an_image' });
  });
});
