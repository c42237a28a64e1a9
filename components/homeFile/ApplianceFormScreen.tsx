import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/layout/FormScreen';
import { RoomField } from '@/components/rooms/RoomField';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { FormTextField } from '@/components/ui/TextField';
import { applianceFormSchema, type ApplianceFormValues } from '@/domain/homeFile/applianceForm';
import { getWarrantyStatus } from '@/domain/homeFile/warranty';
import { shiftDate } from '@/domain/timeZones';
import { useHomeClock } from '@/hooks/plan/useHomeClock';
import { useNotificationPermission } from '@/hooks/plan/useNotificationPermission';
import { useAction } from '@/hooks/useAction';
import { useFormExit } from '@/hooks/useFormExit';
import { showToast } from '@/stores/toastStore';
import type { RecordFields } from '@/types/records';

const COMMON_WARRANTY_YEARS = [1, 2, 3, 5, 10];

interface ApplianceFormScreenProps {
  title: string;
  initialValues: ApplianceFormValues;
  onSave: (fields: RecordFields<'appliance'>) => Promise<unknown>;
}

export function ApplianceFormScreen({ title, initialValues, onSave }: ApplianceFormScreenProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: initialValues, resolver: zodResolver(applianceFormSchema) });
  const { control, formState } = form;
  const [purchaseDate, warrantyEnd, roomId] = useWatch({ control, name: ['purchaseDate', 'warrantyEnd', 'roomId'] });
  const { today } = useHomeClock();
  const { requestPermission } = useNotificationPermission();
  const isExpired = getWarrantyStatus(warrantyEnd, today).kind === 'expired';
  const exit = useFormExit(formState.isDirty);
  const save = useAction(onSave, {
    onSuccess() {
      showToast({ message: t('homeFile.applianceForm.saved') });
      exit.leave();
      if (warrantyEnd !== null && !isExpired) void requestPermission();
    },
  });
  const optionalFieldProps = { control, placeholder: t('common.optional'), autoCorrect: false };

  function setDate(name: 'purchaseDate' | 'warrantyEnd', date: string | null): void {
    form.setValue(name, date, { shouldDirty: true });
    void form.trigger('warrantyEnd');
  }

  return (
    <FormScreen
      title={title}
      exit={exit}
      submit={{
        label: t('homeFile.applianceForm.save'),
        isLoading: save.isPending,
        onPress: form.handleSubmit(save.run),
      }}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('homeFile.applianceForm.name')}
        placeholder={t('homeFile.applianceForm.namePlaceholder')}
      />
      <FormTextField
        {...optionalFieldProps}
        name="brand"
        label={t('homeFile.appliance.brand')}
        autoCapitalize="words"
      />
      <RoomField value={roomId} onChange={(value) => form.setValue('roomId', value, { shouldDirty: true })} />
      <DateField
        label={t('homeFile.appliance.purchaseDate')}
        value={purchaseDate}
        onChange={(date) => setDate('purchaseDate', date)}
        onClear={() => setDate('purchaseDate', null)}
      />
      <DateField
        label={t('homeFile.appliance.warrantyEnd')}
        hint={isExpired ? undefined : t('homeFile.applianceForm.warrantyHint')}
        error={formState.errors.warrantyEnd?.message}
        value={warrantyEnd}
        onChange={(date) => setDate('warrantyEnd', date)}
        onClear={() => setDate('warrantyEnd', null)}
      />
      {purchaseDate && (
        <ChipRow>
          {COMMON_WARRANTY_YEARS.map((years) => (
            <Chip
              key={years}
              label={t('homeFile.applianceForm.years', { count: years })}
              isSelected={warrantyEnd === shiftDate(purchaseDate, { years })}
              onPress={() => setDate('warrantyEnd', shiftDate(purchaseDate, { years }))}
            />
          ))}
        </ChipRow>
      )}
      <FormTextField
        {...optionalFieldProps}
        name="modelNumber"
        label={t('homeFile.appliance.modelNumber')}
        autoCapitalize="characters"
      />
      <FormTextField
        {...optionalFieldProps}
        name="serialNumber"
        label={t('homeFile.appliance.serialNumber')}
        autoCapitalize="characters"
      />
    </FormScreen>
  );
}
