import type { AppContext } from '../../context.js';
import { type Database, runTransaction } from '../../db/database.js';
import { HttpError } from '../../http/errors.js';
import { consumeRateLimit } from '../rateLimits/rateLimit.js';
import type { User } from './schemas.js';
import { createSession } from './sessions.js';
import { consumeSignInCode, createSignInCode } from './signInCodes.js';
import { createUser, findUserByEmail } from './users.js';

const ADDRESS_LIMIT = { name: 'codes_per_email', maxCount: 5, windowSeconds: 600, errorCode: 'too_many_codes' };
const IP_ADDRESS_LIMIT = { name: 'codes_per_ip_address', windowSeconds: 3600, errorCode: 'too_many_codes' };

export async function sendSignInCode(context: AppContext, email: string, ipAddress: string): Promise<void> {
  const { database, logger, mailer, settings } = context;
  await consumeRateLimit(database, { ...IP_ADDRESS_LIMIT, maxCount: settings.SIGN_IN_CODES_PER_IP_HOUR }, ipAddress);
  await consumeRateLimit(database, ADDRESS_LIMIT, email);
  const code = await createSignInCode(database, email);
  try {
    await mailer.sendMail({
      to: email,
      subject: `${code} is your Lintel code`,
      text: `Your Lintel sign-in code is ${code}\n\nIt works once and expires in ten minutes.\nIf you did not ask for it, you can ignore this e-mail.\n`,
    });
  } catch (error) {
    // SMTP servers repeat the recipient in their rejections.
    logger.error({ reason: String(error).replaceAll(email, '[recipient]') }, 'Sending the sign-in code failed');
    throw new HttpError(503, 'mail_unavailable', 'The mail server did not accept the message');
  }
}

export async function signIn(database: Database, email: string, code: string): Promise<{ token: string; user: User }> {
  const session = await runTransaction(database, async (transaction) => {
    if (!(await consumeSignInCode(transaction, email, code))) return undefined;
    const user = (await findUserByEmail(transaction, email)) ?? (await createUser(transaction, email));
    return { token: await createSession(transaction, user.id), user };
  });
  if (!session) throw new HttpError(401, 'invalid_code', 'The code is wrong, used or expired');
  return session;
}
