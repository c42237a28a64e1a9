import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';
import type { Tone } from './tones';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({ icon, tone, title, message, action, secondaryAction }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-4 px-3 py-6">
      <Illustration icon={icon} tone={tone} />
      <View className="max-w-[340px] gap-1">
        <Text variant="subheading" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {(action ?? secondaryAction) && (
        <View className="max-w-full flex-row flex-wrap justify-center gap-2">
          {action && <Button isCompact {...action} />}
          {secondaryAction && <Button isCompact variant="secondary" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

export function ErrorState({ message, onRetry }: { message?: string; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={message ?? t('common.loadFailedAdvice')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
