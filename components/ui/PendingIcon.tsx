import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePendingRecordIds } from '@/hooks/records';

import { Icon } from './Icon';

/** A small cloud while the record's latest change has not reached the server. */
export function PendingIcon({ recordId }: { recordId: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!usePendingRecordIds().has(recordId)) return null;
  return (
    <View accessible role="img" aria-label={t('common.pending')}>
      <Icon name="cloud-upload-outline" size={18} color="muted" />
    </View>
  );
}
