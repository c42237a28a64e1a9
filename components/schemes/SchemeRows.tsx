import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { describeMatch } from '@/domain/schemes/describe';
import { isFullMatch, type SchemeMatch } from '@/domain/schemes/matching';
import { useHome } from '@/hooks/useHome';

export function SchemeRows({ matches }: { matches: readonly SchemeMatch[] }): ReactElement {
  const home = useHome();
  return (
    <RowGroup>
      {matches.map((match) => (
        <ListRow
          key={match.scheme.id}
          icon={isFullMatch(match) ? 'ribbon-outline' : 'help-circle-outline'}
          tone={isFullMatch(match) ? 'neutral' : 'warning'}
          title={match.scheme.title}
          subtitle={describeMatch(match, home)}
          onPress={() => router.push(`/schemes/${match.scheme.id}`)}
        />
      ))}
    </RowGroup>
  );
}
