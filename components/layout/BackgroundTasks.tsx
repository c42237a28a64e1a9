import { useFixBackgroundTasks } from '@/hooks/fix/useFixBackgroundTasks';
import { useInboxBackgroundTasks } from '@/hooks/inbox/useInboxBackgroundTasks';
import { usePickerRecovery } from '@/hooks/media/usePickerRecovery';
import { useReminderNotifications } from '@/hooks/plan/useReminderNotifications';
import { useSchemeList } from '@/hooks/schemes/useSchemes';

/** Runs the features' background work for as long as a home is open. */
export function BackgroundTasks(): null {
  useReminderNotifications();
  useInboxBackgroundTasks();
  useFixBackgroundTasks();
  usePickerRecovery();
  // Caches the list for offline use.
  useSchemeList();
  return null;
}
