import type { HomeDatabase, HomeStores } from '@/db/homeDatabase';
import type { DocumentFields } from '@/domain/homeFile/documentForm';
import { createDerivedId } from '@/domain/ids';
import type { HomeDocument } from '@/types/records';

function getEventId({ homeId }: HomeStores, documentId: string): string {
  return createDerivedId(homeId, `event:document:${documentId}`);
}

/** The Timeline event follows its document's title and room. */
async function writeEvent(stores: HomeStores, document: HomeDocument): Promise<void> {
  const { id, title, roomId, createdAt, updatedAt } = document;
  await stores.repositories.event.upsert(getEventId(stores, id), {
    type: 'document',
    title,
    roomId,
    at: createdAt ?? updatedAt,
    refId: id,
  });
}

export function addDocument(database: HomeDatabase, fields: DocumentFields, now = new Date()): Promise<HomeDocument> {
  return database.transaction(async (transaction) => {
    const document = await transaction.repositories.document.create({ ...fields, createdAt: now.toISOString() });
    await writeEvent(transaction, document);
    return document;
  });
}

export function updateDocument(
  database: HomeDatabase,
  id: string,
  changedFields: Partial<DocumentFields>,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const document = await transaction.repositories.document.update(id, changedFields);
    if ('title' in changedFields || 'roomId' in changedFields) await writeEvent(transaction, document);
  });
}

/** Removes the documents and their events as part of the caller's transaction. */
export async function removeDocuments(transaction: HomeStores, ids: string[]): Promise<void> {
  await transaction.repositories.document.removeMany(ids);
  await transaction.repositories.event.removeMany(ids.map((id) => getEventId(transaction, id)));
}

export function deleteDocument(database: HomeDatabase, id: string): Promise<void> {
  return database.transaction((transaction) => removeDocuments(transaction, [id]));
}

export function restoreDocument(database: HomeDatabase, id: string): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.repositories.document.restore(id);
    const document = await transaction.repositories.document.get(id);
    if (document) await writeEvent(transaction, document);
  });
}
