import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/layout/FormScreen';
import { RowGroup } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { IconButton } from '@/components/ui/IconButton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { FormTextField } from '@/components/ui/TextField';
import {
  createCostFormSchema,
  getCostChanges,
  getCostFormValues,
  type CostFields,
  type CostFormValues,
} from '@/domain/costs/costForm';
import { formatCostAmount, getCostTitle } from '@/domain/costs/describe';
import { BILLING_PERIODS, COST_CATEGORIES, getMonthlyAmount } from '@/domain/costs/totals';
import { formatAmountInput, getCurrencySymbol, parseAmount } from '@/domain/money';
import { useUndoableDeletion } from '@/hooks/homeFile/useUndoableDeletion';
import { useHomeDatabase } from '@/hooks/records';
import { useAction } from '@/hooks/useAction';
import { useFormExit } from '@/hooks/useFormExit';
import { useHome } from '@/hooks/useHome';
import type { CostLine } from '@/types/records';

import { TypicalCostCard } from './TypicalCostCard';

const DIRTY = { shouldDirty: true };
const NEW_LINE_VALUES: CostFormValues = {
  category: 'energy',
  label: '',
  billedAmount: '',
  billingPeriod: 'month',
  isEstimate: false,
};

/** Edits `line`, or adds a line without it. */
export function CostFormScreen({ line }: { line?: CostLine }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useHome();
  const repository = useHomeDatabase().repositories.costLine;
  const [initialLine] = useState(line);
  const form = useForm({
    resolver: zodResolver(createCostFormSchema(currency)),
    defaultValues: initialLine ? getCostFormValues(initialLine, currency) : NEW_LINE_VALUES,
  });
  const [category, billedAmount, billingPeriod, isEstimate] = useWatch({
    control: form.control,
    name: ['category', 'billedAmount', 'billingPeriod', 'isEstimate'],
  });
  const exit = useFormExit(form.formState.isDirty);

  const saveLine = useAction(
    (fields: CostFields) =>
      initialLine ? repository.update(initialLine.id, getCostChanges(initialLine, fields)) : repository.create(fields),
    { onSuccess: () => exit.leave() },
  );
  const deleteLine = useUndoableDeletion({
    message: t('costs.deleted', { name: getCostTitle(line ?? { label: null, category }) }),
    remove: (_database, id) => repository.remove(id),
    restore: (_database, id) => repository.restore(id),
    onDeleted: () => exit.leave(),
  });

  function applyTypicalAmount(yearlyAmount: number): void {
    form.setValue('billingPeriod', 'year', DIRTY);
    form.setValue('isEstimate', true, DIRTY);
    form.setValue('billedAmount', formatAmountInput(yearlyAmount, currency), { ...DIRTY, shouldValidate: true });
  }

  function getMonthlyHint(): string | undefined {
    const { amount } = parseAmount(billedAmount, currency);
    if (amount === undefined || billingPeriod === 'month') return undefined;
    const monthlyAmount = getMonthlyAmount(amount, billingPeriod, currency);
    return t('costs.form.monthlyHint', { amount: formatCostAmount(monthlyAmount, currency) });
  }

  return (
    <FormScreen
      title={t(line ? 'costs.edit' : 'costs.add')}
      headerAction={
        line && <IconButton icon="trash-outline" label={t('costs.delete')} onPress={() => deleteLine(line.id)} />
      }
      exit={exit}
      submit={{ label: t('common.save'), isLoading: saveLine.isPending, onPress: form.handleSubmit(saveLine.run) }}
    >
      <ChoiceField
        label={t('costs.form.category')}
        options={COST_CATEGORIES.map((value) => ({ value, label: t(`costs.categories.${value}`) }))}
        value={category}
        onChange={(value) => form.setValue('category', value, DIRTY)}
      />
      <FormTextField
        control={form.control}
        name="billedAmount"
        label={t('costs.form.amount')}
        suffix={getCurrencySymbol(currency)}
        inputMode="decimal"
      />
      <ChoiceField
        label={t('costs.form.period')}
        hint={getMonthlyHint()}
        options={BILLING_PERIODS.map((value) => ({ value, label: t(`costs.periods.${value}`) }))}
        value={billingPeriod}
        onChange={(value) => form.setValue('billingPeriod', value, DIRTY)}
      />
      {(!initialLine || initialLine.isEstimate) && (
        <TypicalCostCard category={category} onSelect={applyTypicalAmount} />
      )}
      <FormTextField
        control={form.control}
        name="label"
        label={t('costs.form.label')}
        placeholder={t('costs.form.labelPlaceholder')}
      />
      <RowGroup>
        <SwitchRow
          title={t('costs.form.isEstimate')}
          subtitle={t('costs.form.isEstimateHint')}
          isOn={isEstimate}
          onChange={(value) => form.setValue('isEstimate', value, DIRTY)}
        />
      </RowGroup>
    </FormScreen>
  );
}
