import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { describeChatFailure } from '@/services/chat/chatErrors';
import { ChatConsentRequiredError, createChatService } from '@/services/chat/chatService';
import { askQuestion } from '@/services/chat/conversation';
import { buildFields } from '@/test/support/recordFactories';
import { createWeeklyReminder } from '@/test/support/reminderFixtures';

import { setUpTestEnvironment } from './support/testEnvironment';

const MODEL_QUESTION = 'Why is the kitchen damp?';

let modelMessage: object;
const modelServer = createServer((_request, response) => {
  response.setHeader('Content-Type', 'application/json');
  response.end(JSON.stringify({ choices: [{ message: modelMessage }] }));
});
beforeAll(() => once(modelServer.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => modelServer.close().closeAllConnections());

const { addDevice } = setUpTestEnvironment(() => ({
  environment: { LLM_BASE_URL: `http://127.0.0.1:${modelServer.address().port}`, LLM_MODEL: 'test-model' },
}));

async function createResident(isChatSharingEnabled: boolean | null) {
  const device = await addDevice();
  const { database, repositories } = device;
  await repositories.home.create(buildFields('home', { isChatSharingEnabled }), { id: database.homeId });
  const room = await repositories.room.create(buildFields('room'));
  await repositories.fixture.create(buildFields('fixture', { note: '🚰'.repeat(5000) }));
  await repositories.appliance.create(buildFields('appliance', { warrantyEnd: '2030-01-01' }));
  await createWeeklyReminder(database);
  const requestUrls = [];
  device.interceptRequests((request, send) => {
    requestUrls.push(request.url);
    return send();
  });
  const ask = (question: string) => askQuestion(database, createChatService(device), question);
  return { repositories, room, requestUrls, ask };
}

test("the model's answer is stored after its question, with its room", async () => {
  const { repositories, room, ask } = await createResident(true);
  modelMessage = { content: JSON.stringify({ text: 'Open a window.', roomId: room.id }) };
  expect((await ask(MODEL_QUESTION)).room).toEqual(room);
  expect(await repositories.chatMessage.list()).toMatchObject([
    { role: 'user', text: MODEL_QUESTION },
    { role: 'assistant', text: 'Open a window.', roomRef: room.id },
  ]);
});

test('an unknown roomId names no room', async () => {
  const { ask } = await createResident(true);
  modelMessage = { content: JSON.stringify({ text: 'Open a window.', roomId: randomUUID() }) };
  expect(await ask(MODEL_QUESTION)).toMatchObject({ room: null, message: { roomRef: null } });
});

test('a question that the records answer makes no request', async () => {
  const { requestUrls, ask } = await createResident(true);
  await ask('How many rooms?');
  expect(requestUrls).toEqual([]);
});

test('with isChatSharingEnabled off, no request is made', async () => {
  const { requestUrls, ask } = await createResident(false);
  expect((await ask(MODEL_QUESTION)).message.text).toContain('sharing with it is off');
  expect(requestUrls).toEqual([]);
});

test('before the resident has been asked for consent, no request is made', async () => {
  const { requestUrls, ask } = await createResident(null);
  await expect(ask(MODEL_QUESTION)).rejects.toThrow(ChatConsentRequiredError);
  expect(requestUrls).toEqual([]);
});

test('a refusal gives a plain error and stores nothing', async () => {
  const { repositories, ask } = await createResident(true);
  modelMessage = { refusal: 'No.' };
  expect(await ask(MODEL_QUESTION).catch(describeChatFailure)).toMatchObject({
    message: expect.stringContaining('would not answer'),
    canRetry: false,
  });
  expect(await repositories.chatMessage.count()).toBe(0);
});

test('the 31st question of an hour gives the rate-limit message', async () => {
  const { ask } = await createResident(true);
  modelMessage = { content: JSON.stringify({ text: 'Yes.' }) };
  for (let count = 0; count < 30; count += 1) await ask(MODEL_QUESTION);
  expect((await ask(MODEL_QUESTION).catch(describeChatFailure)).message).toContain('30 questions this hour');
});
