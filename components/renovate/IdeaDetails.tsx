import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Footnote } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { formatArea } from '@/domain/numbers';
import { estimateCost, GUIDE_CURRENCY } from '@/domain/renovation/costs';
import { describeCostBasis, describePlan, formatCost } from '@/domain/renovation/descriptions';
import type { RenovationPlan } from '@/domain/renovation/plan';
import { useHomeDatabase } from '@/hooks/records';
import { useAction } from '@/hooks/useAction';
import { useHome } from '@/hooks/useHome';
import { addIdea } from '@/services/renovate/renovationIdeas';
import type { RenovationIdea, Room } from '@/types/records';

import { STATUS_APPEARANCE } from './ideaAppearance';
import { IdeaSheet, type IdeaDraft } from './IdeaSheet';

interface IdeaDetailsProps {
  room: Room;
  plan: RenovationPlan;
  savedIdea: RenovationIdea | undefined;
  /** Scrolls with the details. */
  header: ReactNode;
}

/** What the work is and what it may cost, above the button that puts it on the list. */
export function IdeaDetails({ room, plan, savedIdea, header }: IdeaDetailsProps): ReactElement {
  const { t } = useTranslation();
  const database = useHomeDatabase();
  const home = useHome();
  const [isEditing, setIsEditing] = useState(false);
  const estimate = estimateCost(plan);
  const idea: IdeaDraft = savedIdea ?? {
    roomId: room.id,
    kind: plan.kind,
    estCost: estimate.amount,
    currency: GUIDE_CURRENCY,
    status: 'idea',
  };
  const isEstimate = idea.estCost === estimate.amount && idea.currency === GUIDE_CURRENCY;
  const costLabel = t(isEstimate ? 'renovate.roughCost' : 'renovate.yourCost');
  const amount = formatCost({ amount: idea.estCost, currency: idea.currency });
  const add = useAction(() => addIdea(database, idea));

  return (
    <>
      <ScrollView contentContainerClassName="gap-2.5 px-page pb-2">
        {header}
        <View className="mt-1 flex-row items-start justify-between gap-3">
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text role="heading" variant="heading">
                {t(`renovate.kinds.${plan.kind}.title`)}
              </Text>
              {savedIdea && (
                <Tag label={t(`renovate.statuses.${idea.status}`)} tone={STATUS_APPEARANCE[idea.status].tone} />
              )}
            </View>
            <Text variant="caption" color="muted" numberOfLines={2}>{`${room.name} · ${formatArea(room.areaM2)}`}</Text>
          </View>
          <Pressable
            role="button"
            aria-label={t('renovate.editCost', { label: costLabel, amount })}
            onPress={() => setIsEditing(true)}
            className="min-h-target max-w-[55%] items-end active:opacity-60"
          >
            <Text variant="heading">{amount}</Text>
            <View className="flex-row items-center gap-1">
              <Text variant="caption" color="primary">
                {costLabel}
              </Text>
              <Icon name="create-outline" size={14} color="primary" />
            </View>
          </Pressable>
        </View>
        <Text color="secondary">{describePlan(plan)}</Text>
        <Footnote icon="calculator-outline" message={describeCostBasis(plan.kind, estimate, home.currency)} />
      </ScrollView>
      <View className="px-page pt-1">
        {savedIdea ? (
          <Button
            variant="secondary"
            icon="checkmark-circle"
            label={t('renovate.seeList')}
            onPress={() => router.push('/renovate/ideas')}
          />
        ) : (
          <Button label={t('renovate.add')} isLoading={add.isPending} onPress={add.run} />
        )}
      </View>
      <IdeaSheet idea={idea} isOpen={isEditing} onClose={() => setIsEditing(false)} />
    </>
  );
}
