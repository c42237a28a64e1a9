import { buildFields } from '@/test/support/recordFactories';
import { createTestDatabase } from '@/test/support/testDatabase';

import { addIdea, removeIdea, updateIdea } from './renovationIdeas';

async function createIdea() {
  const database = await createTestDatabase();
  const idea = await addIdea(database, buildFields('renovationIdea', { kind: 'kitchen', status: 'idea' }));
  const listEventTitles = async () => (await database.repositories.event.list()).map(({ title }) => title).sort();
  return { database, idea, listEventTitles };
}

test('each status adds a timeline event', async () => {
  const { database, idea, listEventTitles } = await createIdea();
  await updateIdea(database, idea.id, { status: 'done' });
  expect(await listEventTitles()).toEqual(['New kitchen added to your list', 'New kitchen done']);
});

test('going back to an earlier status withdraws the later event', async () => {
  const { database, idea, listEventTitles } = await createIdea();
  await updateIdea(database, idea.id, { status: 'done' });
  await updateIdea(database, idea.id, { status: 'idea' });
  expect(await listEventTitles()).toEqual(['New kitchen added to your list']);
});

test('removing an idea removes its events', async () => {
  const { database, idea, listEventTitles } = await createIdea();
  await removeIdea(database, idea.id);
  expect(await listEventTitles()).toEqual([]);
});

test('restoring an idea restores its events', async () => {
  const { database, idea, listEventTitles } = await createIdea();
  const restoreIdea = await removeIdea(database, idea.id);
  await restoreIdea();
  expect(await listEventTitles()).toEqual(['New kitchen added to your list']);
});
