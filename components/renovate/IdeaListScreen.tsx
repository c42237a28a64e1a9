import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Footnote } from '@/components/ui/Notice';
import { PendingIcon } from '@/components/ui/PendingIcon';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useSheetAction } from '@/components/ui/useSheetAction';
import { groupIdeasByStatus } from '@/domain/renovation/costs';
import { formatCost } from '@/domain/renovation/descriptions';
import { useHomeDatabase, useRecords } from '@/hooks/records';
import { useAction } from '@/hooks/useAction';
import { useRoomName } from '@/hooks/useRoomName';
import { removeIdea } from '@/services/renovate/renovationIdeas';
import { showUndoToast } from '@/stores/toastStore';
import type { RenovationIdea } from '@/types/records';

import { KIND_APPEARANCE } from './ideaAppearance';
import { IdeaSheet } from './IdeaSheet';
import { IdeaTotalCard } from './IdeaTotalCard';

function SavedIdeaSheet({
  idea,
  isOpen,
  onClose,
}: {
  idea: RenovationIdea;
  isOpen: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const database = useHomeDatabase();
  const { closeThen, runPendingAction } = useSheetAction(onClose);
  const restore = useAction((restoreIdea: () => Promise<void>) => restoreIdea());
  const remove = useAction(() => removeIdea(database, idea.id), {
    onSuccess: (restoreIdea) =>
      showUndoToast(t('renovate.removed', { title: t(`renovate.kinds.${idea.kind}.title`) }), () =>
        restore.run(restoreIdea),
      ),
  });
  const openPreview = (): void =>
    router.push({ pathname: '/renovate', params: { roomId: idea.roomId, kind: idea.kind } });
  return (
    <IdeaSheet
      idea={idea}
      isOpen={isOpen}
      onClose={onClose}
      onClosed={runPendingAction}
      renderActions={(hasUnsavedEdit) => (
        <View className="flex-row flex-wrap justify-center gap-2">
          <Button
            isCompact
            variant="secondary"
            icon="cube-outline"
            label={t('renovate.preview')}
            isDisabled={hasUnsavedEdit}
            onPress={() => closeThen(openPreview)}
          />
          <Button
            isCompact
            variant="danger"
            icon="trash-outline"
            label={t('renovate.remove')}
            onPress={() => closeThen(remove.run)}
          />
        </View>
      )}
    />
  );
}

export function IdeaListScreen(): ReactElement {
  const { t } = useTranslation();
  const getRoomName = useRoomName();
  const { data: ideas, isPending, isError, refetch } = useRecords('renovationIdea');
  const [sheet, setSheet] = useState<{ idea: RenovationIdea; isOpen: boolean } | null>(null);

  return (
    <Screen title={t('renovate.listTitle')}>
      {isPending && <Skeleton />}
      {isError && <ErrorState onRetry={() => void refetch()} />}
      {ideas?.length === 0 && (
        <EmptyState
          icon="color-wand-outline"
          title={t('renovate.emptyTitle')}
          message={t('renovate.emptyMessage')}
          action={{ label: t('renovate.browse'), onPress: () => router.dismissTo('/renovate') }}
        />
      )}
      {ideas && ideas.length > 0 && (
        <>
          <IdeaTotalCard ideas={ideas} />
          {groupIdeasByStatus(ideas).map((group) => (
            <Section key={group.status} title={t(`renovate.groups.${group.status}`)}>
              <RowGroup>
                {group.ideas.map((idea) => (
                  <ListRow
                    key={idea.id}
                    {...KIND_APPEARANCE[idea.kind]}
                    title={t(`renovate.kinds.${idea.kind}.title`)}
                    subtitle={getRoomName(idea.roomId)}
                    value={formatCost({ amount: idea.estCost, currency: idea.currency })}
                    trailing={<PendingIcon recordId={idea.id} />}
                    hasChevron
                    onPress={() => setSheet({ idea, isOpen: true })}
                  />
                ))}
              </RowGroup>
            </Section>
          ))}
          <Footnote icon="calculator-outline" message={t('renovate.listFootnote')} />
        </>
      )}
      {sheet && <SavedIdeaSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />}
    </Screen>
  );
}
