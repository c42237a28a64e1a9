import { useState } from 'react';

import type { Company } from '@/domain/inbox/companies';
import { useAction } from '@/hooks/useAction';
import { useHomeSession } from '@/hooks/useHomeSession';
import { listAccessibleRequests } from '@/services/inbox/senderPermissions';

export interface SenderControl {
  /** Asks first when blocking would end the company's access to a request, which allowing it again does not undo. */
  setAllowed: (company: Company, isAllowed: boolean) => void;
  confirmation: { isOpen: boolean; company: Company; requestCount: number } | null;
  confirmBlock: () => void;
  closeConfirmation: () => void;
}

interface PermissionChange {
  company: Company;
  isAllowed: boolean;
  isConfirmed: boolean;
}

export function useSenderControl(onBlocked?: (company: Company) => void): SenderControl {
  const { database, services } = useHomeSession();
  const [confirmation, setConfirmation] = useState<SenderControl['confirmation']>(null);

  const change = useAction(async ({ company, isAllowed, isConfirmed }: PermissionChange) => {
    const requestCount = isAllowed || isConfirmed ? 0 : (await listAccessibleRequests(database, company.id)).length;
    if (requestCount > 0) {
      setConfirmation({ isOpen: true, company, requestCount });
      return;
    }
    await services.companies.setSenderAllowed(company.id, isAllowed);
    if (!isAllowed) onBlocked?.(company);
  });

  return {
    setAllowed: (company, isAllowed) => change.run({ company, isAllowed, isConfirmed: false }),
    confirmation,
    confirmBlock() {
      if (confirmation) change.run({ company: confirmation.company, isAllowed: false, isConfirmed: true });
    },
    closeConfirmation: () => setConfirmation(confirmation && { ...confirmation, isOpen: false }),
  };
}
