import type { HomeDatabase, HomeStores } from '@/db/homeDatabase';
import { createDerivedId } from '@/domain/ids';
import { IDEA_STATUSES, type IdeaValues } from '@/domain/renovation/ideaForm';
import { t } from '@/i18n';
import type { RecordFields, RenovationIdea } from '@/types/records';

function getEventId({ homeId }: HomeStores, idea: RenovationIdea, status: IdeaValues['status']): string {
  return createDerivedId(homeId, `renovation:${idea.id}:${status}`);
}

/** Each status has one timeline event. Going back to an earlier status withdraws the later events. */
async function recordStatus(stores: HomeStores, idea: RenovationIdea, at: Date): Promise<void> {
  const { event } = stores.repositories;
  const laterStatuses = IDEA_STATUSES.slice(IDEA_STATUSES.indexOf(idea.status) + 1);
  await event.removeMany(laterStatuses.map((status) => getEventId(stores, idea, status)));
  const id = getEventId(stores, idea, idea.status);
  if (await event.get(id)) return;
  const title = t(`renovate.events.${idea.status}`, { title: t(`renovate.kinds.${idea.kind}.title`) });
  await event.upsert(id, { type: 'renovation', title, roomId: idea.roomId, refId: idea.id, at: at.toISOString() });
}

export function addIdea(
  database: HomeDatabase,
  fields: RecordFields<'renovationIdea'>,
  at = new Date(),
): Promise<RenovationIdea> {
  return database.transaction(async (transaction) => {
    const idea = await transaction.repositories.renovationIdea.create(fields);
    await recordStatus(transaction, idea, at);
    return idea;
  });
}

export function updateIdea(
  database: HomeDatabase,
  ideaId: string,
  changes: Partial<IdeaValues>,
  at = new Date(),
): Promise<void> {
  return database.transaction(async (transaction) => {
    const idea = await transaction.repositories.renovationIdea.update(ideaId, changes);
    if (changes.status) await recordStatus(transaction, idea, at);
  });
}

/** Removes the idea with its timeline events, and returns the function that restores them. */
export async function removeIdea(database: HomeDatabase, ideaId: string): Promise<() => Promise<void>> {
  const eventIds = await database.transaction(async ({ repositories }) => {
    const ids = (await repositories.event.list({ where: { refId: ideaId } })).map(({ id }) => id);
    await repositories.event.removeMany(ids);
    await repositories.renovationIdea.remove(ideaId);
    return ids;
  });
  return () =>
    database.transaction(async ({ repositories }) => {
      await repositories.renovationIdea.restore(ideaId);
      for (const id of eventIds) await repositories.event.restore(id);
    });
}
