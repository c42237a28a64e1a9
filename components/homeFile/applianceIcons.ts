import type { IconName } from '@/components/ui/Icon';
import { foldText } from '@/domain/searchText';

const ICON_PATTERNS: [RegExp, IconName][] = [
  [/dishwasher|softener|shower|water/, 'water-outline'],
  [/wash|dryer|\biron\b/, 'shirt-outline'],
  [/\btv\b|televis|projector|monitor/, 'tv-outline'],
  [/fridge|freezer|refrigerator|air con/, 'snow-outline'],
  [/boiler|heat|stove|furnace/, 'flame-outline'],
  [/oven|hob|cooker|microwave|fryer|toaster/, 'restaurant-outline'],
  [/coffee|espresso|kettle/, 'cafe-outline'],
  [/router|wi-?fi|modem/, 'wifi-outline'],
  [/laptop|computer/, 'laptop-outline'],
  [/printer/, 'print-outline'],
  [/mower|trimmer/, 'leaf-outline'],
];

export function getApplianceIcon(name: string): IconName {
  const foldedName = foldText(name);
  return ICON_PATTERNS.find(([pattern]) => pattern.test(foldedName))?.[1] ?? 'power-outline';
}
