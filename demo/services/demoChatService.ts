import type { HomeStores } from '@/db/homeDatabase';
import { answerFromRecords } from '@/domain/chat/answerFromRecords';
import { t } from '@/i18n';
import { type ChatService, loadHomeRecords } from '@/services/chat/chatService';

export function createDemoChatService({ database }: { database: HomeStores }): ChatService {
  return {
    async answerQuestion(question) {
      const records = await loadHomeRecords(database);
      return answerFromRecords(question, records, new Date()) ?? { text: t('chat.answers.demo') };
    },
  };
}
