import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_APPEARANCE } from '@/components/fix/appearance';
import { PhotoField } from '@/components/media/PhotoField';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { TextField } from '@/components/ui/TextField';
import { FIX_CATEGORIES, MAX_PHOTO_COUNT } from '@/domain/fix/draft';
import { createTextSchema, MAX_NOTE_LENGTH } from '@/domain/textSchemas';

import { StepScreen, type StepProps } from './StepScreen';

export function ProblemStep({ draft, onChange, onContinue, exits }: StepProps): ReactElement {
  const { t } = useTranslation();
  // The field cannot wait for each keystroke to return from the database.
  const [description, setDescription] = useState(draft.description);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const descriptionError = createTextSchema(MAX_NOTE_LENGTH).safeParse(description).error?.issues[0]?.message;

  function submitStep(): void {
    setIsSubmitted(true);
    if (draft.category !== null && !descriptionError) onContinue();
  }

  return (
    <StepScreen
      step="problem"
      message={t('fix.problem.message')}
      exits={exits}
      footer={<Button label={t('fix.draft.continue')} onPress={submitStep} />}
    >
      <ChoiceField
        label={t('fix.problem.category')}
        options={FIX_CATEGORIES.map((value) => ({
          value,
          label: t(`fix.categories.${value}`),
          icon: CATEGORY_APPEARANCE[value].icon,
        }))}
        value={draft.category}
        error={isSubmitted && draft.category === null ? t('fix.problem.categoryRequired') : undefined}
        onChange={(category) => onChange(() => ({ category }))}
      />
      <TextField
        multiline
        label={t('fix.problem.description')}
        placeholder={t('fix.problem.descriptionPlaceholder')}
        value={description}
        error={descriptionError}
        onChangeText={(text) => {
          setDescription(text);
          onChange(() => ({ description: text.trim() }));
        }}
      />
      <PhotoField
        label={t('fix.problem.photos')}
        hint={t('fix.problem.photosHint')}
        maxCount={MAX_PHOTO_COUNT}
        value={draft.photoUrls}
        onChange={(photoUrls) => onChange(() => ({ photoUrls }))}
      />
    </StepScreen>
  );
}
