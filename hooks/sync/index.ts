export { useSyncStatus } from './useSyncStatus';
