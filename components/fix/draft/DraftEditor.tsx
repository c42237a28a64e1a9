import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSheetAction } from '@/components/ui/useSheetAction';
import { hasDraftContent } from '@/domain/fix/draft';
import { useDraftNavigation } from '@/hooks/fix/useDraftNavigation';
import { useDraftUpdate } from '@/hooks/fix/useDraftUpdate';
import type { FixRequest } from '@/types/records';

import { LocationStep } from './LocationStep';
import { ProblemStep } from './ProblemStep';
import { ProviderStep } from './ProviderStep';
import { SharingStep } from './SharingStep';

/** Every edit is saved at once, so leaving never loses anything. */
export function DraftEditor({ draft }: { draft: FixRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useDraftNavigation(draft);
  const updateDraft = useDraftUpdate(draft.id);
  const [hasChosenOwnContact, setHasChosenOwnContact] = useState(false);
  const [isClosing, setIsClosing] = useState(false);
  const closeSheet = (): void => setIsClosing(false);
  const { closeThen, runPendingAction } = useSheetAction(closeSheet);

  const exits = {
    onBack: navigation.goToPreviousStep,
    onClose: () => (hasDraftContent(draft) ? setIsClosing(true) : navigation.leave()),
  };
  const stepProps = { draft, exits, onChange: updateDraft, onContinue: navigation.goToNextStep };

  return (
    <>
      {navigation.step === 'location' && (
        <LocationStep
          roomId={draft.roomId}
          exits={exits}
          onSelect={(roomId) => updateDraft(() => ({ roomId }))}
          onContinue={navigation.goToNextStep}
        />
      )}
      {navigation.step === 'problem' && <ProblemStep {...stepProps} />}
      {navigation.step === 'provider' && (
        <ProviderStep
          {...stepProps}
          hasChosenOwnContact={hasChosenOwnContact}
          onChooseOwnContact={setHasChosenOwnContact}
        />
      )}
      {navigation.step === 'sharing' && <SharingStep {...stepProps} onDone={navigation.leave} />}
      <Sheet isOpen={isClosing} onClose={closeSheet} onClosed={runPendingAction} title={t('fix.draft.closeTitle')}>
        <Text color="secondary" className="mb-1">
          {t('fix.draft.closeMessage')}
        </Text>
        <Button label={t('fix.draft.keep')} onPress={() => closeThen(navigation.leave)} />
        <Button variant="danger" label={t('fix.draft.discard')} onPress={() => closeThen(navigation.deleteAndLeave)} />
      </Sheet>
    </>
  );
}
