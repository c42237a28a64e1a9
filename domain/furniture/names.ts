import { t } from '@/i18n';

import { isFurnitureKind } from './catalog';

export function getFurnitureName(kind: string): string {
  return isFurnitureKind(kind) ? t(`furnish.kinds.${kind}`) : t('furnish.unknownKind');
}
