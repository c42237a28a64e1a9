export { createFileService } from './createFileService';
export { FileTooLargeError, MAX_FILE_SIZE_BYTES } from './fileService';
export type { FileService, FileTransfer, NewFile, SyncedFileService } from './fileService';
