import type { HomeDatabase } from '@/db/homeDatabase';
import type { DraftFields } from '@/domain/fix/draft';

export type DraftChange = (draft: DraftFields) => Partial<DraftFields>;

/** Computes the change from the stored draft, so that quick successive edits all apply. Ignores a sent request. */
export function updateDraft(database: HomeDatabase, id: string, getChangedFields: DraftChange): Promise<void> {
  return database.transaction(async ({ repositories }) => {
    const request = await repositories.fixRequest.get(id);
    if (request?.status === 'draft') await repositories.fixRequest.update(id, getChangedFields(request));
  });
}
