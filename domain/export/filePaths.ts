import { sanitizeFileName } from '@/domain/fileNames';
import { getRequestTitle } from '@/domain/fix/describe';
import { getFixtureName } from '@/domain/fixtures/fixtureForm';
import { t } from '@/i18n';
import type { RecordChange } from '@/types/records';

import { getRoomName, type RecordSnapshot } from './snapshot';

const EXTENSIONS_BY_MIME_TYPE: Record<string, string> = {
  'application/pdf': 'pdf',
  'image/gif': 'gif',
  'image/heic': 'heic',
  'image/heif': 'heif',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
};

/** Where a file belongs in the archive, in the resident's own text. */
export interface FileLocation {
  directories: string[];
  baseName: string;
}

export function getFileLocation({ type, record }: RecordChange, records: RecordSnapshot): FileLocation {
  switch (type) {
    case 'document':
      return {
        directories: [t('settings.archive.documents'), getRoomName(records, record.roomId)],
        baseName: record.date ? `${record.date} ${record.title}` : record.title,
      };
    case 'roomPhoto':
      return { directories: [t('settings.archive.roomPhotos')], baseName: getRoomName(records, record.roomId) };
    case 'fixture':
      return { directories: [t('settings.archive.fixtures')], baseName: getFixtureName(record.kind) };
    case 'fixRequest':
      return { directories: [t('settings.archive.fixRequests')], baseName: getRequestTitle(record) };
    default:
      return { directories: [t('settings.archive.otherFiles')], baseName: 'name' in record ? record.name : type };
  }
}

/**
 * Returns the function that gives each file a safe relative path. No two paths are equal when letter case is ignored,
 * as the file systems of macOS and Windows do.
 */
export function createPathAllocator(): (location: FileLocation, mimeType: string) => string {
  const usedPaths = new Set<string>();
  return ({ directories, baseName }, mimeType) => {
    const extension = `.${EXTENSIONS_BY_MIME_TYPE[mimeType] ?? 'bin'}`;
    const stem = [...directories, baseName + extension].map(sanitizeFileName).join('/').slice(0, -extension.length);
    let path = stem + extension;
    for (let copyNumber = 2; usedPaths.has(path.toLowerCase()); copyNumber++) {
      path = `${stem} (${copyNumber})${extension}`;
    }
    usedPaths.add(path.toLowerCase());
    return path;
  };
}
