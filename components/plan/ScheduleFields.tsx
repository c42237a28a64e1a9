import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField } from '@/components/ui/DateField';
import { SelectField } from '@/components/ui/SelectField';
import { useFontScale } from '@/components/ui/useFontScale';
import { describeLead } from '@/domain/reminders/labels';
import { LEAD_MINUTE_CHOICES } from '@/domain/reminders/reminderForm';
import type { LocalDateTime } from '@/domain/timeZones';

interface DateTimeFieldsProps {
  value: LocalDateTime;
  dateError?: string;
  onChangeDate: (date: string) => void;
  onChangeTime: (time: string) => void;
}

export function DateTimeFields({ value, dateError, onChangeDate, onChangeTime }: DateTimeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useFontScale();
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <View className="grow-[3]" style={{ flexBasis: 150 * fontScale }}>
        <DateField label={t('plan.form.date')} value={value.date} error={dateError} onChange={onChangeDate} />
      </View>
      <View className="grow-[2]" style={{ flexBasis: 110 * fontScale }}>
        <DateField mode="time" label={t('plan.form.time')} value={value.time} onChange={onChangeTime} />
      </View>
    </View>
  );
}

interface LeadFieldProps {
  value: number;
  hint?: string;
  onChange: (leadMinutes: number) => void;
}

export function LeadField({ value, hint, onChange }: LeadFieldProps): ReactElement {
  const { t } = useTranslation();
  const options = [...new Set([...LEAD_MINUTE_CHOICES, value])]
    .sort((left, right) => left - right)
    .map((leadMinutes) => ({ value: leadMinutes, label: describeLead(leadMinutes) }));
  return <SelectField label={t('plan.form.lead')} hint={hint} options={options} value={value} onChange={onChange} />;
}
