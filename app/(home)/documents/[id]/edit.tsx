import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentFormScreen } from '@/components/homeFile/DocumentFormScreen';
import { RecordScreen } from '@/components/layout/RecordScreen';
import { getChangedFields } from '@/domain/changedFields';
import { type DocumentFields, getDocumentValues } from '@/domain/homeFile/documentForm';
import { useHomeDatabase } from '@/hooks/records';
import { useRouteRecord } from '@/hooks/useRouteRecord';
import { updateDocument } from '@/services/homeFile/documents';
import type { HomeDocument } from '@/types/records';

function DocumentEditor({ document }: { document: HomeDocument }): ReactElement {
  const { t } = useTranslation();
  const database = useHomeDatabase();
  const [original] = useState(document);
  return (
    <DocumentFormScreen
      title={t('homeFile.document.editAction')}
      initialValues={getDocumentValues(original)}
      currency={original.currency}
      onSave={(fields) => updateDocument(database, original.id, getChangedFields<DocumentFields>(original, fields))}
    />
  );
}

export default function EditDocumentRoute(): ReactElement {
  return (
    <RecordScreen query={useRouteRecord('document')}>
      {(document) => <DocumentEditor document={document} />}
    </RecordScreen>
  );
}
