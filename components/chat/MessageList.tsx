import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';

import { findMissingFixtureKind } from '@/domain/chat/answerFromRecords';
import type { HomeRecords } from '@/domain/chat/types';
import type { Chat } from '@/hooks/chat/useChat';
import type { ChatMessage } from '@/types/records';

import { AnswerBubble, OpenQuestionBubbles, QuestionBubble } from './MessageBubbles';

/** Inverted, so that the newest message stays in view while the panel changes height. */
export function MessageList({ chat, records }: { chat: Chat; records: HomeRecords | undefined }): ReactElement {
  const { messages, openQuestion } = chat;
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const newestId = messages[0]?.id;
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0 }), [newestId, openQuestion?.text]);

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
      renderItem={({ item, index }) => <View className="px-page pt-2.5">{renderMessage(item, index)}</View>}
      ListHeaderComponent={
        openQuestion && (
          <View className="px-page">
            <OpenQuestionBubbles question={openQuestion} onRetry={() => chat.ask(openQuestion.text)} />
          </View>
        )
      }
      onEndReached={chat.loadEarlier}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
