import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Notice';
import { getCountryOrDefault } from '@/domain/home/countries';
import { homeFormSchema, type HomeInput } from '@/domain/home/homeForm';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useHomeSession } from '@/hooks/useHomeSession';

import { HomeBasicFields } from './HomeBasicFields';

export function CreateHomeScreen({ signOutButton }: { signOutButton: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { database, user } = useHomeSession();
  const { countryCode, timeZone } = useAdapters().system.getLocale();
  const country = getCountryOrDefault(countryCode);
  const form = useForm({
    resolver: zodResolver(homeFormSchema),
    defaultValues: {
      name: '',
      addressText: '',
      lat: null,
      lon: null,
      floors: 1,
      countryCode: country.code,
      currency: country.currency,
      timeZone,
      buildYear: '',
      energyLabel: null,
      tenure: null,
    },
  });
  const createHome = useAction((input: HomeInput) =>
    database.repositories.home.upsert(database.homeId, {
      ...input,
      ownerId: user?.id ?? null,
      isChatSharingEnabled: null,
      isReceiptRecognitionEnabled: null,
      createdAt: new Date().toISOString(),
    }),
  );
  return (
    <Screen
      onBack={null}
      headerAction={signOutButton}
      footer={
        <Button
          label={t('home.create.submit')}
          isLoading={createHome.isPending}
          onPress={form.handleSubmit(createHome.run)}
        />
      }
    >
      <PageTitle title={t('home.create.title')} subtitle={t('home.create.subtitle')} />
      <HomeBasicFields form={form} minFloorCount={1} />
      <Footnote icon="lock-closed-outline" message={t('home.create.privacy')} />
    </Screen>
  );
}
