import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/layout/FormScreen';
import { RoomField } from '@/components/rooms/RoomField';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Footnote } from '@/components/ui/Notice';
import { FormTextField } from '@/components/ui/TextField';
import { getChangedFields } from '@/domain/changedFields';
import type { ReminderInput } from '@/domain/reminders/fields';
import { describeDayAndTime } from '@/domain/reminders/labels';
import { getFireAt } from '@/domain/reminders/notificationSchedule';
import {
  getReminderInput,
  getValuesForType,
  REMINDER_TYPES,
  reminderFormSchema,
  type ReminderFormValues,
} from '@/domain/reminders/reminderForm';
import { useHomeClock } from '@/hooks/plan/useHomeClock';
import { useNotificationPermission } from '@/hooks/plan/useNotificationPermission';
import { useHomeDatabase } from '@/hooks/records';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useFormExit } from '@/hooks/useFormExit';
import { createReminder, updateReminder } from '@/services/reminders/reminderEdits';
import { showPlanDay } from '@/stores/planStore';
import { showToast } from '@/stores/toastStore';

import { REMINDER_APPEARANCE } from './reminderAppearance';
import { RepeatFields } from './RepeatFields';
import { DateTimeFields, LeadField } from './ScheduleFields';

interface ReminderFormProps {
  initialValues: ReminderFormValues;
  /** Omitted for a new reminder. */
  reminderId?: string;
}

export function ReminderForm({ reminderId, ...props }: ReminderFormProps): ReactElement {
  const { t } = useTranslation();
  const database = useHomeDatabase();
  const { system } = useAdapters();
  const { today, timeZone } = useHomeClock();
  const { requestPermission } = useNotificationPermission();
  const [openedAt] = useState(() => new Date());
  const [initialValues] = useState(props.initialValues);
  const { control, formState, handleSubmit, setValues } = useForm({
    resolver: zodResolver(reminderFormSchema),
    defaultValues: initialValues,
  });
  const values = { ...initialValues, ...useWatch({ control }) };
  const changedValues = getChangedFields(initialValues, values);
  const exit = useFormExit(Object.keys(changedValues).length > 0);

  function saveReminder(input: ReminderInput): Promise<unknown> {
    if (!reminderId) return createReminder(database, input);
    return updateReminder(database, reminderId, getChangedFields(getReminderInput(initialValues, timeZone), input));
  }

  const save = useAction((validValues: ReminderFormValues) => saveReminder(getReminderInput(validValues, timeZone)), {
    onSuccess(_result, validValues) {
      if (!reminderId || validValues.date !== initialValues.date) showPlanDay(validValues.date);
      exit.leave();
      showToast({ message: t('plan.toast.saved', { date: describeDayAndTime(validValues, today) }) });
      void requestPermission();
    },
  });

  function changeValues(changes: Partial<ReminderFormValues>): void {
    setValues({ ...values, ...changes }, { shouldValidate: formState.isSubmitted });
  }

  const isDateValid = reminderFormSchema.shape.date.safeParse(values.date).success;
  const hasFireTimePassed = isDateValid && getFireAt(getReminderInput(values, timeZone)) <= openedAt;

  return (
    <FormScreen
      title={t(reminderId ? 'plan.form.editTitle' : 'plan.form.newTitle')}
      exit={exit}
      submit={{
        label: t('plan.form.save'),
        isLoading: save.isPending,
        onPress: handleSubmit((validValues) => save.run(validValues)),
      }}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('plan.form.title')}
        placeholder={t(`plan.form.titlePlaceholders.${values.type}`)}
        returnKeyType="done"
      />
      <ChoiceField
        label={t('plan.form.type')}
        options={REMINDER_TYPES.map((type) => ({
          value: type,
          label: t(`plan.types.${type}`),
          icon: REMINDER_APPEARANCE[type].icon,
        }))}
        value={values.type}
        onChange={(type) => changeValues(reminderId ? { type } : getValuesForType(values, type))}
      />
      <DateTimeFields
        value={values}
        dateError={formState.errors.date?.message}
        onChangeDate={(date) => changeValues({ date })}
        onChangeTime={(time) => changeValues({ time })}
      />
      {system.getLocale().timeZone !== timeZone && (
        <Footnote icon="globe-outline" message={t('plan.form.timeZone', { timeZone })} />
      )}
      <RepeatFields
        rule={{ repeat: values.repeat, repeatInterval: values.repeatInterval }}
        startDate={isDateValid ? values.date : today}
        onChange={changeValues}
      />
      <LeadField
        value={values.leadMinutes}
        hint={hasFireTimePassed ? t('plan.form.leadPassed') : undefined}
        onChange={(leadMinutes) => changeValues({ leadMinutes })}
      />
      <RoomField value={values.roomId} onChange={(roomId) => changeValues({ roomId })} />
      {reminderId && initialValues.repeat !== 'none' && (
        <Footnote icon="repeat-outline" message={t('plan.form.seriesNote')} />
      )}
    </FormScreen>
  );
}
