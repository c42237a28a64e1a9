import { once } from 'node:events';
import type { IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';

import express, { type Response } from 'express';

type Responder = (response: Response) => void;

interface ModelRequest {
  headers: IncomingHttpHeaders;
  body: { model: string; messages: { role: string; content: string }[] };
}

export function replyWithMessage(message: { content?: string; refusal?: string }): Responder {
  const choice = { index: 0, finish_reason: 'stop', message: { role: 'assistant', content: null, ...message } };
  return (response) => response.json({ id: 'completion', object: 'chat.completion', choices: [choice] });
}

export function replyWithJson(reply: unknown): Responder {
  return replyWithMessage({ content: JSON.stringify(reply) });
}

/** An OpenAI-compatible endpoint that records its requests and returns canned JSON. */
export async function startFakeModelServer() {
  const requests: ModelRequest[] = [];
  let respond = replyWithJson({ text: 'A canned answer.' });
  const server = express()
    .post('/v1/chat/completions', express.json(), ({ headers, body }, response) => {
      requests.push({ headers, body });
      respond(response);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    setResponder(responder: Responder) {
      respond = responder;
    },
    close: () => server.close().closeAllConnections(),
  };
}
