import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompanyHeader } from '@/components/inbox/CompanyHeader';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Company } from '@/domain/inbox/companies';
import { formatReceivedAt } from '@/domain/inbox/receivedAt';
import { useAllowedCompanyIds } from '@/hooks/inbox/useAllowedCompanyIds';
import { useSenderControl } from '@/hooks/inbox/useSenderControl';
import type { InboxMessage } from '@/types/records';

function ReplyCard({ reply, company }: { reply: InboxMessage; company: Company }): ReactElement {
  return (
    <Card>
      <CompanyHeader company={company} receivedAt={formatReceivedAt(new Date(reply.receivedAt), new Date())} />
      <Text selectable>{reply.body}</Text>
    </Card>
  );
}

interface RepliesSectionProps {
  replies: readonly InboxMessage[];
  company: Company;
  canReply: boolean;
}

export function RepliesSection({ replies, company, canReply }: RepliesSectionProps): ReactElement {
  const { t } = useTranslation();
  const isAllowed = useAllowedCompanyIds().has(company.id);
  const senderControl = useSenderControl();

  return (
    <Section title={t('fix.detail.replies')}>
      {!isAllowed && (
        <Notice
          icon="eye-off-outline"
          message={t('fix.detail.blocked', { company: company.name })}
          action={{ label: t('fix.detail.allow'), onPress: () => senderControl.setAllowed(company, true) }}
        />
      )}
      {isAllowed && replies.length === 0 && (
        <Notice icon="time-outline" message={t(canReply ? 'fix.detail.waiting' : 'fix.detail.noReplies')} />
      )}
      {replies.map((reply) => (
        <ReplyCard key={reply.id} reply={reply} company={company} />
      ))}
    </Section>
  );
}
