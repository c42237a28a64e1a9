import { getPayloadPhotoUrls } from './records/fixRequest.js';
import type { RecordByType, RecordType } from './records/index.js';

/** The fields that keep a file alive and that make push answer `file_missing`. */
const FILE_URL_GETTERS: { [Type in RecordType]?: (record: RecordByType[Type]) => (string | null)[] } = {
  room: (room) => [room.meshFile],
  roomPhoto: (photo) => [photo.fileUrl],
  fixture: (fixture) => [fixture.photoUrl],
  document: (document) => [document.fileUrl],
  fixRequest: ({ photoUrls, sentPayload }) => [...photoUrls, ...(sentPayload ? getPayloadPhotoUrls(sentPayload) : [])],
};

export function getFileId(fileUrl: string): string {
  return fileUrl.slice('/files/'.length);
}

export function getFileIds<Type extends RecordType>(type: Type, record: RecordByType[Type]): string[] {
  if (record.deletedAt !== null) return [];
  const fileUrls = FILE_URL_GETTERS[type]?.(record) ?? [];
  return fileUrls.filter((fileUrl) => fileUrl !== null).map(getFileId);
}
