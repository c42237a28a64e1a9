import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ControlPanel } from '@/components/floorPlan/ControlPanel';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/components/ui/useFontScale';
import type { Aim } from '@/domain/scan/aim';
import { addMark, closeOutline, type MarkingStep, type MarkRefusal, type MarkResult } from '@/domain/scan/marks';
import { getCurrentMarks } from '@/domain/scan/scanSession';
import type { ScanController } from '@/hooks/scan/useScanSession';
import { useHaptics } from '@/hooks/useHaptics';

interface MarkingControlsProps {
  controller: ScanController;
  aim: Aim | null;
  /** Comes last at a large text size, where it would push the instruction out of view. */
  progress: ReactElement;
}

/** The steps of a guided scan: corners, ceiling, then windows and doors. */
export function MarkingControls({ controller, aim, progress }: MarkingControlsProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useFontScale();
  const haptics = useHaptics();
  const [refusal, setRefusal] = useState<MarkRefusal | null>(null);
  const { session, dispatch, finishRoom } = controller;
  const marks = getCurrentMarks(session);
  const stepName = marks.step.name;

  function applyResult(result: MarkResult): void {
    if ('refusal' in result) {
      haptics.playError();
      setRefusal(result.refusal);
    } else {
      haptics.playSelection();
      setRefusal(null);
      dispatch({ type: 'marked', marks: result.marks });
    }
  }

  function undoMark(): void {
    setRefusal(null);
    dispatch({ type: 'markUndone' });
  }

  const goToStep = (step: MarkingStep): void => applyResult({ marks: { ...marks, step } });
  const cancel = { label: t('scan.marking.cancel'), onPress: () => goToStep({ name: 'openings' }) };
  const secondaryActions: Record<MarkingStep['name'], ButtonProps[]> = {
    corners: [{ label: t('scan.marking.closeOutline'), onPress: () => applyResult(closeOutline(marks)) }],
    ceiling: [{ ...cancel, label: t('scan.marking.skip') }],
    openings: (['window', 'door'] as const).map((kind) => ({
      label: t(`scan.parts.${kind}`),
      icon: 'add',
      onPress: () => goToStep({ name: 'openingStart', kind }),
    })),
    openingStart: [cancel],
    openingEnd: [cancel],
  };

  const mainAction: ButtonProps =
    stepName === 'openings'
      ? { label: t('scan.finish'), onPress: finishRoom }
      : {
          icon: 'locate-outline',
          label: t(`scan.marking.actions.${stepName}`),
          onPress: () => applyResult(addMark(marks, aim)),
        };

  return (
    <ControlPanel maxHeight="60%" footer={<Button {...mainAction} />}>
      {!isLargeText && progress}
      <Text
        role={refusal ? 'alert' : 'status'}
        aria-live="polite"
        color={refusal ? 'danger' : 'secondary'}
        className="min-h-[42px]"
      >
        {refusal ? t(`scan.refusals.${refusal}`) : t(`scan.marking.instructions.${stepName}`)}
      </Text>
      <View className="flex-row flex-wrap items-center gap-2">
        <IconButton
          icon="arrow-undo-outline"
          label={t('common.undo')}
          isDisabled={session.markHistory.length === 0}
          onPress={undoMark}
        />
        {secondaryActions[stepName].map((action) => (
          <View key={action.label} className="grow">
            <Button isCompact variant="secondary" {...action} />
          </View>
        ))}
      </View>
      {isLargeText && progress}
    </ControlPanel>
  );
}
