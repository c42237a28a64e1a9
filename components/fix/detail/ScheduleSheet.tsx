import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSheetAction } from '@/components/ui/useSheetAction';
import { isPlausibleAppointmentDate } from '@/domain/fix/proposal';
import { shiftDate, toInstant, toLocalDateTime } from '@/domain/timeZones';
import { useHome } from '@/hooks/useHome';

const DEFAULT_TIME = '09:00';

interface ScheduleSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  message: string;
  onSchedule: (scheduledAt: string) => void;
}

export function ScheduleSheet({ message, onSchedule, ...sheet }: ScheduleSheetProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useHome();
  const today = toLocalDateTime(new Date(), timeZone).date;
  const [date, setDate] = useState(shiftDate(today, { days: 1 }));
  const [time, setTime] = useState(DEFAULT_TIME);
  const { closeThen, runPendingAction } = useSheetAction(sheet.onClose);
  const isValid = isPlausibleAppointmentDate(date, today);

  return (
    <Sheet {...sheet} title={t('fix.schedule.title')} onClosed={runPendingAction}>
      <Text color="secondary">{message}</Text>
      <DateField
        label={t('fix.schedule.date')}
        value={date}
        onChange={setDate}
        error={isValid ? undefined : t('fix.schedule.invalidDate')}
      />
      <DateField mode="time" label={t('fix.schedule.time')} value={time} onChange={setTime} />
      <Button
        label={t('fix.schedule.confirm')}
        isDisabled={!isValid}
        onPress={() => closeThen(() => onSchedule(toInstant({ date, time }, timeZone)))}
      />
    </Sheet>
  );
}
