import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { getEventRoute } from '@/domain/events/timeline';
import type { HomeEvent } from '@/types/records';

import { EVENT_APPEARANCE } from './eventAppearance';

export function EventRow({ event, roomName }: { event: HomeEvent; roomName: string }): ReactElement {
  const { t } = useTranslation();
  const route = getEventRoute(event);
  return (
    <ListRow
      {...EVENT_APPEARANCE[event.type]}
      title={event.title}
      subtitle={`${t(`timeline.types.${event.type}`)} · ${roomName}`}
      trailing={
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
          {format(new Date(event.at), 'd MMM')}
        </Text>
      }
      onPress={route === null ? undefined : () => router.push(route)}
    />
  );
}
