import type { HomeDatabase } from '@/db/homeDatabase';
import type { ChatMessage, Room } from '@/types/records';

import type { ChatService } from './chatService';

export interface ChatReply {
  message: ChatMessage;
  /** Null when the answer names no room, or one that this home does not have. */
  room: Room | null;
}

/** Stores the question together with its answer, so that a failed question leaves no half of an exchange. */
export async function askQuestion(database: HomeDatabase, chat: ChatService, question: string): Promise<ChatReply> {
  const { text, roomId, fixtureId = null } = await chat.answerQuestion(question);

  return database.transaction(async ({ repositories }) => {
    const room = roomId ? await repositories.room.get(roomId) : null;
    // Messages are ordered by createdAt, and another device's clock may be ahead of this one.
    const [latest] = await repositories.chatMessage.list({ order: 'desc', limit: 1 });
    const askedAtMs = Math.max(Date.now(), latest ? Date.parse(latest.createdAt) + 1 : 0);

    await repositories.chatMessage.create({
      role: 'user',
      text: question,
      roomRef: null,
      fixtureRef: null,
      createdAt: new Date(askedAtMs).toISOString(),
    });
    const message = await repositories.chatMessage.create({
      role: 'assistant',
      text,
      roomRef: room?.id ?? null,
      fixtureRef: fixtureId,
      createdAt: new Date(askedAtMs + 1).toISOString(),
    });
    return { message, room };
  });
}

/** Returns the ids for `restoreConversation`. */
export function clearConversation(database: HomeDatabase): Promise<string[]> {
  return database.transaction(async ({ repositories }) => {
    const ids = (await repositories.chatMessage.list()).map(({ id }) => id);
    await repositories.chatMessage.removeMany(ids);
    return ids;
  });
}

export function restoreConversation(database: HomeDatabase, ids: string[]): Promise<void> {
  return database.transaction(async ({ repositories }) => {
    for (const id of ids) await repositories.chatMessage.restore(id);
  });
}
