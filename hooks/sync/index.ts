export { useFileTransfer } from './useFileTransfer';
export { useFileUri } from './useFileUri';
export { useSyncRefresh } from './useSyncRefresh';
export { useSyncStatus } from './useSyncStatus';
