import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** A real SMTP server on a free loopback port that keeps the last message of each recipient. */
export async function startMailServer() {
  const messagesByRecipient = new Map<string, string>();
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 100,
    onData(stream, session, callback) {
      text(stream).then((message) => {
        for (const { address } of session.envelope.rcptTo) messagesByRecipient.set(address, message);
        callback();
      }, callback);
    },
  });
  // Killing the API server resets its connections.
  smtpServer.on('error', (error) => {
    if (error.code !== 'ECONNRESET') throw error;
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    getSignInCode(email: string) {
      const message = messagesByRecipient.get(email) ?? '';
      const code = /\b\d{6}\b/.exec(message.slice(message.indexOf('\r\n\r\n')))?.[0];
      if (!code) throw new Error(`No sign-in code was sent to ${email}.`);
      return code;
    },
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
