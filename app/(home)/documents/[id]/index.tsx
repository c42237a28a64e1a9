import type { ReactElement } from 'react';

import { DocumentDetail } from '@/components/homeFile/DocumentDetail';
import { RecordScreen } from '@/components/layout/RecordScreen';
import { useRouteRecord } from '@/hooks/useRouteRecord';

export default function DocumentRoute(): ReactElement {
  return (
    <RecordScreen query={useRouteRecord('document')}>
      {(document) => <DocumentDetail document={document} />}
    </RecordScreen>
  );
}
