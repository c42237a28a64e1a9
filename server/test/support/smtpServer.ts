import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

export async function startSmtpServer() {
  const messages: { recipients: string[]; content: string }[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      messages.push({ recipients: session.envelope.rcptTo.map(({ address }) => address), content: await text(stream) });
      callback();
    },
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  return {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    messages,
    getLatestCode(email: string) {
      const code = messages
        .findLast(({ recipients }) => recipients.includes(email))
        ?.content.match(/code is (\d{6})/)?.[1];
      if (!code) throw new Error(`No sign-in code was sent to ${email}`);
      return code;
    },
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
