import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DRAFT_STEPS, getReachableStep, getResumeStep, hasDraftContent, type DraftStep } from '@/domain/fix/draft';
import { useHomeDatabase } from '@/hooks/records';
import { useAction } from '@/hooks/useAction';
import { goBack, isBackAction } from '@/hooks/useFormExit';
import { showUndoToast } from '@/stores/toastStore';
import type { FixRequest } from '@/types/records';

export interface DraftNavigation {
  step: DraftStep;
  goToNextStep: () => void;
  goToPreviousStep: () => void;
  /** Leaves the form and keeps the draft, unless it is empty. */
  leave: () => void;
  deleteAndLeave: () => void;
}

/** The step is a route parameter, so that it survives Android restarting the app behind the photo picker. */
export function useDraftNavigation(draft: FixRequest): DraftNavigation {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fixRequest: repository } = useHomeDatabase().repositories;
  const params = useLocalSearchParams<{ step?: string }>();
  const [resumeStep] = useState(() => getResumeStep(draft));
  const step = getReachableStep(draft, DRAFT_STEPS.find((candidate) => candidate === params.step) ?? resumeStep);
  const isLeavingRef = useRef(false);

  const restoration = useAction(() => repository.restore(draft.id));
  const deletion = useAction(() => repository.remove(draft.id), {
    onSuccess() {
      if (hasDraftContent(draft)) showUndoToast(t('fix.draft.deleted'), () => restoration.run());
    },
  });

  function exitScreen(): void {
    isLeavingRef.current = true;
    goBack();
  }

  function deleteAndLeave(): void {
    exitScreen();
    deletion.run();
  }

  const leave = hasDraftContent(draft) ? exitScreen : deleteAndLeave;

  function moveBy(stepCount: number): void {
    const nextStep = DRAFT_STEPS[DRAFT_STEPS.indexOf(step) + stepCount];
    if (nextStep) router.setParams({ step: nextStep });
    else leave();
  }

  // The back gesture and Android's back button go to the previous step, as the header's button does.
  usePreventRemove(step !== 'location', ({ data: { action } }) => {
    if (isLeavingRef.current || !isBackAction(action)) navigation.dispatch(action);
    else moveBy(-1);
  });

  return { step, goToNextStep: () => moveBy(1), goToPreviousStep: () => moveBy(-1), leave, deleteAndLeave };
}
