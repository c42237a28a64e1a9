import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useRecords } from '@/hooks/records';

import { ApplianceRow } from './ApplianceRow';
import { DocumentsSection } from './DocumentsSection';
import { openNewAppliance, openNewDocument } from './navigation';
import { RoomPhotos } from './RoomPhotos';

/** The Home File's part of Room detail: sibling sections for a column with the page margin. */
export function RoomFileSections({ roomId }: { roomId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: appliances = [] } = useRecords('appliance', { roomId });

  return (
    <>
      <Section title={t('homeFile.appliances')}>
        <RowGroup>
          {appliances.map((appliance) => (
            <ApplianceRow key={appliance.id} appliance={appliance} />
          ))}
          <ListRow
            title={t('homeFile.addAppliance')}
            titleColor="primary"
            icon="add"
            hasChevron={false}
            onPress={() => openNewAppliance(roomId)}
          />
        </RowGroup>
      </Section>
      <DocumentsSection query={{ roomId }} onAdd={() => openNewDocument(roomId)} />
      <RoomPhotos roomId={roomId} />
    </>
  );
}
