export { getRecordsKey, LOCAL_QUERY_OPTIONS } from './recordQueries';
export { HomeDatabaseContext, useHomeDatabase } from './useHomeDatabase';
export { usePendingRecordIds } from './usePendingRecordIds';
export { useRecord } from './useRecord';
export { useRecordCount } from './useRecordCount';
export { useRecordInvalidation } from './useRecordInvalidation';
export { useRecords } from './useRecords';
