import type { ReactElement } from 'react';

import { ApplianceDetail } from '@/components/homeFile/ApplianceDetail';
import { RecordScreen } from '@/components/layout/RecordScreen';
import { useRouteRecord } from '@/hooks/useRouteRecord';

export default function ApplianceRoute(): ReactElement {
  return (
    <RecordScreen query={useRouteRecord('appliance')}>
      {(appliance) => <ApplianceDetail appliance={appliance} />}
    </RecordScreen>
  );
}
