import type { AxiosInstance } from 'axios';

import type { HomeStores } from '@/db/homeDatabase';
import { RecordNotFoundError } from '@/db/repository';
import { answerFromRecords } from '@/domain/chat/answerFromRecords';
import { buildHomeSummary } from '@/domain/chat/homeSummary';
import type { ChatAnswer, HomeRecords } from '@/domain/chat/types';
import { t } from '@/i18n';
import { createInvalidResponseError } from '@/services/apiClient';
import type { components } from '@/types/api';

type Schemas = components['schemas'];

const CHAT_TIMEOUT_MS = 20_000;

export interface ChatService {
  /** Rejects with `ChatConsentRequiredError` when the question needs the model and the resident has not been asked. */
  answerQuestion(question: string): Promise<ChatAnswer>;
}

export class ChatConsentRequiredError extends Error {
  override readonly name = 'ChatConsentRequiredError';

  constructor() {
    super('home.isChatSharingEnabled is unset.');
  }
}

export async function loadHomeRecords({ homeId, repositories }: HomeStores): Promise<HomeRecords> {
  const [home, rooms, fixtures, appliances, reminders] = await Promise.all([
    repositories.home.get(homeId),
    repositories.room.list(),
    repositories.fixture.list(),
    repositories.appliance.list(),
    repositories.reminder.list(),
  ]);
  if (!home) throw new RecordNotFoundError('home', homeId);
  return { home, rooms, fixtures, appliances, reminders };
}

export function createChatService({ api, database }: { api: AxiosInstance; database: HomeStores }): ChatService {
  return {
    async answerQuestion(question) {
      const now = new Date();
      const records = await loadHomeRecords(database);
      const answer = answerFromRecords(question, records, now);
      if (answer) return answer;

      const { isChatSharingEnabled } = records.home;
      if (isChatSharingEnabled === null) throw new ChatConsentRequiredError();
      if (!isChatSharingEnabled) return { text: t('chat.answers.sharingDisabled') };

      const request: Schemas['ChatRequest'] = { question, summary: buildHomeSummary(records, now) };
      const { data } = await api.post<Schemas['ChatResponse']>('/chat', request, { timeout: CHAT_TIMEOUT_MS });
      if (typeof data?.text !== 'string') throw createInvalidResponseError('/chat');
      return { text: data.text, roomId: data.roomId };
    },
  };
}
