import type { FileSharer } from '@/adapters/fileSharer';
import type { ImageConverter } from '@/adapters/imageConverter';
import type { HomeDatabase } from '@/db/homeDatabase';
import { renderInventoryHtml, selectPhotos } from '@/domain/export/inventory';
import { t } from '@/i18n';
import type { FileService } from '@/services/files';
import type { Home } from '@/types/records';

/** The print renderer holds every photo in memory as a data URI. */
const MAX_PHOTO_COUNT = 60;
const MAX_PHOTO_PIXEL_COUNT = 400_000;

interface Dependencies {
  database: HomeDatabase;
  files: Pick<FileService, 'getLocalUri'>;
  imageConverter: Pick<ImageConverter, 'convertToDataUri'>;
  fileSharer: Pick<FileSharer, 'shareHtmlAsPdf'>;
}

export async function shareInventory(
  { database, files, imageConverter, fileSharer }: Dependencies,
  home: Home,
  today: string,
): Promise<void> {
  const records = await database.transaction(async ({ repositories }) => ({
    room: await repositories.room.list(),
    roomPhoto: await repositories.roomPhoto.list(),
    appliance: await repositories.appliance.list(),
    document: await repositories.document.list({ where: { kind: 'receipt' } }),
  }));

  const photoSources = new Map<string, string>();
  for (const { fileUrl } of selectPhotos(records, MAX_PHOTO_COUNT)) {
    // The PDF states how many photos of each room it lacks.
    const [result] = await Promise.allSettled([
      files.getLocalUri(fileUrl).then((uri) => imageConverter.convertToDataUri(uri, MAX_PHOTO_PIXEL_COUNT)),
    ]);
    if (result.status === 'fulfilled') photoSources.set(fileUrl, result.value);
  }

  const html = renderInventoryHtml({ home, records, photoSources, today });
  await fileSharer.shareHtmlAsPdf(html, t('settings.inventory.fileName', { date: today }));
}
