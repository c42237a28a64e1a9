import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { DateField } from '@/components/ui/DateField';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { colors } from '@/config/theme';
import { isPrefilled, type ReceiptValues } from '@/domain/homeFile/prefill';
import { getCurrencySymbol } from '@/domain/money';
import type { DocumentForm, PrefillStatus } from '@/hooks/homeFile/useReceiptPrefill';

export function RecognitionNotice({
  status,
  onRetry,
}: {
  status: PrefillStatus;
  onRetry: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'idle') return null;
  const message = t(`homeFile.recognition.${status}`);
  if (status === 'filled') return <Notice tone="success" icon="scan-outline" message={message} />;
  if (status === 'reading') {
    return (
      <View
        role="status"
        aria-live="polite"
        className="min-h-target flex-row items-center gap-2.5 rounded-field bg-info-tint px-3.5"
      >
        <ActivityIndicator aria-hidden color={colors.info} />
        <Text variant="caption" color="info" className="flex-1 py-2.5">
          {message}
        </Text>
      </View>
    );
  }
  const isRetryable = status === 'offline' || status === 'failed';
  return <Notice message={message} action={isRetryable ? { label: t('common.retry'), onPress: onRetry } : undefined} />;
}

interface ReceiptFieldsProps {
  form: DocumentForm;
  prefill: ReceiptValues;
  currency: string;
}

/** The amount and the date, each marked while it holds the recognized value. */
export function ReceiptFields({ form, prefill, currency }: ReceiptFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [amount, date] = useWatch({ control: form.control, name: ['amount', 'date'] });
  const setDate = (value: string): void => form.setValue('date', value, { shouldDirty: true });
  const renderMark = (field: keyof ReceiptValues): ReactElement | null =>
    isPrefilled(field, { amount, date }, prefill) ? <Tag label={t('homeFile.recognition.tag')} /> : null;

  return (
    <>
      <FormTextField
        control={form.control}
        name="amount"
        label={t('homeFile.document.amount')}
        labelAccessory={renderMark('amount')}
        placeholder={t('common.optional')}
        inputMode="decimal"
        suffix={getCurrencySymbol(currency)}
      />
      <DateField
        label={t('homeFile.document.date')}
        labelAccessory={renderMark('date')}
        value={date || null}
        onChange={setDate}
        onClear={() => setDate('')}
      />
    </>
  );
}
