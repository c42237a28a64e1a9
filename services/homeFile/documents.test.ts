import { randomUUID } from 'node:crypto';

import { buildFields } from '@/test/support/recordFactories';
import { createTestDatabase } from '@/test/support/testDatabase';

import { addDocument, deleteDocument, restoreDocument, updateDocument } from './documents';

const NOW = new Date('2027-01-06T10:00:00.000Z');

async function createDatabaseWithDocument(title = 'Sofa receipt') {
  const database = await createTestDatabase();
  const document = await addDocument(database, buildFields('document', { title }), NOW);
  return { database, documents: database.repositories.document, event: database.repositories.event, id: document.id };
}

it('creates a timeline event that refers to the new document', async () => {
  const { event, id } = await createDatabaseWithDocument();
  expect(await event.list()).toMatchObject([
    { type: 'document', title: 'Sofa receipt', refId: id, at: NOW.toISOString() },
  ]);
});

it("gives the event the document's new title and room, at its original time", async () => {
  const { database, event, id } = await createDatabaseWithDocument();
  const roomId = randomUUID();
  await updateDocument(database, id, { title: 'Armchair', roomId });
  expect(await event.list()).toMatchObject([{ title: 'Armchair', roomId, at: NOW.toISOString() }]);
});

it('deletes the event with the document', async () => {
  const { database, documents, event, id } = await createDatabaseWithDocument();
  await deleteDocument(database, id);
  expect([await documents.count(), await event.count()]).toEqual([0, 0]);
});

it('restores the event with the document', async () => {
  const { database, documents, event, id } = await createDatabaseWithDocument();
  await deleteDocument(database, id);
  await restoreDocument(database, id);
  expect([await documents.count(), await event.count()]).toEqual([1, 1]);
});

it('finds "Étagère" by searching for "etagere"', async () => {
  const { documents } = await createDatabaseWithDocument('Étagère');
  expect(await documents.list({ search: 'etagere' })).toMatchObject([{ title: 'Étagère' }]);
});
