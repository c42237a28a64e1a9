import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { SelectField } from '@/components/ui/SelectField';
import { StepperRow } from '@/components/ui/StepperRow';
import { FormTextField } from '@/components/ui/TextField';
import { COUNTRIES, getCountryOrDefault } from '@/domain/home/countries';
import type { HomeFormValues, HomeInput } from '@/domain/home/homeForm';
import { MAX_FLOOR_COUNT } from '@/domain/rooms/floors';

import { AddressField } from './AddressField';

const COUNTRY_OPTIONS = COUNTRIES.map(({ code, name }) => ({ value: code, label: name }));

interface HomeBasicFieldsProps {
  form: UseFormReturn<HomeFormValues, unknown, HomeInput>;
  minFloorCount: number;
}

/** The fields that creating and editing a home share. */
export function HomeBasicFields({ form, minFloorCount }: HomeBasicFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [floors, countryCode] = useWatch({ control: form.control, name: ['floors', 'countryCode'] });

  function changeCountry(nextCountryCode: string): void {
    const country = getCountryOrDefault(nextCountryCode);
    if (country.code !== nextCountryCode || country.code === countryCode) return;
    form.setValue('countryCode', country.code, { shouldDirty: true });
    form.setValue('currency', country.currency, { shouldDirty: true });
    form.setValue('energyLabel', null, { shouldDirty: true });
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('home.form.name')}
        placeholder={t('home.form.namePlaceholder')}
        autoCapitalize="words"
      />
      <AddressField form={form} onCountryChange={changeCountry} />
      <SelectField
        label={t('home.form.country')}
        options={COUNTRY_OPTIONS}
        value={countryCode}
        onChange={changeCountry}
      />
      <RowGroup>
        <StepperRow
          icon="layers-outline"
          title={t('home.form.floors')}
          subtitle={minFloorCount > 1 && floors === minFloorCount ? t('home.form.floorsOccupied') : undefined}
          value={floors}
          min={minFloorCount}
          max={MAX_FLOOR_COUNT}
          onChange={(value) => form.setValue('floors', value, { shouldDirty: true })}
        />
      </RowGroup>
    </>
  );
}
