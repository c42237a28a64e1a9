import { useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { FormTextField } from '@/components/ui/TextField';
import type { HomeFormValues, HomeInput } from '@/domain/home/homeForm';
import { useAddressSearch } from '@/hooks/useAddressSearch';
import type { Address } from '@/services/geocode';

const MAX_SUGGESTION_COUNT = 5;

interface AddressFieldProps {
  form: UseFormReturn<HomeFormValues, unknown, HomeInput>;
  onCountryChange: (countryCode: string) => void;
}

/** A typed address has no coordinates; choosing a suggestion sets them. */
export function AddressField({ form, onCountryChange }: AddressFieldProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const search = useAddressSearch(query, form.getValues('countryCode'));
  const suggestions = query === '' ? [] : (search.data ?? []).slice(0, MAX_SUGGESTION_COUNT);
  const hasNoMatches = query !== '' && search.data?.length === 0;

  function setCoordinates(lat: number | null, lon: number | null): void {
    form.setValue('lat', lat, { shouldDirty: true });
    form.setValue('lon', lon, { shouldDirty: true });
  }

  function chooseAddress({ label, lat, lon, countryCode }: Address): void {
    form.setValue('addressText', label, { shouldDirty: true, shouldValidate: true });
    setCoordinates(lat, lon);
    if (countryCode) onCountryChange(countryCode);
    setQuery('');
    Keyboard.dismiss();
  }

  return (
    <View className="gap-2">
      <FormTextField
        control={form.control}
        name="addressText"
        label={t('home.form.address')}
        placeholder={t('home.form.addressPlaceholder')}
        hint={hasNoMatches ? t('home.form.addressNotFound') : undefined}
        autoComplete="street-address"
        autoCorrect={false}
        onChangeText={(text) => {
          setCoordinates(null, null);
          setQuery(text);
        }}
      />
      {suggestions.length > 0 && (
        <RowGroup>
          {suggestions.map((address) => (
            <ListRow
              key={`${address.label} ${address.lat} ${address.lon}`}
              icon="location-outline"
              title={address.label}
              hasChevron={false}
              onPress={() => chooseAddress(address)}
            />
          ))}
        </RowGroup>
      )}
      {query !== '' && search.isError && (
        <Notice icon="cloud-offline-outline" message={t('home.form.addressOffline')} />
      )}
    </View>
  );
}
