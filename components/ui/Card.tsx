import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** A white card with padding, for free-form content. */
export function Card({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-2 rounded-card border border-border bg-card p-4">{children}</View>;
}

/** A white card of rows with a hairline between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <RowGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a RowGroup, for virtualized lists that render their rows separately. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactElement {
  const cornerClassName = `${isFirst ? 'rounded-t-card border-t' : ''} ${isLast ? 'rounded-b-card' : ''}`;
  return (
    <View className={`overflow-hidden border-x border-b border-border bg-card ${cornerClassName}`}>{children}</View>
  );
}
