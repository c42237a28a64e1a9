import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentFormScreen } from '@/components/homeFile/DocumentFormScreen';
import { getNewDocumentValues } from '@/domain/homeFile/documentForm';
import { useHomeDatabase } from '@/hooks/records';
import { useHome } from '@/hooks/useHome';
import { addDocument } from '@/services/homeFile/documents';

export default function NewDocumentRoute(): ReactElement {
  const { t } = useTranslation();
  const { roomId, applianceId } = useLocalSearchParams<{ roomId?: string; applianceId?: string }>();
  const database = useHomeDatabase();
  const { currency } = useHome();
  return (
    <DocumentFormScreen
      title={t('homeFile.addDocument')}
      initialValues={getNewDocumentValues(roomId || null, applianceId || null)}
      currency={currency}
      onSave={(fields) => addDocument(database, fields)}
    />
  );
}
