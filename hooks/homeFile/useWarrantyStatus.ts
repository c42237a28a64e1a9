import { format } from 'date-fns/format';

import { getWarrantyStatus, type WarrantyStatus } from '@/domain/homeFile/warranty';

export function useWarrantyStatus(warrantyEnd: string | null): WarrantyStatus {
  return getWarrantyStatus(warrantyEnd, format(new Date(), 'yyyy-MM-dd'));
}
