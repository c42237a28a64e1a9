import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Footnote } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { colors } from '@/config/theme';
import { useSyncRefresh, useSyncStatus } from '@/hooks/sync';

import { RejectedRecordCard } from './RejectedRecordCard';
import { getSyncState, SYNC_STATE_APPEARANCE, type SyncState } from './syncState';

const MAX_VISIBLE_REJECTIONS = 20;

function SyncSummary({ state }: { state: SyncState }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = SYNC_STATE_APPEARANCE[state];
  return (
    <View role="status" aria-live="polite" className="items-center gap-1.5 px-2 py-4">
      <View
        className="mb-2 h-20 w-20 items-center justify-center rounded-full"
        style={{ backgroundColor: colors[TONES[tone].background] }}
      >
        <Icon name={icon} size={36} color={TONES[tone].foreground} />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {t(`sync.states.${state}.title`)}
      </Text>
      <Text color="muted" className="text-center">
        {t(`sync.states.${state}.message`)}
      </Text>
    </View>
  );
}

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const { isRefreshing, refresh } = useSyncRefresh();
  const { lastSyncedAt, pendingCount, rejectedRecords } = status;
  const hiddenCount = rejectedRecords.length - MAX_VISIBLE_REJECTIONS;

  function formatSyncTime(instant: string): string {
    return isToday(instant) ? t('sync.today', { time: format(instant, 'HH:mm') }) : format(instant, 'd MMM, HH:mm');
  }

  return (
    <Screen
      title={t('sync.title')}
      footer={
        lastSyncedAt && (
          <Button icon="sync-outline" label={t('sync.syncNow')} isLoading={isRefreshing} onPress={refresh} />
        )
      }
    >
      <SyncSummary state={getSyncState(status)} />
      {rejectedRecords.length > 0 && (
        <Section title={t('sync.rejected.title')} color="danger">
          {rejectedRecords.slice(0, MAX_VISIBLE_REJECTIONS).map((rejected) => (
            <RejectedRecordCard key={rejected.record.id} rejected={rejected} />
          ))}
          {hiddenCount > 0 && (
            <Footnote icon="ellipsis-horizontal" message={t('sync.rejected.more', { count: hiddenCount })} />
          )}
        </Section>
      )}
      {lastSyncedAt && (
        <>
          <RowGroup>
            <ListRow title={t('sync.lastSynced')} value={formatSyncTime(lastSyncedAt)} />
            <ListRow
              title={t('sync.waiting')}
              value={t('sync.waitingCount', { count: pendingCount - rejectedRecords.length })}
            />
          </RowGroup>
          <Footnote icon="phone-portrait-outline" message={t('sync.footnote')} />
        </>
      )}
    </Screen>
  );
}
