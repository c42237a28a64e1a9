import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { BulletList } from '@/components/ui/BulletList';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Footnote } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Tag } from '@/components/ui/Tag';
import { formatCalendarDate } from '@/domain/dates';
import { getSourceHost } from '@/domain/schemes/describe';
import { isFullMatch, type SchemeMatch } from '@/domain/schemes/matching';
import { useSchemeMatches } from '@/hooks/schemes/useSchemes';
import { goBack } from '@/hooks/useFormExit';
import { useHome } from '@/hooks/useHome';
import { useLinkOpener } from '@/hooks/useLinkOpener';

import { describeHomeField, openHomeForm } from './homeFields';

function SchemeDetail({ match }: { match: SchemeMatch }): ReactElement {
  const { t } = useTranslation();
  const home = useHome();
  const openLink = useLinkOpener();
  const { title, description, otherConditions, sourceUrl, checkedOn } = match.scheme;
  return (
    <Screen
      title={t('schemes.detail.title')}
      footer={
        <Button
          icon="open-outline"
          label={t('schemes.detail.source', { host: getSourceHost(sourceUrl) })}
          onPress={() => openLink(sourceUrl)}
        />
      }
    >
      <View className="items-start gap-2.5">
        {isFullMatch(match) ? (
          <Tag label={t('schemes.detail.matchTag')} />
        ) : (
          <Tag tone="warning" label={t('schemes.detail.mayFitTag')} />
        )}
        <View className="w-full">
          <PageTitle title={title} subtitle={description} />
        </View>
      </View>
      <Section title={t('schemes.detail.why')}>
        <RowGroup>
          {(['countryCode', ...match.matchedFields] as const).map((field) => (
            <ListRow
              key={field}
              leading={<Icon name="checkmark-circle" color="primary" />}
              {...describeHomeField(field, home)}
            />
          ))}
          {match.missingFields.map((field) => (
            <ListRow
              key={field}
              leading={<Icon name="help-circle" color="warning" />}
              title={describeHomeField(field, home).title}
              subtitle={t('schemes.detail.missing')}
              onPress={openHomeForm}
            />
          ))}
        </RowGroup>
      </Section>
      {otherConditions.length > 0 && (
        <Section title={t('schemes.detail.conditions')}>
          <Card>
            <BulletList items={otherConditions} icon="help-circle-outline" iconColor="muted" />
          </Card>
        </Section>
      )}
      <Footnote
        icon="calendar-outline"
        message={t('schemes.detail.checkedOn', { date: formatCalendarDate(checkedOn) })}
      />
    </Screen>
  );
}

export function SchemeScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { matches, isUnavailable, refetch } = useSchemeMatches();
  const match = matches?.find(({ scheme }) => scheme.id === id);
  if (match) return <SchemeDetail match={match} />;
  return (
    <Screen title={t('schemes.detail.title')}>
      {isUnavailable && <ErrorState message={t('schemes.loadFailed')} onRetry={() => void refetch()} />}
      {!matches && !isUnavailable && <Skeleton />}
      {matches && (
        <EmptyState
          icon="ribbon-outline"
          title={t('schemes.goneTitle')}
          message={t('schemes.goneMessage')}
          action={{ label: t('common.goBack'), onPress: goBack }}
        />
      )}
    </Screen>
  );
}
