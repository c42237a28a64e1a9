import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/components/ui/useFontScale';
import type { Company } from '@/domain/inbox/companies';
import { formatReceivedAt } from '@/domain/inbox/receivedAt';
import type { InboxMessage } from '@/types/records';

import { CompanyAvatar } from './CompanyAvatar';

export function MessageRow({ message, company }: { message: InboxMessage; company: Company }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useFontScale();
  const lineCount = isLargeText ? 2 : 1;
  const receivedAt = formatReceivedAt(new Date(message.receivedAt), new Date());
  const label = [!message.read && t('inbox.unread'), company.name, message.subject, receivedAt]
    .filter(Boolean)
    .join(', ');
  const receivedAtText = (
    <Text variant="caption" color="muted">
      {receivedAt}
    </Text>
  );

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => router.push(`/messages/${message.id}`)}
      className="flex-row gap-3 p-3.5 active:bg-inset"
    >
      <CompanyAvatar company={company} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant={message.read ? 'body' : 'row'} numberOfLines={lineCount} className="flex-1">
            {company.name}
          </Text>
          {!isLargeText && receivedAtText}
          {!message.read && <View className="h-[9px] w-[9px] rounded-full bg-primary" />}
        </View>
        <Text numberOfLines={lineCount}>{message.subject}</Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {message.body.split('\n', 1)[0]}
        </Text>
        {isLargeText && receivedAtText}
      </View>
    </Pressable>
  );
}
