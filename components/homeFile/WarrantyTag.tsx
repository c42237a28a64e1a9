import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui/Tag';
import { useWarrantyStatus } from '@/hooks/homeFile/useWarrantyStatus';

const DAYS_PER_WEEK = 7;

export function WarrantyTag({ warrantyEnd }: { warrantyEnd: string }): ReactElement {
  const { t } = useTranslation();
  const status = useWarrantyStatus(warrantyEnd);
  if (status.kind === 'covered') return <Tag label={t('homeFile.warranty.covered')} />;
  if (status.kind !== 'endingSoon') return <Tag tone="muted" label={t('homeFile.warranty.expired')} />;

  const { remainingDayCount } = status;
  if (remainingDayCount === 0) return <Tag tone="warning" label={t('homeFile.warranty.endsToday')} />;
  const weekCount = Math.floor(remainingDayCount / DAYS_PER_WEEK);
  const label =
    weekCount < 2
      ? t('homeFile.warranty.daysLeft', { count: remainingDayCount })
      : t('homeFile.warranty.weeksLeft', { count: weekCount });
  return <Tag tone="warning" label={label} />;
}
