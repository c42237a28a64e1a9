import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Footnote, Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { colors } from '@/config/theme';
import type { NamedFixtureKind } from '@/domain/chat/types';
import { type OpenQuestion, showRoomInScene } from '@/hooks/chat/useChat';
import type { ChatMessage, Room } from '@/types/records';

export function QuestionBubble({ text }: { text: string }): ReactElement {
  return (
    <View className="max-w-[85%] self-end rounded-card rounded-br-md bg-primary px-3.5 py-2.5">
      <Text selectable color="on-dark">
        {text}
      </Text>
    </View>
  );
}

function AssistantBubble({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="w-[88%] min-w-[280px]">
      <View className="max-w-full items-start gap-2 self-start rounded-card rounded-bl-md border border-border bg-card px-3.5 py-3">
        {children}
      </View>
    </View>
  );
}

interface AnswerLinkProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

function AnswerLink({ icon, label, accessibilityLabel, onPress }: AnswerLinkProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      className="-my-1.5 min-h-target max-w-full justify-center active:opacity-60"
    >
      <View className="flex-row items-center gap-1.5 rounded-full border border-primary-outline bg-primary-tint px-3.5 py-1.5">
        <Icon name={icon} size={16} color="primary" />
        <Text variant="control" color="primary" numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface AnswerBubbleProps {
  message: ChatMessage;
  room?: Room;
  missingFixtureKind?: NamedFixtureKind;
}

export function AnswerBubble({ message, room, missingFixtureKind }: AnswerBubbleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <AssistantBubble>
        <Text selectable className="max-w-full">
          {message.text}
        </Text>
        {room && (
          <AnswerLink
            icon="locate-outline"
            label={room.name}
            accessibilityLabel={t('chat.showRoom', { name: room.name })}
            onPress={() => showRoomInScene(room, message.fixtureRef)}
          />
        )}
        {missingFixtureKind && (
          <AnswerLink
            icon="add"
            label={t('chat.addFixture', { fixture: t(`chat.fixtures.${missingFixtureKind}`) })}
            onPress={() => router.push({ pathname: '/fixtures/new', params: { kind: missingFixtureKind } })}
          />
        )}
      </AssistantBubble>
      <Footnote icon="sparkles-outline" message={t('chat.aiNotice')} />
    </View>
  );
}

export function OpenQuestionBubbles({
  question,
  onRetry,
}: {
  question: OpenQuestion;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { text, failure } = question;
  return (
    <View className="gap-2.5 pt-2.5">
      <QuestionBubble text={text} />
      {failure ? (
        <Notice
          tone="danger"
          message={failure.message}
          action={failure.canRetry ? { label: t('common.retry'), onPress: onRetry } : undefined}
        />
      ) : (
        <AssistantBubble>
          <View role="status" aria-live="polite" className="flex-row items-center gap-2">
            <ActivityIndicator aria-hidden size="small" color={colors.primary} />
            <Text color="muted">{t('chat.thinking')}</Text>
          </View>
        </AssistantBubble>
      )}
    </View>
  );
}
