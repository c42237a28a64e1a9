import type { LanguageModel } from '../src/adapters/languageModel.js';
import { chatRequestSchema } from '../src/modules/chat/schemas.js';

/** Gives a canned answer, about the room that the question names, if any. */
export const fakeLanguageModel: LanguageModel = {
  async completeJson({ input }) {
    const { question, summary } = chatRequestSchema.parse(JSON.parse(input));
    const room = summary.rooms.find(({ name }) => question.toLowerCase().includes(name.toLowerCase()));
    const subject = room ? `${room.name} (${room.areaM2} m²)` : `your home (${summary.totals.areaM2} m²)`;
    const text = `This is a canned answer about ${subject}. Set LLM_BASE_URL and LLM_MODEL to use a real model.`;
    return JSON.stringify({ text, roomId: room?.id });
  },
};
