import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { DRAFT_STEPS, type DraftStep } from '@/domain/fix/draft';
import type { DraftChange } from '@/services/fix/drafts';
import type { FixRequest } from '@/types/records';

export interface StepExits {
  onBack: () => void;
  onClose: () => void;
}

export interface StepProps {
  draft: FixRequest;
  onChange: (change: DraftChange) => void;
  onContinue: () => void;
  exits: StepExits;
}

interface StepScreenProps {
  step: DraftStep;
  message: string;
  exits: StepExits;
  footer: ReactNode;
  children: ReactNode;
}

export function StepScreen({ step, message, exits, footer, children }: StepScreenProps): ReactElement {
  const { t } = useTranslation();
  const stepIndex = DRAFT_STEPS.indexOf(step);
  return (
    <Screen
      title={t('fix.newRequest')}
      onBack={exits.onBack}
      headerAction={<IconButton icon="close" label={t('common.close')} onPress={exits.onClose} />}
      footer={footer}
    >
      <View aria-hidden className="flex-row gap-1.5">
        {DRAFT_STEPS.map((name, index) => (
          <View key={name} className={`h-1 flex-1 rounded-full ${index <= stepIndex ? 'bg-primary' : 'bg-track'}`} />
        ))}
      </View>
      <View>
        <Text variant="caption" color="muted">
          {t('fix.draft.step', { step: stepIndex + 1, stepCount: DRAFT_STEPS.length })}
        </Text>
        <PageTitle title={t(`fix.${step}.title`)} subtitle={message} />
      </View>
      {children}
    </Screen>
  );
}
