import { useState } from 'react';

import { t } from '@/i18n';
import { ApiError } from '@/services/apiClient';
import { getErrorMessage } from '@/services/errorMessages';

import { useAction, type Action } from './useAction';
import { useSessionManager } from './useSessionManager';

export interface SignIn {
  /** The last code that was sent, or null before the first. */
  delivery: { email: string; sentAtMs: number } | null;
  /** The address to correct after `changeEmail`. */
  lastEmail: string | null;
  failure: { message: string; isRetryable: boolean } | null;
  requestCode: Action<string>;
  verifyCode: Action<{ email: string; code: string }>;
  clearFailure: () => void;
  changeEmail: () => void;
}

const MESSAGE_KEYS_BY_CODE = {
  invalid_code: 'auth.errors.invalidCode',
  sign_in_locked: 'auth.errors.locked',
  too_many_codes: 'auth.errors.tooManyCodes',
  mail_unavailable: 'auth.errors.mailUnavailable',
  invalid_request: 'auth.errors.invalidEmail',
} as const;

function describeFailure(error: Error): NonNullable<SignIn['failure']> {
  const code = error instanceof ApiError ? error.code : undefined;
  const messageKey = Object.entries(MESSAGE_KEYS_BY_CODE).find(([knownCode]) => knownCode === code)?.[1];
  return messageKey
    ? { message: t(messageKey), isRetryable: false }
    : { message: getErrorMessage(error), isRetryable: true };
}

export function useSignIn(): SignIn {
  const sessionManager = useSessionManager();
  const [delivery, setDelivery] = useState<SignIn['delivery']>(null);
  const [lastEmail, setLastEmail] = useState<string | null>(null);
  const [failure, setFailure] = useState<SignIn['failure']>(null);
  const onError = (error: Error): void => setFailure(describeFailure(error));

  const requestCode = useAction(
    (email: string) => {
      setFailure(null);
      return sessionManager.requestCode(email);
    },
    { onError, onSuccess: (_result, email) => setDelivery({ email, sentAtMs: Date.now() }) },
  );
  const verifyCode = useAction(
    ({ email, code }: { email: string; code: string }) => {
      setFailure(null);
      return sessionManager.signIn(email, code);
    },
    { onError },
  );

  return {
    delivery,
    lastEmail,
    failure,
    requestCode,
    verifyCode,
    clearFailure: () => setFailure(null),
    changeEmail() {
      setFailure(null);
      setLastEmail(delivery?.email ?? null);
      setDelivery(null);
    },
  };
}
