import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import sharp from 'sharp';

import type { AppContext } from '../../context.js';
import type { Database, Queryable } from '../../db/database.js';
import { FileDownload } from '../../http/defineRoute.js';
import { HttpError } from '../../http/errors.js';
import { runIfSenderAllowed, storeMessage } from '../companies/delivery.js';
import { openFileDownload } from '../files/service.js';
import { getFileId } from '../sync/fileReferences.js';
import { type FixPayload, getPayloadPhotoUrls } from '../sync/records/fixRequest.js';
import { writeServerRecord } from '../sync/repository.js';
import { findGrant, type Grant } from './grants.js';
import type { ReceivedRequest } from './schemas.js';

const MAX_PHOTO_SIDE_PIXELS = 2560;
const MAX_SUBJECT_TITLE_LENGTH = 80;

/** A request that was cancelled, closed or blocked, another company's, and an unknown one get the same answer. */
export async function getGrant(database: Queryable, companyId: string, id: string): Promise<Grant> {
  const grant = await findGrant(database, companyId, id);
  if (!grant) throw new HttpError(404, 'not_found', 'No such fix request');
  return grant;
}

/**
 * Names every field that a company sees. Room and file ids are left out because they would link a resident's
 * requests, and `status` because it would show whether a reply was delivered.
 */
export function toReceivedRequest({ id, request: { sentAt, scheduledAt, sentPayload } }: Grant): ReceivedRequest {
  const allPhotoUrls = getPayloadPhotoUrls(sentPayload);
  const toPhotoPath = (photoUrl: string): string =>
    `/company/fix-requests/${id}/photos/${allPhotoUrls.indexOf(photoUrl)}`;
  return {
    id,
    sentAt,
    scheduledAt,
    category: sentPayload.category,
    serviceType: sentPayload.serviceType,
    description: sentPayload.description,
    photoUrls: sentPayload.photoUrls.map(toPhotoPath),
    rooms: sentPayload.rooms.map(({ name, widthM, lengthM, photoUrls }) => ({
      name,
      widthM,
      lengthM,
      photoUrls: photoUrls.map(toPhotoPath),
    })),
    address: sentPayload.address,
    email: sentPayload.email,
  };
}

/** Encodes the pixels again, so that no metadata, thumbnail or appended data of the stored file leaves the server. */
export async function openGrantedPhoto(context: AppContext, { request }: Grant, index: number): Promise<FileDownload> {
  const photoUrl = getPayloadPhotoUrls(request.sentPayload)[index];
  if (photoUrl === undefined) throw new HttpError(404, 'not_found', 'No such photo');
  const original = await openFileDownload(context, request.homeId, getFileId(photoUrl));
  const jpeg = await sharp(await buffer(original.content), { autoOrient: true })
    .resize(MAX_PHOTO_SIDE_PIXELS, MAX_PHOTO_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
  return new FileDownload(Readable.from(jpeg), 'image/jpeg', jpeg.length);
}

function getReplySubject({ description, category }: FixPayload): string {
  const characters = [...(description.trim().split('\n')[0]?.trim() || category)];
  const ellipsis = characters.length > MAX_SUBJECT_TITLE_LENGTH ? '…' : '';
  return `Re: ${characters.slice(0, MAX_SUBJECT_TITLE_LENGTH).join('')}${ellipsis}`;
}

/** Drops the reply unless the resident allows the company. The first delivered reply makes the request answered. */
export async function deliverReply(
  database: Database,
  companyId: string,
  grantId: string,
  reply: { body: string; scheduledAt: string | null },
): Promise<void> {
  const { homeId } = (await getGrant(database, companyId, grantId)).request;
  await runIfSenderAllowed(database, { homeId, companyId }, async (transaction) => {
    // The request may have been cancelled while this call waited for the lock.
    const request = (await findGrant(transaction, companyId, grantId))?.request;
    if (!request) return;
    const subject = getReplySubject(request.sentPayload);
    await storeMessage(transaction, { ...reply, homeId, companyId, subject, fixRequestId: request.id }, request.roomId);
    if (request.status === 'sent')
      await writeServerRecord(transaction, 'fixRequest', { ...request, status: 'answered' });
  });
}
