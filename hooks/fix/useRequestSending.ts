import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FixPayload } from '@/domain/fix/payload';
import type { Company } from '@/domain/inbox/companies';
import { useAction } from '@/hooks/useAction';
import { useHomeSession } from '@/hooks/useHomeSession';
import { getFixErrorMessage } from '@/services/fix/errorMessages';
import { showToast } from '@/stores/toastStore';

interface Submission {
  company: Company;
  payload: FixPayload;
  /** True only when the resident chose "Allow replies and send". Sending never changes the permission otherwise. */
  allowsReplies: boolean;
}

export interface RequestSending {
  send: (submission: Submission) => void;
  isSending: boolean;
  errorMessage: string | null;
}

export function useRequestSending(id: string): RequestSending {
  const { t } = useTranslation();
  const { services } = useHomeSession();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const { run, isPending } = useAction(
    async ({ company, payload, allowsReplies }: Submission) => {
      setErrorMessage(null);
      if (allowsReplies) await services.companies.setSenderAllowed(company.id, true);
      await services.fixRequests.sendRequest(id, company.id, payload);
    },
    {
      onSuccess: (_result, { company }) => showToast({ message: t('fix.sharing.sent', { company: company.name }) }),
      onError: (error) => setErrorMessage(getFixErrorMessage(error)),
    },
  );
  return { send: run, isSending: isPending, errorMessage };
}
