import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Footnote } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { listEnergyLabels } from '@/domain/home/energyLabels';
import { useSchemeMatches } from '@/hooks/schemes/useSchemes';
import { useHome } from '@/hooks/useHome';

import { describeHomeField, openHomeForm } from './homeFields';
import { SchemeRows } from './SchemeRows';

function SchemeList(): ReactElement {
  const { t } = useTranslation();
  const { matches, isCountryCovered, isUnavailable, refetch } = useSchemeMatches();
  if (isUnavailable) return <ErrorState message={t('schemes.loadFailed')} onRetry={() => void refetch()} />;
  if (!matches) return <Skeleton rowCount={2} />;
  if (matches.length === 0) {
    return (
      <EmptyState
        icon="ribbon-outline"
        title={t(isCountryCovered ? 'schemes.noMatchTitle' : 'schemes.noCountryTitle')}
        message={t(isCountryCovered ? 'schemes.noMatchMessage' : 'schemes.noCountryMessage')}
      />
    );
  }
  return (
    <>
      <PageTitle title={t('schemes.heading')} subtitle={t('schemes.introduction')} />
      <SchemeRows matches={matches} />
    </>
  );
}

export function SchemesScreen(): ReactElement {
  const { t } = useTranslation();
  const home = useHome();
  return (
    <Screen title={t('schemes.title')}>
      <SchemeList />
      <Section
        title={t('schemes.basedOn')}
        action={{ label: t('common.edit'), accessibilityLabel: t('schemes.editHome'), onPress: openHomeForm }}
      >
        <RowGroup>
          <ListRow {...describeHomeField('countryCode', home)} />
          <ListRow {...describeHomeField('buildYear', home)} />
          {listEnergyLabels(home.countryCode).length > 0 && <ListRow {...describeHomeField('energyLabel', home)} />}
          <ListRow {...describeHomeField('tenure', home)} />
        </RowGroup>
      </Section>
      <Footnote icon="lock-closed-outline" message={t('schemes.privacy')} />
    </Screen>
  );
}
