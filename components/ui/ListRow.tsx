import type { ReactElement, ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/config/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';
import { useFontScale } from './useFontScale';

export interface RowContentProps {
  title: string;
  titleColor?: ColorName;
  isTitleStruckThrough?: boolean;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with a thumbnail. */
  leading?: ReactNode;
  /** Text at the end of the row, such as an amount. When long or large it moves under the title, with `tag`. */
  value?: string;
  tag?: ReactNode;
  /** An icon or indicator at the end of the row. */
  trailing?: ReactNode;
}

export const ROW_CLASS_NAME = 'min-h-row flex-row items-center gap-3 px-3.5 py-2.5';

/** In points at the default text size. */
const AVERAGE_CHARACTER_WIDTH = 9;
const MAX_VALUE_WIDTH_FRACTION = 0.35;

export function RowContent({
  title,
  titleColor,
  isTitleStruckThrough,
  subtitle,
  icon,
  tone,
  leading,
  value,
  tag,
  trailing,
}: RowContentProps): ReactElement {
  const { fontScale, isLargeText } = useFontScale();
  const valueWidth = (value?.length ?? 0) * AVERAGE_CHARACTER_WIDTH * fontScale;
  const isValueWide = valueWidth > useWindowDimensions().width * MAX_VALUE_WIDTH_FRACTION;
  const isStacked = isLargeText || isValueWide;
  const details = (
    <>
      {value ? <Text variant={isStacked ? 'body' : 'row'}>{value}</Text> : null}
      {tag}
    </>
  );
  return (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View className="flex-1">
        <Text
          variant="row"
          color={titleColor}
          numberOfLines={Math.ceil(3 * fontScale)}
          style={isTitleStruckThrough && { textDecorationLine: 'line-through' }}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={Math.ceil(4 * fontScale)}>
            {subtitle}
          </Text>
        ) : null}
        {isStacked && (value || tag) ? <View className="items-start gap-1 pt-1">{details}</View> : null}
      </View>
      {!isStacked && details}
      {trailing}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** By default, a pressable row without `value`, `tag` or `trailing` has one. */
  hasChevron?: boolean;
  /** A separate control beside the pressable area, such as a checkbox. */
  control?: ReactNode;
}

export function ListRow({ onPress, hasChevron, control, ...content }: ListRowProps): ReactElement {
  const isChevronVisible = hasChevron ?? (!content.value && !content.tag && !content.trailing && !control);
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable role="button" onPress={() => onPress()} className={`flex-1 active:bg-inset ${ROW_CLASS_NAME}`}>
          <RowContent {...content} />
          {isChevronVisible && <Icon name="chevron-forward" size={18} color="muted" />}
        </Pressable>
      ) : (
        <View accessible className={`flex-1 ${ROW_CLASS_NAME}`}>
          <RowContent {...content} />
        </View>
      )}
      {control && <View className="pr-1.5">{control}</View>}
    </View>
  );
}
