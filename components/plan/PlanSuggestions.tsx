import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { capitalizeText, describeRepeat } from '@/domain/reminders/labels';
import { useStarterReminders } from '@/hooks/plan/useStarterReminders';
import type { Reminder } from '@/types/records';

export function PlanSuggestions({ reminders }: { reminders: readonly Reminder[] }): ReactElement {
  const { t } = useTranslation();
  const { starters, hideStarters } = useStarterReminders(reminders);
  return (
    <>
      {starters.length > 0 && (
        <Section
          title={t('plan.starters.title')}
          action={{
            label: t('plan.starters.hide'),
            accessibilityLabel: t('plan.starters.hideLabel'),
            onPress: hideStarters,
          }}
        >
          <RowGroup>
            {starters.map((starter) => (
              <ListRow
                key={starter.key}
                icon="bulb-outline"
                title={starter.title}
                subtitle={capitalizeText(describeRepeat(starter))}
                trailing={<Icon name="add" size={22} color="primary" />}
                onPress={() =>
                  router.push({
                    pathname: '/reminders/new',
                    params: { starter: starter.key, roomId: starter.roomId ?? undefined },
                  })
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <RowGroup>
        <ListRow
          icon="download-outline"
          title={t('plan.import.entry')}
          subtitle={t('plan.import.entryAdvice')}
          onPress={() => router.push('/reminders/import')}
        />
      </RowGroup>
    </>
  );
}
