import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from './Card';
import { ROW_CLASS_NAME } from './ListRow';

export function Skeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className={ROW_CLASS_NAME}>
            <View className="h-10 w-10 rounded-icon bg-inset" />
            <View className="flex-1 gap-2">
              <View className="h-3 w-3/5 rounded-full bg-inset" />
              <View className="h-2.5 w-2/5 rounded-full bg-inset" />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}
