import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { PayloadSheet } from '@/components/fix/PayloadSheet';
import { BlockSheet } from '@/components/inbox/BlockSheet';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { colors } from '@/config/theme';
import { buildFixPayload } from '@/domain/fix/payload';
import { usePayloadSources } from '@/hooks/fix/usePayloadSources';
import { usePdfSharing } from '@/hooks/fix/usePdfSharing';
import { useRequestSending } from '@/hooks/fix/useRequestSending';
import { useAllowedCompanyIds } from '@/hooks/inbox/useAllowedCompanyIds';
import { useCompanyLookup } from '@/hooks/inbox/useCompanies';
import { useSenderControl } from '@/hooks/inbox/useSenderControl';
import { showToast } from '@/stores/toastStore';

import { PdfButton } from './PdfButton';
import { RoomChecklist } from './RoomChecklist';
import { SendButton } from './SendButton';
import { StepScreen, type StepProps } from './StepScreen';

interface SharingStepProps extends Omit<StepProps, 'onContinue'> {
  /** Leaves the form and keeps the draft. */
  onDone: () => void;
}

/** Without a company in the draft, the main action shares the PDF. */
export function SharingStep({ draft, onChange, exits, onDone }: SharingStepProps): ReactElement {
  const { t } = useTranslation();
  const getCompany = useCompanyLookup();
  const allowedCompanyIds = useAllowedCompanyIds();
  const senderControl = useSenderControl();
  const sending = useRequestSending(draft.id);
  const sources = usePayloadSources();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);

  const company = draft.companyId === null ? null : getCompany(draft.companyId);
  const pdfSharing = usePdfSharing(() => showToast({ message: t('fix.pdf.madeForDraft', { company: company?.name }) }));
  const isReplyAllowed = company !== null && allowedCompanyIds.has(company.id);
  const payload = sources && buildFixPayload(draft, sources);
  const message = company ? t('fix.sharing.message', { company: company.name }) : t('fix.sharing.pdfMessage');
  // The payload is on its way, so the screen must not show other choices than those being sent.
  const changeChoices: StepProps['onChange'] = (change) => {
    if (!sending.isSending) onChange(change);
  };

  if (!sources || !payload) {
    return (
      <StepScreen step="sharing" message={message} exits={exits} footer={null}>
        <Skeleton />
      </StepScreen>
    );
  }

  const footer = company ? (
    <SendButton company={company} payload={payload} isReplyAllowed={isReplyAllowed} sending={sending} />
  ) : (
    <PdfButton payload={payload} onDone={onDone} />
  );

  return (
    <StepScreen step="sharing" message={message} exits={exits} footer={footer}>
      <RoomChecklist draft={draft} sources={sources} onChange={changeChoices} />
      <RowGroup>
        {sources.address !== '' && (
          <SwitchRow
            title={t('fix.sharing.address')}
            subtitle={sources.address}
            isOn={draft.isAddressShared}
            onChange={(isAddressShared) => changeChoices(() => ({ isAddressShared }))}
          />
        )}
        <SwitchRow
          title={t('fix.sharing.email')}
          subtitle={sources.email}
          isOn={draft.isEmailShared}
          onChange={(isEmailShared) => changeChoices(() => ({ isEmailShared }))}
        />
        {company && (
          <SwitchRow
            title={t('fix.sharing.reply')}
            subtitle={t('fix.sharing.replyHint')}
            isOn={isReplyAllowed}
            onChange={(isAllowed) => senderControl.setAllowed(company, isAllowed)}
          />
        )}
        <ListRow title={t('fix.sharing.preview')} onPress={() => setIsPreviewOpen(true)} />
        {company && (
          <ListRow
            title={t('fix.sharing.pdf')}
            trailing={
              pdfSharing.isPending ? (
                <ActivityIndicator aria-hidden color={colors.primary} />
              ) : (
                <Icon name="share-outline" color="muted" />
              )
            }
            onPress={() => pdfSharing.run(payload)}
          />
        )}
      </RowGroup>
      <PayloadSheet
        title={t('fix.payload.previewTitle')}
        payload={payload}
        isOpen={isPreviewOpen}
        onClose={() => setIsPreviewOpen(false)}
      />
      <BlockSheet control={senderControl} />
    </StepScreen>
  );
}
