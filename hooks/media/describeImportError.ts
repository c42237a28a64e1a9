import { FileRejectedError, MAX_FILE_MEGABYTES, MAX_IMAGE_MEGAPIXELS } from '@/domain/media/fileChecks';
import { t } from '@/i18n';
import { getErrorMessage } from '@/services/errorMessages';

export function describeImportError(error: unknown, fileName: string | null): string {
  if (!(error instanceof FileRejectedError)) return getErrorMessage(error);
  return t(`media.rejections.${error.reason}`, {
    subject: fileName ? t('media.quotedName', { name: fileName }) : t('media.thisFile'),
    maxMegabytes: MAX_FILE_MEGABYTES,
    maxMegapixels: MAX_IMAGE_MEGAPIXELS,
  });
}
