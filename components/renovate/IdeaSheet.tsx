import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useController, useForm, type Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { FormTextField } from '@/components/ui/TextField';
import { useSheetGuard } from '@/components/ui/useSheetGuard';
import { getChangedFields } from '@/domain/changedFields';
import { formatAmountInput, getCurrencySymbol } from '@/domain/money';
import { GUIDE_CURRENCY } from '@/domain/renovation/costs';
import { createIdeaSchema, IDEA_STATUSES, type IdeaFormValues, type IdeaValues } from '@/domain/renovation/ideaForm';
import { useHomeDatabase } from '@/hooks/records';
import { useAction } from '@/hooks/useAction';
import { useHome } from '@/hooks/useHome';
import { useRoomName } from '@/hooks/useRoomName';
import { addIdea, updateIdea } from '@/services/renovate/renovationIdeas';
import type { RecordFields } from '@/types/records';

/** Without an id, the idea is not on the list yet. */
export type IdeaDraft = RecordFields<'renovationIdea'> & { id?: string };

const resolveIdea: Resolver<IdeaFormValues, unknown, IdeaValues> = (values, ...rest) =>
  zodResolver(createIdeaSchema(values.currency))(values, ...rest);

interface IdeaFormProps {
  idea: IdeaDraft;
  /** Further actions under the form. One that leaves the sheet must not lose an unsaved edit. */
  renderActions?: (hasUnsavedEdit: boolean) => ReactNode;
  onSaved: () => void;
}

function IdeaForm({ idea, renderActions, onSaved }: IdeaFormProps): ReactElement {
  const { t } = useTranslation();
  const database = useHomeDatabase();
  const currencies = [...new Set([idea.currency, useHome().currency, GUIDE_CURRENCY])];
  const { control, handleSubmit, formState } = useForm({
    resolver: resolveIdea,
    defaultValues: {
      estCost: formatAmountInput(idea.estCost, idea.currency),
      currency: idea.currency,
      status: idea.status,
    },
  });
  useSheetGuard(formState.isDirty);
  const currency = useController({ control, name: 'currency' }).field;
  const status = useController({ control, name: 'status' }).field;

  async function saveIdea(values: IdeaValues): Promise<void> {
    if (idea.id) await updateIdea(database, idea.id, getChangedFields<IdeaValues>(idea, values));
    else await addIdea(database, { ...idea, ...values });
  }

  const save = useAction(saveIdea, { onSuccess: onSaved });

  return (
    <>
      <FormTextField
        control={control}
        name="estCost"
        label={t('renovate.cost')}
        suffix={getCurrencySymbol(currency.value)}
        inputMode="decimal"
        selectTextOnFocus
      />
      {currencies.length > 1 && (
        <ChoiceField
          label={t('renovate.currency')}
          options={currencies.map((value) => ({ value, label: value }))}
          value={currency.value}
          onChange={currency.onChange}
        />
      )}
      <ChoiceField
        label={t('renovate.status')}
        options={IDEA_STATUSES.map((value) => ({ value, label: t(`renovate.statuses.${value}`) }))}
        value={status.value}
        onChange={status.onChange}
      />
      <Button
        label={t(idea.id ? 'common.save' : 'renovate.add')}
        isLoading={save.isPending}
        onPress={() => void handleSubmit((values) => save.run(values))()}
      />
      {renderActions?.(formState.isDirty)}
    </>
  );
}

type IdeaSheetProps = Pick<SheetProps, 'isOpen' | 'onClose' | 'onClosed'> & Omit<IdeaFormProps, 'onSaved'>;

export function IdeaSheet({ idea, renderActions, ...sheet }: IdeaSheetProps): ReactElement {
  const { t } = useTranslation();
  const getRoomName = useRoomName();
  return (
    <Sheet {...sheet} title={`${t(`renovate.kinds.${idea.kind}.title`)} · ${getRoomName(idea.roomId)}`}>
      <IdeaForm idea={idea} renderActions={renderActions} onSaved={sheet.onClose} />
    </Sheet>
  );
}
