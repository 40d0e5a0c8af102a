import { randomUUID } from 'node:crypto';
import { optionalNote } from '@jabita/core/api/fields';
import * as z from 'zod/mini';
import { ApiError, found, invalidField, ownedBy } from '../http/api-error';
import type { Upload } from '../http/uploads';
import { validate } from '../http/validate';
import { preparePhoto } from '../media/pictures';
import type { Parts } from '../parts';
import type { ProfileRow } from '../store/accounts';
import { lockOrder } from '../store/locks';
import type { EventRow } from '../store/orders';
import { recordEvent } from './record-event';

const noteFields = z.object({ note: optionalNote });

export async function addNote(
  { store }: Parts,
  staffId: string,
  orderId: string,
  upload: Upload,
): Promise<EventRow> {
  const { note } = validate(noteFields, upload.fields);
  if (!note && !upload.file) throw invalidField('note', { code: 'required' });
  const photo = upload.file && { id: randomUUID(), orderId, jpeg: await preparePhoto(upload.file) };

  return store.transaction(async (tx) => {
    const order = await lockOrder(tx, orderId);
    if (!order.profileId) throw new ApiError('order_anonymized');
    if (photo) await tx.photos.insert(photo);
    return recordEvent(tx, order, {
      kind: 'note',
      by: 'staff',
      actorId: staffId,
      note,
      photoId: photo?.id,
    });
  });
}

/** A photo shows a family at their door, so only its sender and staff can open it. */
export async function readPhoto(
  { store }: Parts,
  viewer: ProfileRow,
  photoId: string,
): Promise<Buffer> {
  const photo = found(await store.photos.get(photoId));
  if (viewer.role !== 'staff') ownedBy(viewer.id, await store.orders.get(photo.orderId));
  return photo.jpeg;
}
