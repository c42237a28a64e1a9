import type { FileSharer } from '@/adapters/fileSharer';
import type { ImageConverter } from '@/adapters/imageConverter';
import { getPayloadPhotoUrls, type FixPayload } from '@/domain/fix/payload';
import { renderFixRequestHtml } from '@/domain/fix/pdf';
import { t } from '@/i18n';
import type { FileService } from '@/services/files';

const MAX_PHOTO_PIXEL_COUNT = 600_000;

interface Dependencies {
  files: Pick<FileService, 'getLocalUri'>;
  imageConverter: Pick<ImageConverter, 'convertToDataUri'>;
  fileSharer: Pick<FileSharer, 'shareHtmlAsPdf'>;
}

/** Each photo is encoded again, which also removes any metadata. */
export async function sharePayloadAsPdf(
  { files, imageConverter, fileSharer }: Dependencies,
  payload: FixPayload,
): Promise<void> {
  const photoSources = new Map<string, string>();
  for (const photoUrl of getPayloadPhotoUrls(payload)) {
    const localUri = await files.getLocalUri(photoUrl);
    photoSources.set(photoUrl, await imageConverter.convertToDataUri(localUri, MAX_PHOTO_PIXEL_COUNT));
  }
  await fileSharer.shareHtmlAsPdf(renderFixRequestHtml(payload, photoSources), t('fix.pdf.fileName'));
}
