import { useState } from 'react';

import type { BinGroup } from '@/domain/reminders/binGroups';
import { BinCalendarError } from '@/domain/reminders/parseBinCalendar';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useHome } from '@/hooks/useHome';
import { t } from '@/i18n';
import { getErrorMessage } from '@/services/errorMessages';
import { readBinCalendar } from '@/services/reminders/binImport';

/** Downloads often carry no calendar MIME type, and a filter would hide them. */
const ACCEPTED_MIME_TYPES = ['*/*'];
const MAX_DETAIL_LENGTH = 80;

interface BinCalendarFile {
  /** From the last file that had any. A refused file leaves them, and the choices made for them. */
  bins: BinGroup[];
  errorMessage: string | null;
  isReading: boolean;
  chooseFile: () => void;
}

function describeError(error: Error): string {
  if (!(error instanceof BinCalendarError)) return getErrorMessage(error);
  return t(`plan.import.errors.${error.code}`, { detail: error.detail.slice(0, MAX_DETAIL_LENGTH) });
}

export function useBinCalendarFile(): BinCalendarFile {
  const { filePicker } = useAdapters();
  const { timeZone } = useHome();
  const [bins, setBins] = useState<BinGroup[]>([]);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const { run: chooseFile, isPending: isReading } = useAction(
    async () => {
      const file = await filePicker.pickDocument(ACCEPTED_MIME_TYPES);
      if (!file) return;
      const fileBins = await readBinCalendar(filePicker, file, { timeZone, now: new Date() });
      if (fileBins.length > 0) setBins(fileBins);
      setErrorMessage(fileBins.length > 0 ? null : t('plan.import.errors.empty'));
    },
    { onError: (error) => setErrorMessage(describeError(error)) },
  );
  return { bins, errorMessage, isReading, chooseFile };
}
