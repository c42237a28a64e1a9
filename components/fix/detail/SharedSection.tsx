import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { PayloadSheet } from '@/components/fix/PayloadSheet';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Footnote } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { colors } from '@/config/theme';
import { summarizePayload } from '@/domain/fix/describe';
import { copyToDraft } from '@/domain/fix/draft';
import type { FixPayload } from '@/domain/fix/payload';
import type { CompanyAccess } from '@/hooks/fix/useCompanyAccess';
import { usePdfSharing } from '@/hooks/fix/usePdfSharing';
import { useHomeDatabase } from '@/hooks/records';
import { useAction } from '@/hooks/useAction';
import { showToast } from '@/stores/toastStore';
import type { FixRequest } from '@/types/records';

interface SharedSectionProps {
  request: FixRequest;
  payload: FixPayload;
  companyName: string;
  access: CompanyAccess;
}

export function SharedSection({ request, payload, companyName, access }: SharedSectionProps): ReactElement {
  const { t } = useTranslation();
  const { repositories } = useHomeDatabase();
  const [isPayloadOpen, setIsPayloadOpen] = useState(false);
  const pdfSharing = usePdfSharing(() => showToast({ message: t('common.pdfMade') }));
  const copy = useAction(() => repositories.fixRequest.create(copyToDraft(request, new Date())), {
    onSuccess: (draft) => router.push(`/fix/new?draftId=${draft.id}`),
  });

  return (
    <Section title={t('fix.detail.sentGroup')}>
      <RowGroup>
        <ListRow
          icon="eye-outline"
          title={t('fix.detail.seeSent')}
          subtitle={summarizePayload(payload)}
          onPress={() => setIsPayloadOpen(true)}
        />
        <ListRow
          icon="share-outline"
          title={t('fix.sharing.pdf')}
          trailing={pdfSharing.isPending && <ActivityIndicator aria-hidden color={colors.primary} />}
          onPress={() => pdfSharing.run(payload)}
        />
        <ListRow icon="copy-outline" title={t('fix.detail.copy')} onPress={() => copy.run()} />
      </RowGroup>
      <Footnote
        icon={access === 'ended' ? 'lock-closed-outline' : 'lock-open-outline'}
        message={t(`fix.detail.access.${access}`, { company: companyName })}
      />
      <PayloadSheet
        title={t('fix.payload.sentTitle')}
        payload={payload}
        isOpen={isPayloadOpen}
        onClose={() => setIsPayloadOpen(false)}
      />
    </Section>
  );
}
