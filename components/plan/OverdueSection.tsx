import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import type { Occurrence } from '@/domain/reminders/occurrences';

import { OccurrenceRows, type PlanContext } from './OccurrenceRows';

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_STEP = 30;

export function OverdueSection({ overdue, context }: { overdue: Occurrence[]; context: PlanContext }): ReactElement {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = overdue.length - rowCount;
  return (
    <Section
      title={t('plan.overdue')}
      color="danger"
      action={{
        label: t('plan.skipAhead'),
        accessibilityLabel: t('plan.skipAheadLabel'),
        onPress: () => context.actions.skipOverdue(overdue.map(({ reminderId }) => reminderId)),
      }}
    >
      <OccurrenceRows occurrences={overdue.slice(0, rowCount)} context={context} />
      {hiddenCount > 0 && (
        <Button
          isCompact
          variant="plain"
          label={t('plan.showMoreOverdue', { count: hiddenCount })}
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </Section>
  );
}
