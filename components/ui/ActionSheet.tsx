import type { ReactElement } from 'react';

import { RowGroup } from './Card';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';
import { useSheetAction } from './useSheetAction';

export interface SheetMenuAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  actions: readonly SheetMenuAction[];
}

/** A menu. The chosen action runs after the sheet has closed, so it may open a picker or another sheet. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps): ReactElement {
  const { closeThen, runPendingAction } = useSheetAction(sheet.onClose);
  return (
    <Sheet {...sheet} onClosed={runPendingAction}>
      <RowGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            titleColor={action.isDestructive ? 'danger' : 'ink'}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'neutral'}
            hasChevron={false}
            onPress={() => closeThen(action.onPress)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
