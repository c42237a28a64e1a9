import { useFixBackgroundTasks } from '@/hooks/fix/useFixBackgroundTasks';
import { useInboxBackgroundTasks } from '@/hooks/inbox/useInboxBackgroundTasks';
import { usePickerRecovery } from '@/hooks/media/usePickerRecovery';
import { useReminderNotifications } from '@/hooks/plan/useReminderNotifications';

/** Runs the features' background work for as long as a home is open. */
export function BackgroundTasks(): null {
  useReminderNotifications();
  useInboxBackgroundTasks();
  useFixBackgroundTasks();
  usePickerRecovery();
  return null;
}
