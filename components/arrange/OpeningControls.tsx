import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Footnote } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/components/ui/useFontScale';
import { getCornerDistance, resizeOpening, stepOpening, type OpeningSize } from '@/domain/arrange/openingEdits';
import { formatLength } from '@/domain/numbers';
import type { OpeningKind } from '@/domain/rooms/openings';
import type { ArrangeActions } from '@/hooks/arrange/useArrangeActions';
import type { Opening, Room } from '@/types/records';

import { ControlGroup } from './ControlGroup';

const ADDABLE_KINDS = ['window', 'door'] as const;
const KINDS = [...ADDABLE_KINDS, 'passage'] as const;

interface OpeningControlsProps {
  room: Room;
  opening: Opening | undefined;
  actions: ArrangeActions;
  onSelect: (openingId: string) => void;
}

function OpeningFields({
  room,
  opening,
  actions,
}: {
  room: Room;
  opening: Opening;
  actions: ArrangeActions;
}): ReactElement {
  const { t } = useTranslation();
  const cellClassName = useFontScale().isLargeText ? 'w-full' : 'grow basis-[45%]';
  const editOpening = (edit: Parameters<ArrangeActions['editOpening']>[2]): void =>
    void actions.editOpening(room.id, opening.id, edit);

  function renderSize(size: OpeningSize): ReactElement {
    const name = t(`arrange.sizes.${size}`);
    const resize = (direction: 1 | -1): void =>
      editOpening((owner, current) => resizeOpening(owner, current, size, direction));
    return (
      <View className={cellClassName}>
        <ControlGroup label={name}>
          <IconButton variant="plain" icon="remove" label={t('common.decrease', { name })} onPress={() => resize(-1)} />
          <Text variant="emphasis" aria-live="polite" className="shrink text-center">
            {formatLength(opening[size])}
          </Text>
          <IconButton variant="plain" icon="add" label={t('common.increase', { name })} onPress={() => resize(1)} />
        </ControlGroup>
      </View>
    );
  }

  const step = (direction: 1 | -1): void => editOpening((owner, current) => stepOpening(owner, current, direction));
  return (
    <View className="flex-row flex-wrap gap-x-2.5 gap-y-2">
      {renderSize('widthM')}
      {renderSize('heightM')}
      <View className={cellClassName}>
        <ControlGroup label={t('arrange.position')}>
          <IconButton
            variant="plain"
            icon="chevron-back"
            label={t('arrange.moveAnticlockwise')}
            onPress={() => step(-1)}
          />
          <Text variant="emphasis" aria-live="polite" className="shrink text-center">
            {formatLength(getCornerDistance(room, opening))}
          </Text>
          <IconButton
            variant="plain"
            icon="chevron-forward"
            label={t('arrange.moveClockwise')}
            onPress={() => step(1)}
          />
        </ControlGroup>
      </View>
      {opening.kind === 'window' ? renderSize('sillHeightM') : <View className={cellClassName} />}
    </View>
  );
}

export function OpeningControls({ room, opening, actions, onSelect }: OpeningControlsProps): ReactElement {
  const { t } = useTranslation();

  async function addOpening(kind: OpeningKind): Promise<void> {
    const openingId = await actions.addOpening(room.id, kind);
    if (openingId) onSelect(openingId);
  }

  return (
    <>
      {opening ? (
        <>
          <ChipRow>
            {KINDS.flatMap((kind) =>
              room.openings
                .filter((candidate) => candidate.kind === kind)
                .map(({ id }, index) => (
                  <Chip
                    key={id}
                    label={t(`arrange.numbered.${kind}`, { number: index + 1 })}
                    isSelected={id === opening.id}
                    onPress={() => onSelect(id)}
                  />
                )),
            )}
          </ChipRow>
          <OpeningFields room={room} opening={opening} actions={actions} />
        </>
      ) : (
        <Footnote icon="information-circle-outline" message={t('arrange.noOpenings', { name: room.name })} />
      )}
      <View className="flex-row flex-wrap items-center gap-2">
        {ADDABLE_KINDS.map((kind) => (
          <View key={kind} className="grow">
            <Button
              isCompact
              variant="secondary"
              label={t(`arrange.add.${kind}`)}
              onPress={() => void addOpening(kind)}
            />
          </View>
        ))}
        {opening && (
          <IconButton
            variant="danger"
            icon="trash-outline"
            label={t(`arrange.remove.${opening.kind}`)}
            onPress={() => void actions.editOpening(room.id, opening.id, () => null)}
          />
        )}
      </View>
    </>
  );
}
