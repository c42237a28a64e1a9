import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSheetGuard } from '@/components/ui/useSheetGuard';
import { isPlausibleAppointmentDate } from '@/domain/fix/proposal';
import { shiftDate, toInstant, toLocalDateTime } from '@/domain/timeZones';
import { useStatusChange } from '@/hooks/fix/useStatusChange';
import { useHome } from '@/hooks/useHome';

const DEFAULT_TIME = '09:00';

interface ScheduleSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  requestId: string;
  message: string;
}

function ScheduleForm({ requestId }: { requestId: string }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useHome();
  const today = toLocalDateTime(new Date(), timeZone).date;
  const [initialDate] = useState(() => shiftDate(today, { days: 1 }));
  const [date, setDate] = useState(initialDate);
  const [time, setTime] = useState(DEFAULT_TIME);
  const { run, isPending } = useStatusChange(requestId);
  const isValid = isPlausibleAppointmentDate(date, today);
  useSheetGuard(date !== initialDate || time !== DEFAULT_TIME);

  return (
    <>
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
        isLoading={isPending}
        onPress={() => run({ status: 'scheduled', scheduledAt: toInstant({ date, time }, timeZone) })}
      />
    </>
  );
}

/** The parent closes the sheet once the request is scheduled, so a failure keeps the entered date. */
export function ScheduleSheet({ requestId, message, ...sheet }: ScheduleSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} title={t('fix.schedule.title')}>
      <Text color="secondary">{message}</Text>
      <ScheduleForm requestId={requestId} />
    </Sheet>
  );
}
