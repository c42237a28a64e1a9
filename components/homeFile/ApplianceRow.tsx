import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { PendingIcon } from '@/components/ui/PendingIcon';
import { formatCalendarDate } from '@/domain/dates';
import type { Appliance } from '@/types/records';

import { getApplianceIcon } from './applianceIcons';
import { WarrantyTag } from './WarrantyTag';

interface ApplianceRowProps {
  appliance: Appliance;
  /** Omitted in a list of one room, where the brand replaces it. */
  roomName?: string;
}

export function ApplianceRow({ appliance, roomName }: ApplianceRowProps): ReactElement {
  const { id, name, brand, purchaseDate, warrantyEnd } = appliance;
  const details = [roomName ?? brand, purchaseDate && formatCalendarDate(purchaseDate, 'MMM yyyy')];
  return (
    <ListRow
      title={name}
      subtitle={details.filter(Boolean).join(' · ')}
      icon={getApplianceIcon(name)}
      tag={warrantyEnd && <WarrantyTag warrantyEnd={warrantyEnd} />}
      trailing={<PendingIcon recordId={id} />}
      hasChevron={warrantyEnd === null}
      onPress={() => router.push(`/appliances/${id}`)}
    />
  );
}
