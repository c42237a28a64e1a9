import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { StepperRow } from '@/components/ui/StepperRow';
import { capitalizeText, describeRepeat, formatNearDate } from '@/domain/reminders/labels';
import { getOccurrenceDate, isRepeating, type RepeatRule } from '@/domain/reminders/recurrence';
import { MAX_REPEAT_INTERVAL, REPEATS } from '@/domain/reminders/reminderForm';

interface RepeatFieldsProps {
  rule: RepeatRule;
  startDate: string;
  onChange: (rule: RepeatRule) => void;
}

export function RepeatFields({ rule, startDate, onChange }: RepeatFieldsProps): ReactElement {
  const { t } = useTranslation();
  const listNextDates = (): string[] =>
    [1, 2].map((index) => formatNearDate(getOccurrenceDate(rule, startDate, index), startDate));
  return (
    <>
      <ChoiceField
        label={t('plan.form.repeat')}
        options={REPEATS.map((repeat) => ({ value: repeat, label: t(`plan.form.repeats.${repeat}`) }))}
        value={rule.repeat}
        onChange={(repeat) => onChange({ repeat, repeatInterval: 1 })}
      />
      {isRepeating(rule) && (
        <RowGroup>
          <StepperRow
            title={t('plan.form.interval')}
            subtitle={`${capitalizeText(describeRepeat(rule))}\n${t('plan.form.nextDates', { dates: listNextDates().join(', ') })}`}
            value={rule.repeatInterval}
            min={1}
            max={MAX_REPEAT_INTERVAL}
            onChange={(repeatInterval) => onChange({ ...rule, repeatInterval })}
          />
        </RowGroup>
      )}
    </>
  );
}
