import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { FormExit } from '@/hooks/useFormExit';

import { Screen, type ScreenProps } from './Screen';

export function DiscardSheet({ exit }: { exit: FormExit }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isOpen={exit.isConfirming}
      onClose={exit.cancel}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      safeLabel={t('common.discard.keep')}
      destructiveLabel={t('common.discard.confirm')}
      onConfirm={exit.discard}
    />
  );
}

interface FormScreenProps extends Omit<ScreenProps, 'footer'> {
  exit: FormExit;
  submit: ButtonProps;
}

export function FormScreen({ exit, submit, ...screen }: FormScreenProps): ReactElement {
  return (
    <>
      <Screen {...screen} footer={<Button {...submit} />} />
      <DiscardSheet exit={exit} />
    </>
  );
}
