import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApplianceFormScreen } from '@/components/homeFile/ApplianceFormScreen';
import { RecordScreen } from '@/components/layout/RecordScreen';
import { getChangedFields } from '@/domain/changedFields';
import { getApplianceValues } from '@/domain/homeFile/applianceForm';
import { useHomeDatabase } from '@/hooks/records';
import { useRouteRecord } from '@/hooks/useRouteRecord';
import { updateAppliance } from '@/services/homeFile/appliances';
import type { Appliance, RecordFields } from '@/types/records';

function ApplianceEditor({ appliance }: { appliance: Appliance }): ReactElement {
  const { t } = useTranslation();
  const database = useHomeDatabase();
  const [original] = useState(appliance);
  return (
    <ApplianceFormScreen
      title={t('homeFile.appliance.editAction')}
      initialValues={getApplianceValues(original)}
      onSave={(fields) =>
        updateAppliance(database, original.id, getChangedFields<RecordFields<'appliance'>>(original, fields))
      }
    />
  );
}

export default function EditApplianceRoute(): ReactElement {
  return (
    <RecordScreen query={useRouteRecord('appliance')}>
      {(appliance) => <ApplianceEditor appliance={appliance} />}
    </RecordScreen>
  );
}
