import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Panel } from '@/components/layout/Panel';
import { RecordScreen } from '@/components/layout/RecordScreen';
import { SceneScreen, type SceneFrame } from '@/components/layout/SceneScreen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useBottomPadding } from '@/components/layout/useBottomPadding';
import { NoRoomsScreen } from '@/components/scene/NoRoomsScreen';
import { SceneCover } from '@/components/scene/SceneCover';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { planRenovation, suggestRenovationKind, type RenovationKind } from '@/domain/renovation/plan';
import { useRecords } from '@/hooks/records';
import { useRoomChoice, type RoomChoice } from '@/hooks/scene/useRoomChoice';
import { useRooms } from '@/hooks/useHome';
import type { RenovationIdea } from '@/types/records';

import { IdeaCards } from './IdeaCards';
import { IdeaDetails } from './IdeaDetails';
import { PreviewControls } from './PreviewControls';
import { RenovateScene } from './RenovateScene';

const PANEL_CONTENT_HEIGHT = 326;
const MAXIMUM_PANEL_FRACTION = 0.46;
const CONTROLS_GAP = 10;
/** The room's front corner may extend between the two controls above the panel. */
const CONTROLS_INSET = 46;

interface RenovateWorkspaceProps {
  choice: RoomChoice;
  ideas: readonly RenovationIdea[];
  initialKind?: RenovationKind;
}

function RenovateWorkspace({ choice, ideas, initialKind }: RenovateWorkspaceProps): ReactElement {
  const { t } = useTranslation();
  const { room, floorRooms } = choice;
  const bottomPadding = useBottomPadding();
  const [chosenKind, setChosenKind] = useState(initialKind);
  const [isAfter, setIsAfter] = useState(true);
  const [position, setPosition] = useState<'lowered' | 'raised'>('lowered');
  const furniture = useRecords('furnitureItem').data;
  const fixtures = useRecords('fixture').data;
  const kind = chosenKind ?? suggestRenovationKind(room.name);
  const plan = useMemo(() => planRenovation(kind, room, floorRooms), [kind, room, floorRooms]);

  function getPanelHeight({ height }: SceneFrame): number {
    return Math.min(PANEL_CONTENT_HEIGHT + bottomPadding, height * MAXIMUM_PANEL_FRACTION);
  }

  function selectKind(newKind: RenovationKind): void {
    setChosenKind(newKind);
    setIsAfter(true);
  }

  const cards = <IdeaCards selectedKind={kind} onSelect={selectKind} />;
  const sceneLabel = t(`renovate.sceneLabel.${isAfter && plan ? 'after' : 'before'}`, {
    room: room.name,
    title: t(`renovate.kinds.${kind}.title`),
  });

  return (
    <SceneScreen
      header={
        <ScreenHeader
          title={t('renovate.title')}
          headerAction={
            <IconButton
              icon="list-outline"
              label={t('renovate.listTitle')}
              onPress={() => router.push('/renovate/ideas')}
            />
          }
        />
      }
      renderScene={(frame) => (
        <>
          <RenovateScene
            room={room}
            neighborRooms={floorRooms}
            furniture={furniture ?? []}
            fixtures={fixtures}
            plan={plan}
            isAfter={isAfter}
            insets={{ top: frame.headerHeight, bottom: getPanelHeight(frame) + CONTROLS_INSET }}
            accessibilityLabel={sceneLabel}
          />
          <SceneCover isVisible={position === 'raised'} />
        </>
      )}
      renderOverlay={(frame) => (
        <>
          <PreviewControls
            choice={choice}
            bottom={getPanelHeight(frame) + CONTROLS_GAP}
            isAfter={plan && isAfter}
            onAfterChange={setIsAfter}
          />
          <Panel
            heights={{ lowered: getPanelHeight(frame), raised: frame.height - frame.headerHeight }}
            position={position}
            onPositionChange={setPosition}
          >
            <View className="flex-1 pt-3" style={{ paddingBottom: bottomPadding }}>
              {plan ? (
                <IdeaDetails
                  room={room}
                  plan={plan}
                  savedIdea={ideas.find((idea) => idea.roomId === room.id && idea.kind === kind)}
                  header={cards}
                />
              ) : (
                <ScrollView contentContainerClassName="gap-4 px-page">
                  {cards}
                  <Notice message={t(`renovate.kinds.${kind}.unavailable`, { room: room.name })} />
                </ScrollView>
              )}
            </View>
          </Panel>
        </>
      )}
    />
  );
}

export function RenovateScreen({
  initialRoomId,
  initialKind,
}: {
  initialRoomId?: string;
  initialKind?: RenovationKind;
}): ReactElement {
  const { t } = useTranslation();
  const kitchen = useRooms().find(({ name }) => suggestRenovationKind(name) === 'kitchen');
  const choice = useRoomChoice(initialRoomId ?? kitchen?.id);
  const ideasQuery = useRecords('renovationIdea');
  if (!choice)
    return <NoRoomsScreen title={t('renovate.title')} icon="color-wand-outline" message={t('renovate.noRooms')} />;
  return (
    <RecordScreen query={ideasQuery}>
      {(ideas) => <RenovateWorkspace choice={choice} ideas={ideas} initialKind={initialKind} />}
    </RecordScreen>
  );
}
