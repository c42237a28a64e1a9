import type { ReactElement } from 'react';

import { CostFormScreen } from '@/components/costs/CostFormScreen';
import { RecordScreen } from '@/components/layout/RecordScreen';
import { useRouteRecord } from '@/hooks/useRouteRecord';

export default function CostRoute(): ReactElement {
  return <RecordScreen query={useRouteRecord('costLine')}>{(line) => <CostFormScreen line={line} />}</RecordScreen>;
}
