import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { formatAppointment } from '@/domain/fix/describe';
import { useStatusChange } from '@/hooks/fix/useStatusChange';
import { useHome } from '@/hooks/useHome';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { FixRequest } from '@/types/records';

import { ScheduleSheet } from './ScheduleSheet';

interface StatusActionsProps {
  request: FixRequest;
  companyName: string;
  hasAccess: boolean;
  proposedDate: Date | null;
}

function SchedulingActions({
  request,
  proposedDate,
  onEnterDate,
}: StatusActionsProps & { onEnterDate: () => void }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useHome();
  const isOnline = useIsOnline();
  const { run, isPending } = useStatusChange(request.id);

  return (
    <>
      {proposedDate && (
        <Button
          label={t('fix.schedule.accept', { date: formatAppointment(proposedDate, timeZone) })}
          isDisabled={!isOnline}
          isLoading={isPending}
          onPress={() => run({ status: 'scheduled', scheduledAt: proposedDate.toISOString() })}
        />
      )}
      <Button
        variant={proposedDate ? 'plain' : 'primary'}
        isCompact={proposedDate !== null}
        label={t(proposedDate ? 'fix.schedule.chooseOther' : 'fix.schedule.choose')}
        isDisabled={!isOnline}
        onPress={onEnterDate}
      />
    </>
  );
}

/** A sent request can be cancelled, and a scheduled one closed. */
function FinishingAction({ request, companyName }: StatusActionsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { run, isPending } = useStatusChange(request.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const action = request.status === 'sent' ? 'cancel' : 'close';

  return (
    <>
      <Button
        variant={action === 'cancel' ? 'danger' : 'primary'}
        label={t(`fix.${action}.action`)}
        isDisabled={!isOnline}
        isLoading={isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t(`fix.${action}.title`)}
        message={t(`fix.${action}.message`, { company: companyName })}
        safeLabel={t(`fix.${action}.keep`)}
        destructiveLabel={t(`fix.${action}.confirm`)}
        onConfirm={() => run({ status: action === 'cancel' ? 'cancelled' : 'closed' })}
      />
    </>
  );
}

/** The next step of a request that is not finished. */
export function StatusActions(props: StatusActionsProps): ReactElement {
  const { t } = useTranslation();
  const { request, companyName, hasAccess } = props;
  const isOnline = useIsOnline();
  const [isEnteringDate, setIsEnteringDate] = useState(false);
  const isAnswered = request.status === 'answered';
  return (
    <>
      {!isOnline && <Notice icon="cloud-offline-outline" message={t('fix.detail.offline')} />}
      {isAnswered ? (
        <SchedulingActions {...props} onEnterDate={() => setIsEnteringDate(true)} />
      ) : (
        <FinishingAction {...props} />
      )}
      <ScheduleSheet
        isOpen={isEnteringDate && isAnswered}
        onClose={() => setIsEnteringDate(false)}
        requestId={request.id}
        message={hasAccess ? t('fix.schedule.message', { company: companyName }) : t('fix.schedule.privateMessage')}
      />
    </>
  );
}
