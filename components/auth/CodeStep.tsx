import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { CODE_LENGTH } from '@/domain/auth/signInForm';
import type { SignIn } from '@/hooks/useSignIn';

import { CodeInput } from './CodeInput';

const RESEND_DELAY_SECONDS = 30;

function useSecondsUntilResend(sentAtMs: number): number {
  const [nowMs, setNowMs] = useState(sentAtMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, RESEND_DELAY_SECONDS - Math.floor((nowMs - sentAtMs) / 1000));
}

interface CodeStepProps {
  signIn: SignIn;
  email: string;
  sentAtMs: number;
}

export function CodeStep({ signIn, email, sentAtMs }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const secondsUntilResend = useSecondsUntilResend(sentAtMs);

  function changeCode(nextCode: string): void {
    if (nextCode === code) return;
    setCode(nextCode);
    signIn.clearFailure();
    if (nextCode.length === CODE_LENGTH) signIn.verifyCode.run({ email, code: nextCode });
  }

  return (
    <Screen
      onBack={signIn.changeEmail}
      footer={
        <Button
          label={signIn.failure?.isRetryable ? t('common.retry') : t('auth.code.submit')}
          isLoading={signIn.verifyCode.isPending}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => signIn.verifyCode.run({ email, code })}
        />
      }
    >
      <PageTitle title={t('auth.code.title')} subtitle={t('auth.code.subtitle', { email })} />
      <CodeInput code={code} error={signIn.failure?.message} onChange={changeCode} />
      {secondsUntilResend > 0 ? (
        <Text color="muted" className="py-3 text-center">
          {t('auth.code.resendIn', { seconds: secondsUntilResend })}
        </Text>
      ) : (
        <Button
          variant="plain"
          isCompact
          label={t('auth.code.resend')}
          isLoading={signIn.requestCode.isPending}
          onPress={() => signIn.requestCode.run(email)}
        />
      )}
    </Screen>
  );
}
