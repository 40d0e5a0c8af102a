import { LIMITS } from '@jabita/core/limits';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { refusal, succeeded } from '../test/client';
import { blankPicture, HEIC, somePhoto } from '../test/photos';
import { openShopWithPeople } from '../test/shop';

async function withOrder() {
  const cast = await openShopWithPeople();
  return { ...cast, order: await cast.sender.placePaidOrder() };
}

test('a photo added after delivery opens for its sender and for staff, and for no one else', async () => {
  const { shop, sender, staff, order } = await withOrder();
  await staff.advance(order);
  await staff.addNote(order, { note: 'En la puerta', photo: await somePhoto() });

  const event = (await sender.get(`/orders/${order.id}/events`)).at(-1);
  const viewers = [sender, staff, await shop.sender(), shop.visitor];
  const answers = await Promise.all(viewers.map((viewer) => viewer.call('GET', event.photoUrl)));

  expect(event).toMatchObject({ status: 'delivered', note: 'En la puerta' });
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 404, 401]);
  expect(await sender.balance()).toBe(45);
});

test('a sideways photo with a location is stored upright, with no metadata', async () => {
  const { staff, order } = await withOrder();
  const photo = await blankPicture(40, 20)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '23/1 8/1 0/1' } })
    .jpeg()
    .toBuffer();

  const { photoUrl } = succeeded(await staff.addNote(order, { photo }));

  const { width, height, exif, orientation } = await sharp(
    (await staff.call('GET', photoUrl)).bytes,
  ).metadata();
  expect({ width, height, exif, orientation }).toEqual({ width: 20, height: 40 });
});

test('a note of 500 characters fits, however many lines it has', async () => {
  const { staff, order } = await withOrder();
  const note = `${'Línea\n'.repeat(83)}ok`;

  expect(succeeded(await staff.addNote(order, { note })).note).toBe(note);
});

test('a note or a photo that cannot be kept is refused, and adds nothing to the timeline', async () => {
  const { sender, staff, order } = await withOrder();
  const vast = await somePhoto();
  // A JPEG gives its height and width 5 bytes after this marker.
  vast.writeUInt32BE((7100 << 16) + 7100, vast.indexOf('ffc0', 0, 'hex') + 5);

  for (const [form, expected] of [
    [{ note: ' ' }, refusal(422, 'invalid_input')],
    [{ note: 'a\0b' }, refusal(422, 'invalid_input')],
    [
      { note: 'a'.repeat(501) },
      refusal(422, 'invalid_input', { fields: { note: { limit: 500 } } }),
    ],
    [{ note: 'Entregado', photo: HEIC }, refusal(415, 'unsupported_type')],
    [{ photo: (await somePhoto()).subarray(0, 200) }, refusal(415, 'unsupported_type')],
    [
      { photo: Buffer.alloc(LIMITS.photoBytes + 1) },
      refusal(413, 'too_large', { limit: 15, unit: 'MB' }),
    ],
    [{ photo: vast }, refusal(413, 'too_large', { limit: 50, unit: 'megapixels' })],
  ]) {
    expect(await staff.addNote(order, form)).toMatchObject(expected);
  }
  expect(await sender.timeline(order)).toEqual(['awaiting_payment', 'paid']);
});
