import type { HomeDatabase, HomeStores } from '@/db/homeDatabase';
import { shortenText } from '@/domain/shortenText';
import { createDerivedId } from '@/domain/ids';
import { MAX_TITLE_LENGTH } from '@/domain/textSchemas';
import { t } from '@/i18n';
import { removeAppliances } from '@/services/homeFile/appliances';
import { removeDocuments } from '@/services/homeFile/documents';
import type { Room } from '@/types/records';

export type RoomContentsChoice = 'move' | 'delete';

function getIds(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

/** A room photo needs a room, so under "Whole home" it becomes a document. */
async function convertPhotosToDocuments({ homeId, repositories }: HomeStores, room: Room): Promise<void> {
  const home = await repositories.home.get(homeId);
  const title = shortenText(t('rooms.delete.photoTitle', { name: room.name }), MAX_TITLE_LENGTH);
  for (const { id, fileUrl, updatedAt } of await repositories.roomPhoto.list({ roomId: room.id })) {
    // The id comes from the photo, so two devices that both delete the room create one document.
    await repositories.document.upsert(createDerivedId(homeId, `document:roomPhoto:${id}`), {
      roomId: null,
      applianceId: null,
      title,
      kind: 'other',
      fileUrl,
      fileName: `${title}.jpg`,
      mimeType: 'image/jpeg',
      amount: null,
      currency: home?.currency ?? 'GBP',
      date: null,
      createdAt: updatedAt,
    });
  }
}

/**
 * Records that remain keep their `roomId`: a record of a deleted room belongs to "Whole home", and rewriting it
 * could replace an edit that another device has not synced yet.
 */
export function deleteRoom(database: HomeDatabase, roomId: string, contentsChoice: RoomContentsChoice): Promise<void> {
  return database.transaction(async (stores) => {
    const { repositories } = stores;
    const room = await repositories.room.get(roomId);
    if (!room) return;

    if (contentsChoice === 'move') {
      await convertPhotosToDocuments(stores, room);
    } else {
      await removeDocuments(stores, getIds(await repositories.document.list({ roomId })));
      await removeAppliances(stores, getIds(await repositories.appliance.list({ roomId })));
    }
    const ideaIds = getIds(await repositories.renovationIdea.list({ roomId }));
    await repositories.event.removeMany(getIds(await repositories.event.list({ where: { refId: ideaIds } })));
    for (const repository of [repositories.roomPhoto, repositories.furnitureItem, repositories.renovationIdea]) {
      await repository.removeMany(getIds(await repository.list({ roomId })));
    }
    await repositories.room.remove(roomId);
  });
}
