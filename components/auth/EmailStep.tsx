import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Footnote, Notice } from '@/components/ui/Notice';
import { FormTextField } from '@/components/ui/TextField';
import { emailFormSchema } from '@/domain/auth/signInForm';
import { useSessionManager, useSessionState } from '@/hooks/useSessionManager';
import type { SignIn } from '@/hooks/useSignIn';

export function EmailStep({ signIn }: { signIn: SignIn }): ReactElement {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const { interruption } = useSessionState();
  const expiredEmail = interruption?.reason === 'expired' ? interruption.email : null;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: signIn.lastEmail ?? expiredEmail ?? '' },
  });
  const submit = handleSubmit(({ email }) => signIn.requestCode.run(email));
  const submitLabel = signIn.failure?.isRetryable ? t('common.retry') : t('auth.email.submit');
  return (
    <Screen
      onBack={expiredEmail ? sessionManager.dismissInterruption : undefined}
      footer={<Button label={submitLabel} isLoading={signIn.requestCode.isPending} onPress={submit} />}
    >
      <PageTitle title={t('auth.email.title')} subtitle={t('auth.email.subtitle')} />
      {expiredEmail && <Notice tone="info" message={t('auth.expired')} />}
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onChangeText={signIn.clearFailure}
        onSubmitEditing={() => void submit()}
      />
      {signIn.failure && <Notice tone="danger" message={signIn.failure.message} />}
      <Footnote icon="lock-closed-outline" message={t('auth.email.privacy')} />
    </Screen>
  );
}
