import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { useRecords } from '@/hooks/records';
import { useAction } from '@/hooks/useAction';
import { useHomeSession } from '@/hooks/useHomeSession';
import { t } from '@/i18n';
import { type ChatFailure, describeChatFailure } from '@/services/chat/chatErrors';
import { ChatConsentRequiredError } from '@/services/chat/chatService';
import { askQuestion, clearConversation, restoreConversation } from '@/services/chat/conversation';
import { setPanelPosition, usePanelStore } from '@/stores/panelStore';
import { useSceneStore } from '@/stores/sceneStore';
import { showUndoToast } from '@/stores/toastStore';
import type { ChatMessage, Room } from '@/types/records';

import { useIsCompactWindow } from './useIsCompactWindow';

const PAGE_SIZE = 40;

/** A question that has no stored answer yet. */
export interface OpenQuestion {
  text: string;
  failure: ChatFailure | null;
}

export interface Chat {
  /** Newest first. */
  messages: ChatMessage[];
  openQuestion: OpenQuestion | null;
  isThinking: boolean;
  needsConsent: boolean;
  ask: (question: string) => void;
  decideConsent: (isEnabled: boolean) => void;
  discardQuestion: () => void;
  loadEarlier: () => void;
  clear: () => void;
}

export function showRoomInScene({ id, floor }: Room, fixtureId: string | null): void {
  setPanelPosition('half');
  useSceneStore.getState().flyToRoom({ roomId: id, floor, fixtureId });
}

export function useChat({ isFocused }: { isFocused: boolean }): Chat {
  const { database, services } = useHomeSession();
  const isCompact = useIsCompactWindow();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data: messages = [], isFetching } = useRecords(
    'chatMessage',
    { order: 'desc', limit },
    { keepsPreviousData: true },
  );

  const {
    mutate,
    reset,
    variables: question,
    data: reply,
    error,
    isPending,
  } = useMutation({
    mutationFn: (text: string) => askQuestion(database, services.chat, text),
    onSuccess({ message, room }) {
      // A late answer must not lower the panel of another tab.
      if (!isFocused) return;
      AccessibilityInfo.announceForAccessibility(message.text);
      if (room) showRoomInScene(room, message.fixtureRef);
      else if (isCompact) setPanelPosition('raised');
    },
  });

  const saveConsent = useAction(
    (isChatSharingEnabled: boolean) => database.repositories.home.update(database.homeId, { isChatSharingEnabled }),
    { onSuccess: () => question && mutate(question) },
  );
  const restore = useAction((ids: string[]) => restoreConversation(database, ids));
  const clear = useAction(() => clearConversation(database), {
    onSuccess(ids) {
      reset();
      showUndoToast(t('chat.historyCleared'), () => restore.run(ids));
    },
  });

  const needsConsent = error instanceof ChatConsentRequiredError;
  const isReplyLoading = reply !== undefined && isFetching && !messages.some(({ id }) => id === reply.message.id);
  const failure = error && !needsConsent ? describeChatFailure(error) : null;
  const isOpen = isPending || isReplyLoading || error !== null;

  return {
    messages,
    openQuestion: isOpen && question ? { text: question, failure } : null,
    isThinking: isPending,
    needsConsent,
    ask(text) {
      Keyboard.dismiss();
      if (usePanelStore.getState().position === 'lowered') setPanelPosition('half');
      mutate(text);
    },
    decideConsent: saveConsent.run,
    discardQuestion: reset,
    loadEarlier: () => messages.length === limit && setLimit(limit + PAGE_SIZE),
    clear: clear.run,
  };
}
