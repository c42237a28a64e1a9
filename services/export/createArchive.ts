import type { OutgoingStream, TemporaryFiles } from '@/adapters/temporaryFiles';
import type { HomeDatabase } from '@/db/homeDatabase';
import { getIndexColumns, RECORD_TYPES } from '@/db/recordRegistry';
import { createPathAllocator, getFileLocation, type FileLocation } from '@/domain/export/filePaths';
import type { RecordSnapshot } from '@/domain/export/snapshot';
import { formatAppliancesCsv, formatDocumentsCsv } from '@/domain/export/spreadsheets';
import { StorageFullError, toStorageError } from '@/domain/storageErrors';
import { t } from '@/i18n';
import type { User } from '@/services/auth';
import type { FileService } from '@/services/files';
import { readCachedCompanies } from '@/services/inbox/companyCache';
import type { SyncService } from '@/services/sync';
import type { RecordChange } from '@/types/records';

import { createZipWriter, type ZipWriter } from './zipWriter';

const FORMAT_VERSION = 1;

export interface ArchiveDependencies {
  user: User | null;
  database: HomeDatabase;
  files: Pick<FileService, 'readBytes'>;
  sync: Pick<SyncService, 'syncNow'>;
  temporaryFiles: Pick<TemporaryFiles, 'createOutgoingStream'>;
}

export interface ArchiveProgress {
  processedFileCount: number;
  totalFileCount: number;
}

interface ArchiveOptions {
  /** The home's date, for the archive's name. */
  today: string;
  signal: AbortSignal;
  onProgress(progress: ArchiveProgress): void;
}

export interface Archive {
  fileName: string;
  recordCount: number;
  fileCount: number;
  /** The files that are not on the device and could not be downloaded. */
  missingFileNames: string[];
  /** False when the sync before the export failed, so that other devices' latest changes may be absent. */
  isUpToDate: boolean;
  share(): Promise<void>;
}

function readSnapshot(database: HomeDatabase): Promise<RecordSnapshot> {
  return database.transaction(async ({ repositories }) => {
    const entries = [];
    for (const type of RECORD_TYPES) entries.push([type, await repositories[type].list()]);
    return Object.fromEntries(entries);
  });
}

/** Uses the registry that also decides what is uploaded, so a new file field is exported without a change here. */
function listFileLocations(records: RecordSnapshot): Map<string, FileLocation> {
  const changes = RECORD_TYPES.flatMap((type) => records[type].map((record) => ({ type, record }) as RecordChange));
  const locationsByFileUrl = new Map<string, FileLocation>();
  for (const change of changes) {
    for (const fileUrl of getIndexColumns(change).fileUrls) {
      if (!locationsByFileUrl.has(fileUrl)) locationsByFileUrl.set(fileUrl, getFileLocation(change, records));
    }
  }
  return locationsByFileUrl;
}

/** Returns null for a file that cannot be read or downloaded, which the caller reports to the resident. */
async function readFile(files: ArchiveDependencies['files'], fileUrl: string): Promise<Uint8Array | null> {
  try {
    return await files.readBytes(fileUrl);
  } catch (error) {
    if (error instanceof StorageFullError) throw error;
    return null;
  }
}

/** Holds one file in memory at a time. */
async function addFiles(
  zip: ZipWriter,
  records: RecordSnapshot,
  { database, files }: ArchiveDependencies,
  { signal, onProgress }: ArchiveOptions,
): Promise<{ pathsByFileUrl: Map<string, string>; missingFileNames: string[] }> {
  const locationsByFileUrl = listFileLocations(records);
  const allocatePath = createPathAllocator();
  const pathsByFileUrl = new Map<string, string>();
  const missingFileNames: string[] = [];
  for (const [fileUrl, location] of locationsByFileUrl) {
    if (signal.aborted) break;
    const processedFileCount = pathsByFileUrl.size + missingFileNames.length;
    onProgress({ processedFileCount, totalFileCount: locationsByFileUrl.size });
    const bytes = await readFile(files, fileUrl);
    if (bytes) {
      const path = allocatePath(location, (await database.fileIndex.get(fileUrl))?.mimeType ?? '');
      await zip.addFile(path, bytes);
      pathsByFileUrl.set(fileUrl, path);
    } else {
      missingFileNames.push([...location.directories, location.baseName].join(' / '));
    }
  }
  return { pathsByFileUrl, missingFileNames };
}

async function writeArchive(
  stream: OutgoingStream,
  dependencies: ArchiveDependencies,
  options: ArchiveOptions,
): Promise<Pick<Archive, 'recordCount' | 'fileCount' | 'missingFileNames'>> {
  const { user, database } = dependencies;
  const records = await readSnapshot(database);
  const zip = createZipWriter(stream.writeChunk, options.signal);
  const { pathsByFileUrl, missingFileNames } = await addFiles(zip, records, dependencies, options);

  const companyIds = new Set(
    [...records.senderPermission, ...records.inboxMessage, ...records.fixRequest].map(({ companyId }) => companyId),
  );
  const content = {
    formatVersion: FORMAT_VERSION,
    exportedAt: new Date().toISOString(),
    user,
    records,
    companies: (await readCachedCompanies(database))?.filter(({ id }) => companyIds.has(id)) ?? [],
    files: Object.fromEntries(pathsByFileUrl),
  };
  await zip.addText('records.json', JSON.stringify(content, null, 2));
  await zip.addText('documents.csv', formatDocumentsCsv(records, pathsByFileUrl));
  await zip.addText('appliances.csv', formatAppliancesCsv(records));
  if (missingFileNames.length > 0) {
    await zip.addText('Missing files.txt', [t('settings.archive.missingFiles'), '', ...missingFileNames].join('\r\n'));
  }
  zip.finish();
  stream.close();
  return { recordCount: Object.values(records).flat().length, fileCount: pathsByFileUrl.size, missingFileNames };
}

/** Writes every record and file to a zip file on the device. A failure or `signal` leaves no partial file. */
export async function createArchive(dependencies: ArchiveDependencies, options: ArchiveOptions): Promise<Archive> {
  const [syncResult] = await Promise.allSettled([dependencies.sync.syncNow()]);
  if (options.signal.aborted) throw new Error('The archive was cancelled during sync.');
  const fileName = t('settings.archive.fileName', { date: options.today });
  const stream = dependencies.temporaryFiles.createOutgoingStream(fileName, 'application/zip');
  try {
    const summary = await writeArchive(stream, dependencies, options);
    return { ...summary, fileName, isUpToDate: syncResult.status === 'fulfilled', share: stream.share };
  } catch (error) {
    stream.discard();
    throw toStorageError(error);
  }
}
