import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import type { RecordByType, RecordType } from '@/types/records';

import { useRecord } from './records';

/** The record that the route's `[id]` segment names. */
export function useRouteRecord<Type extends RecordType>(type: Type): UseQueryResult<RecordByType[Type] | null> {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useRecord(type, id);
}
