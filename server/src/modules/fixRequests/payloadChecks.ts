import type { Queryable } from '../../db/database.js';
import { HttpError } from '../../http/errors.js';
import type { User } from '../auth/schemas.js';
import { findFile } from '../files/repository.js';
import { getFileId } from '../sync/fileReferences.js';
import { type FixPayload, type FixRequest, getPayloadPhotoUrls } from '../sync/records/fixRequest.js';
import type { RecordByType } from '../sync/records/index.js';
import { listRecords } from '../sync/repository.js';

/** The types that sharp can decode, which removing their metadata requires. */
const SHAREABLE_TYPES = new Set(['image/jpeg', 'image/png', 'image/webp', 'image/gif']);

export function createMismatchError(message: string): HttpError {
  return new HttpError(400, 'payload_mismatch', message);
}

function checkRooms(payload: FixPayload, draft: FixRequest, roomPhotos: RecordByType['roomPhoto'][]): void {
  for (const room of payload.rooms) {
    if (!draft.sharedRoomIds.includes(room.id)) throw createMismatchError(`rooms: ${room.id} is not in sharedRoomIds`);
    const ownUrls = roomPhotos.filter((photo) => photo.roomId === room.id).map((photo) => photo.fileUrl);
    const foreignUrl = room.photoUrls.find((photoUrl) => !ownUrls.includes(photoUrl));
    if (foreignUrl) throw createMismatchError(`rooms: ${foreignUrl} is not a photo of room ${room.id}`);
  }
}

function checkContactDetails({ address, email }: FixPayload, draft: FixRequest, resident: User): void {
  if (address !== undefined && !draft.isAddressShared) throw createMismatchError('address: isAddressShared is false');
  if (email !== undefined && !draft.isEmailShared) throw createMismatchError('email: isEmailShared is false');
  if (email !== undefined && email !== resident.email) throw createMismatchError("email: not the account's address");
}

/** Throws a 400 HttpError if `payload` holds anything that `draft` does not share. */
export async function checkPayload(
  database: Queryable,
  payload: FixPayload,
  draft: FixRequest,
  resident: User,
): Promise<void> {
  checkContactDetails(payload, draft, resident);
  checkRooms(payload, draft, await listRecords(database, resident.homeId, 'roomPhoto'));
  const unattachedUrl = payload.photoUrls.find((photoUrl) => !draft.photoUrls.includes(photoUrl));
  if (unattachedUrl) throw createMismatchError(`photoUrls: ${unattachedUrl} is not attached to the request`);

  for (const photoUrl of new Set(getPayloadPhotoUrls(payload))) {
    const file = await findFile(database, resident.homeId, getFileId(photoUrl));
    if (!file || !SHAREABLE_TYPES.has(file.mimeType))
      throw new HttpError(400, 'invalid_photo', `${photoUrl} is not a stored JPEG, PNG, WebP or GIF`);
  }
}
