import { roundToDecimals } from '@/domain/numbers';
import type { FixRequest, Room, RoomPhoto } from '@/types/records';

export type FixPayload = NonNullable<FixRequest['sentPayload']>;
export type FixCategory = FixPayload['category'];
export type ServiceType = FixPayload['serviceType'];

/** `roomId` is absent on purpose: the room with the problem is shared only when it is ticked. */
type SharingChoices = Pick<
  FixRequest,
  'category' | 'serviceType' | 'description' | 'photoUrls' | 'sharedRoomIds' | 'isAddressShared' | 'isEmailShared'
>;

export interface PayloadSources {
  rooms: readonly Pick<Room, 'id' | 'name' | 'widthM' | 'lengthM'>[];
  roomPhotos: readonly Pick<RoomPhoto, 'roomId' | 'fileUrl'>[];
  address: string;
  email: string;
}

/**
 * Builds what a company receives, for the preview, the PDF, the demo and the server alike.
 * Every field is named here, so a field that is added to a record is never shared by accident.
 * Returns null while the request lacks a category or a service type.
 */
export function buildFixPayload(choices: SharingChoices, sources: PayloadSources): FixPayload | null {
  if (choices.category === null || choices.serviceType === null) return null;

  return {
    category: choices.category,
    serviceType: choices.serviceType,
    description: choices.description.trim(),
    photoUrls: [...choices.photoUrls],
    rooms: sources.rooms
      .filter((room) => choices.sharedRoomIds.includes(room.id))
      .map((room) => ({
        id: room.id,
        name: room.name,
        widthM: roundToDecimals(room.widthM, 2),
        lengthM: roundToDecimals(room.lengthM, 2),
        photoUrls: sources.roomPhotos.filter((photo) => photo.roomId === room.id).map((photo) => photo.fileUrl),
      })),
    ...(choices.isAddressShared && sources.address !== '' ? { address: sources.address } : {}),
    ...(choices.isEmailShared && sources.email !== '' ? { email: sources.email } : {}),
  };
}

export function getPayloadPhotoUrls(payload: FixPayload): string[] {
  return [...payload.photoUrls, ...payload.rooms.flatMap((room) => room.photoUrls)];
}
