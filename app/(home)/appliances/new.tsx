import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApplianceFormScreen } from '@/components/homeFile/ApplianceFormScreen';
import { getApplianceValues } from '@/domain/homeFile/applianceForm';
import { useHomeDatabase } from '@/hooks/records';
import { addAppliance } from '@/services/homeFile/appliances';

export default function NewApplianceRoute(): ReactElement {
  const { t } = useTranslation();
  const { roomId } = useLocalSearchParams<{ roomId?: string }>();
  const database = useHomeDatabase();
  return (
    <ApplianceFormScreen
      title={t('homeFile.addAppliance')}
      initialValues={getApplianceValues({ roomId: roomId || null })}
      onSave={(fields) => addAppliance(database, fields)}
    />
  );
}
