import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, type LayoutChangeEvent, View } from 'react-native';

import { findMissingFixtureKind } from '@/domain/chat/answerFromRecords';
import type { HomeRecords } from '@/domain/chat/types';
import type { Chat } from '@/hooks/chat/useChat';
import type { ChatMessage } from '@/types/records';

import { AnswerBubble, OpenQuestionBubbles, QuestionBubble } from './MessageBubbles';

/** Inverted, so that the newest message stays in view while the panel changes height. */
export function MessageList({ chat, records }: { chat: Chat; records: HomeRecords | undefined }): ReactElement {
  const { messages, openQuestion } = chat;
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const heightsRef = useRef({ list: 0, newestMessage: 0 });
  const hasOpenQuestion = openQuestion !== null;

  useEffect(() => {
    if (hasOpenQuestion) listRef.current?.scrollToOffset({ offset: 0 });
  }, [hasOpenQuestion]);

  /** An answer that is taller than the list is shown from its first line. */
  function showNewestMessage(part: 'list' | 'newestMessage', { nativeEvent }: LayoutChangeEvent): void {
    heightsRef.current[part] = nativeEvent.layout.height;
    const { list, newestMessage } = heightsRef.current;
    const offset = hasOpenQuestion ? 0 : Math.max(0, newestMessage - list);
    listRef.current?.scrollToOffset({ offset, animated: false });
  }

  function renderMessage(message: ChatMessage, index: number): ReactElement {
    if (message.role === 'user') return <QuestionBubble text={message.text} />;
    const question = messages[index + 1];
    return (
      <AnswerBubble
        message={message}
        room={records?.rooms.find(({ id }) => id === message.roomRef)}
        missingFixtureKind={records && question && findMissingFixtureKind(question.text, records)}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      extraData={records}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <View className="px-page pt-2.5" onLayout={(event) => index === 0 && showNewestMessage('newestMessage', event)}>
          {renderMessage(item, index)}
        </View>
      )}
      ListHeaderComponent={
        openQuestion && (
          <View className="px-page">
            <OpenQuestionBubbles question={openQuestion} onRetry={() => chat.ask(openQuestion.text)} />
          </View>
        )
      }
      onLayout={(event) => showNewestMessage('list', event)}
      onEndReached={chat.loadEarlier}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
