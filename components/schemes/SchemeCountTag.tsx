import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui/Tag';
import { isFullMatch } from '@/domain/schemes/matching';
import { useSchemeMatches } from '@/hooks/schemes/useSchemes';

export function SchemeCountTag(): ReactElement | null {
  const { t } = useTranslation();
  const { matches = [] } = useSchemeMatches();
  const fullMatchCount = matches.filter(isFullMatch).length;
  if (fullMatchCount > 0) return <Tag label={t('schemes.matchCount', { count: fullMatchCount })} />;
  return matches.length > 0 ? <Tag tone="warning" label={t('schemes.mayFitCount', { count: matches.length })} /> : null;
}
