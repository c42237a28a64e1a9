import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { RecordQuery } from '@/db/recordQuery';
import { usePagedRecords } from '@/hooks/usePagedRecords';

import { DocumentRow } from './DocumentRow';

const PAGE_SIZE = 10;

interface DocumentsSectionProps {
  query: RecordQuery<'document'>;
  onAdd: () => void;
}

/** The documents of one room or appliance, inside a scrolling screen. */
export function DocumentsSection({ query, onAdd }: DocumentsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { records: documents = [], hasMore, loadMore, isError, retry } = usePagedRecords('document', query, PAGE_SIZE);

  return (
    <Section title={t('homeFile.documents')}>
      {isError && <ErrorState onRetry={retry} />}
      <RowGroup>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
        <ListRow title={t('homeFile.addDocument')} titleColor="primary" icon="add" hasChevron={false} onPress={onAdd} />
      </RowGroup>
      {hasMore && <Button isCompact variant="plain" label={t('homeFile.showMore')} onPress={loadMore} />}
    </Section>
  );
}
