import { useIsFocused } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { listSuggestions } from '@/domain/chat/suggestions';
import { useChat } from '@/hooks/chat/useChat';
import { useHomeRecords } from '@/hooks/chat/useHomeRecords';
import { useIsCompactWindow } from '@/hooks/chat/useIsCompactWindow';
import { useHomeClock } from '@/hooks/plan/useHomeClock';
import { useIsOnline } from '@/hooks/useIsOnline';
import { setPanelPosition, usePanelStore } from '@/stores/panelStore';

import { Composer } from './Composer';
import { ConsentSheet } from './ConsentSheet';
import { MessageList } from './MessageList';
import { NextUpCard } from './NextUpCard';

export function ChatScreen(): ReactElement {
  const { t } = useTranslation();
  const chat = useChat({ isFocused: useIsFocused() });
  const records = useHomeRecords();
  const clock = useHomeClock();
  const isOnline = useIsOnline();
  const position = usePanelStore((state) => state.position);
  const isCompact = useIsCompactWindow();
  const [draft, setDraft] = useState('');
  const suggestions = useMemo(() => (records ? listSuggestions(records, clock.now) : []), [records, clock]);

  const hasConversation = chat.messages.length > 0 || chat.openQuestion !== null;
  const isConversationVisible = hasConversation && position !== 'lowered';
  const lastQuestion = isConversationVisible ? chat.messages.find(({ role }) => role === 'user') : undefined;
  // The last question is suggested again once a fixture has changed, as after "Add the water main".
  const isAnswerStale = lastQuestion && records?.fixtures.some(({ updatedAt }) => updatedAt > lastQuestion.createdAt);
  const answeredQuestion = isAnswerStale ? undefined : lastQuestion?.text;

  const isNextUpVisible = !isCompact || position !== 'lowered';
  const areChipsVisible = !(isCompact && position === 'half' && chat.messages[0]?.roomRef);

  function sendDraft(question: string): void {
    setDraft('');
    chat.ask(question);
  }

  function returnQuestionToDraft(): void {
    setDraft(chat.openQuestion?.text ?? '');
    chat.discardQuestion();
  }

  return (
    <View className="flex-1">
      {(!isConversationVisible || position === 'raised') && (
        <View className="-mt-1.5 min-h-target flex-row items-center justify-between px-page">
          <Text role="heading" variant="heading" className="shrink">
            {t('chat.title')}
          </Text>
          {isConversationVisible && (
            <IconButton
              variant="plain"
              icon="trash-outline"
              label={t('chat.clearHistory')}
              isDisabled={chat.isThinking}
              onPress={chat.clear}
            />
          )}
          {hasConversation && !isConversationVisible && (
            <IconButton
              variant="plain"
              icon="chatbubbles-outline"
              label={t('chat.showHistory')}
              onPress={() => setPanelPosition('half')}
            />
          )}
        </View>
      )}
      {isConversationVisible ? (
        <MessageList chat={chat} records={records} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-page">
          {isNextUpVisible &&
            (records ? <NextUpCard reminders={records.reminders} clock={clock} /> : <Skeleton rowCount={1} />)}
        </ScrollView>
      )}
      <View className="gap-2 px-page pb-3 pt-2">
        {areChipsVisible && (
          <ChipRow key={lastQuestion?.id}>
            {suggestions
              .filter((question) => question !== answeredQuestion)
              .map((question) => (
                <Chip key={question} label={question} isDisabled={chat.isThinking} onPress={() => chat.ask(question)} />
              ))}
          </ChipRow>
        )}
        <Composer
          text={draft}
          isOnline={isOnline}
          isBusy={chat.isThinking}
          onChangeText={setDraft}
          onSend={sendDraft}
        />
      </View>
      <ConsentSheet isOpen={chat.needsConsent} onDecide={chat.decideConsent} onClose={returnQuestionToDraft} />
    </View>
  );
}
