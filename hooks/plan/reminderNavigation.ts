import { router } from 'expo-router';

import type { Occurrence } from '@/domain/reminders/occurrences';

/** A stored instance is opened by id alone, because rescheduling it changes its index. */
export function openOccurrence(occurrence: Pick<Occurrence, 'reminderId' | 'occurrenceIndex' | 'isProjected'>): void {
  const { reminderId: id, occurrenceIndex, isProjected } = occurrence;
  router.push({ pathname: '/reminders/[id]', params: isProjected ? { id, occurrence: occurrenceIndex } : { id } });
}
