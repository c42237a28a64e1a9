import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Panel } from '@/components/layout/Panel';
import { Notice } from '@/components/ui/Notice';
import { pointerStyles } from '@/components/ui/styles';
import type { Point } from '@/domain/geometry';
import type { SceneItem } from '@/domain/scene/types';
import type { FurnishEditor, FurnishMessage } from '@/hooks/furnish/useFurnishEditor';

import { FurnitureCatalog } from './FurnitureCatalog';
import { ItemControls } from './ItemControls';
import { ItemSizeSheet, type SizeRequest } from './ItemSizeSheet';

const NOTICE_GAP = 10;

export type PanelPosition = 'lowered' | 'raised';

interface FurnishPanelProps {
  heights: Record<PanelPosition, number>;
  position: PanelPosition;
  onPositionChange: (position: PanelPosition) => void;
  editor: FurnishEditor;
  items: readonly SceneItem[];
  selectedItem: SceneItem | undefined;
  onMove: (item: SceneItem, screenDirection: Point) => void;
}

/** The catalogue, or the selected item's controls, with the outcome of the last action above. */
export function FurnishPanel({
  heights,
  position,
  onPositionChange,
  editor,
  items,
  selectedItem,
  onMove,
}: FurnishPanelProps): ReactElement {
  const { t } = useTranslation();
  const [sizeSheet, setSizeSheet] = useState<{ request: SizeRequest; isOpen: boolean } | null>(null);
  const askForSize = (request: SizeRequest): void => setSizeSheet({ request, isOpen: true });

  function getMessageAction(message: FurnishMessage): { label: string; onPress: () => void } | undefined {
    if (message.type === 'removed') return { label: t('common.undo'), onPress: editor.undo };
    const item = message.refusedItem;
    return (
      item && {
        label: t('furnish.changeSize'),
        onPress: () => askForSize({ ...item, onSubmit: (size) => editor.add({ ...item, ...size }) }),
      }
    );
  }

  return (
    <>
      {editor.message && (
        <View
          className="absolute w-full max-w-content self-center px-page"
          style={[pointerStyles.boxNone, { bottom: heights.lowered + NOTICE_GAP }]}
        >
          <Notice
            message={editor.message.text}
            tone={editor.message.type === 'failed' ? 'danger' : 'warning'}
            action={getMessageAction(editor.message)}
          />
        </View>
      )}
      <Panel heights={heights} position={position} onPositionChange={onPositionChange}>
        {selectedItem ? (
          <ItemControls
            item={selectedItem}
            onEdit={(edit) => editor.edit(selectedItem.id, edit)}
            onMove={(direction) => onMove(selectedItem, direction)}
            onTypeSize={() =>
              askForSize({
                ...selectedItem,
                onSubmit: (size) => editor.edit(selectedItem.id, { type: 'resize', ...size }),
              })
            }
            onDone={() => editor.select(null)}
          />
        ) : (
          <FurnitureCatalog
            items={items}
            isExpanded={position === 'raised'}
            onExpandedChange={(isExpanded) => onPositionChange(isExpanded ? 'raised' : 'lowered')}
            onAdd={(item) => {
              onPositionChange('lowered');
              editor.add(item);
            }}
            onSelect={(itemId) => {
              onPositionChange('lowered');
              editor.select(itemId);
            }}
          />
        )}
      </Panel>
      {sizeSheet && <ItemSizeSheet {...sizeSheet} onClose={() => setSizeSheet({ ...sizeSheet, isOpen: false })} />}
    </>
  );
}
