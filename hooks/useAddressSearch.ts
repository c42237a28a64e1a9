import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Address } from '@/services/geocode';

import { useDebouncedValue } from './useDebouncedValue';
import { useHomeSession } from './useHomeSession';

const DEBOUNCE_MS = 250;
const MIN_QUERY_LENGTH = 3;
const MAX_QUERY_LENGTH = 200;

export function useAddressSearch(text: string, countryCode: string): UseQueryResult<Address[]> {
  const { services } = useHomeSession();
  const query = useDebouncedValue(text.trim(), DEBOUNCE_MS);
  const isSearchable = query.length >= MIN_QUERY_LENGTH && query.length <= MAX_QUERY_LENGTH;
  return useQuery({
    queryKey: ['addresses', query, countryCode],
    queryFn: ({ signal }) => services.geocode.searchAddresses(query, countryCode, signal),
    enabled: isSearchable,
    placeholderData: isSearchable ? keepPreviousData : undefined,
  });
}
