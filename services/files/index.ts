export { createFileService } from './createFileService';
export { FileTooLargeError } from './fileService';
export type { FileService, FileTransfer, NewFile, SyncedFileService } from './fileService';
