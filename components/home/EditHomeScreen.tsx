import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/layout/FormScreen';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { SelectField } from '@/components/ui/SelectField';
import { FormTextField } from '@/components/ui/TextField';
import { getChangedFields } from '@/domain/changedFields';
import { CURRENCIES, listTimeZones } from '@/domain/home/countries';
import { listEnergyLabels } from '@/domain/home/energyLabels';
import { getHomeInput, homeFormSchema, type HomeInput } from '@/domain/home/homeForm';
import { getMinimumFloorCount } from '@/domain/rooms/floors';
import { useHomeDatabase } from '@/hooks/records';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useFormExit } from '@/hooks/useFormExit';
import { useHome, useRooms } from '@/hooks/useHome';

import { HomeBasicFields } from './HomeBasicFields';

const CURRENCY_OPTIONS = CURRENCIES.map((currency) => ({ value: currency, label: currency }));
const DIRTY = { shouldDirty: true };

export function EditHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const database = useHomeDatabase();
  const home = useHome();
  const minFloorCount = getMinimumFloorCount(useRooms());
  const deviceTimeZone = useAdapters().system.getLocale().timeZone;
  const [initialInput] = useState(() => getHomeInput(home));
  const form = useForm({
    resolver: zodResolver(homeFormSchema),
    defaultValues: {
      ...initialInput,
      floors: Math.max(initialInput.floors, minFloorCount),
      buildYear: String(initialInput.buildYear ?? ''),
    },
  });
  const [countryCode, energyLabel, tenure, currency, timeZone] = useWatch({
    control: form.control,
    name: ['countryCode', 'energyLabel', 'tenure', 'currency', 'timeZone'],
  });
  const exit = useFormExit(form.formState.isDirty);
  const saveHome = useAction(
    (input: HomeInput) => database.repositories.home.update(home.id, getChangedFields(initialInput, input)),
    {
      onSuccess: () => exit.leave(),
    },
  );
  const energyLabels = listEnergyLabels(countryCode);

  return (
    <FormScreen
      title={t('home.details.edit')}
      exit={exit}
      submit={{ label: t('common.save'), isLoading: saveHome.isPending, onPress: form.handleSubmit(saveHome.run) }}
    >
      <HomeBasicFields form={form} minFloorCount={minFloorCount} />
      <FormTextField
        control={form.control}
        name="buildYear"
        label={t('home.form.buildYear')}
        placeholder={t('common.optional')}
        hint={t('home.form.buildYearHint')}
        inputMode="numeric"
      />
      {energyLabels.length > 0 && (
        <SelectField
          label={t('home.form.energyLabel')}
          options={[
            { value: null, label: t('common.notSet') },
            ...energyLabels.map((label) => ({ value: label, label })),
          ]}
          value={energyLabel}
          onChange={(value) => form.setValue('energyLabel', value, DIRTY)}
        />
      )}
      <ChoiceField
        label={t('home.form.tenure')}
        options={[
          { value: 'owner' as const, label: t('home.tenures.owner') },
          { value: 'tenant' as const, label: t('home.tenures.tenant') },
        ]}
        value={tenure}
        onChange={(value) => form.setValue('tenure', value, DIRTY)}
      />
      <SelectField
        label={t('home.form.currency')}
        hint={t('home.form.currencyHint')}
        options={CURRENCY_OPTIONS}
        value={currency}
        onChange={(value) => form.setValue('currency', value, DIRTY)}
      />
      <SelectField
        label={t('home.form.timeZone')}
        hint={t('home.form.timeZoneHint')}
        options={listTimeZones(countryCode, [initialInput.timeZone, timeZone, deviceTimeZone]).map((zone) => ({
          value: zone,
          label: zone.replaceAll('_', ' '),
        }))}
        value={timeZone}
        onChange={(value) => form.setValue('timeZone', value, DIRTY)}
      />
    </FormScreen>
  );
}
