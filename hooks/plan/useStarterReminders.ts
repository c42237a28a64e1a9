import { useQuery } from '@tanstack/react-query';

import { listStarterReminders, type StarterReminder } from '@/domain/reminders/starterReminders';
import { getRecordsKey, LOCAL_QUERY_OPTIONS, useHomeDatabase, useRecords } from '@/hooks/records';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { showUndoToast } from '@/stores/toastStore';
import type { Reminder } from '@/types/records';

const HIDDEN_STARTERS_KEY = 'hiddenStarterReminders';

interface StarterReminders {
  starters: StarterReminder[];
  /** Hides the present suggestions on this device. A fixture that is added later still brings its own. */
  hideStarters: () => void;
}

export function useStarterReminders(reminders: readonly Reminder[]): StarterReminders {
  const database = useHomeDatabase();
  const { data: fixtures } = useRecords('fixture');
  const { data: hiddenKeys, refetch } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...getRecordsKey(database, 'fixture'), HIDDEN_STARTERS_KEY],
    queryFn: async () => (await database.keyValues.get<string[]>(HIDDEN_STARTERS_KEY)) ?? [],
  });
  const { run: setHiddenKeys } = useAction((keys: string[]) => database.keyValues.set(HIDDEN_STARTERS_KEY, keys), {
    onSuccess: () => void refetch(),
  });

  const starters =
    fixtures && hiddenKeys
      ? listStarterReminders(fixtures, reminders).filter(({ key }) => !hiddenKeys.includes(key))
      : [];
  return {
    starters,
    hideStarters() {
      setHiddenKeys([...(hiddenKeys ?? []), ...starters.map(({ key }) => key)]);
      showUndoToast(t('plan.starters.hidden'), () => setHiddenKeys(hiddenKeys ?? []));
    },
  };
}
