import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { COMPANY_APPEARANCE, CompanyAvatar } from '@/components/inbox/CompanyAvatar';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/Checkbox';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Field } from '@/components/ui/Field';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { Skeleton } from '@/components/ui/Skeleton';
import { selectRecipient, selectServiceType, SERVICE_TYPES } from '@/domain/fix/draft';
import { describeCompany, searchCompanies } from '@/domain/inbox/companies';
import { useCompanies } from '@/hooks/inbox/useCompanies';

import { StepScreen, type StepProps } from './StepScreen';

/** A longer list gets a search field and shows its first matches. */
const MAX_LISTED_COMPANY_COUNT = 8;

interface RecipientFieldProps extends Pick<StepProps, 'draft'> {
  isOwnContact: boolean;
  error: string | undefined;
  /** Null selects the resident's own contact. */
  onSelect: (companyId: string | null) => void;
}

function RecipientField({ draft, isOwnContact, error, onSelect }: RecipientFieldProps): ReactElement {
  const { t } = useTranslation();
  const { companies, isUnavailable, refetch } = useCompanies();
  const [search, setSearch] = useState('');
  const providers = companies?.filter((company) => company.isActive && company.category === draft.serviceType) ?? [];
  const matches = searchCompanies(providers, search);
  const firstMatches = matches.slice(0, MAX_LISTED_COMPANY_COUNT);
  const listed = providers.filter((company) => company.id === draft.companyId || firstMatches.includes(company));
  const unlistedCount = matches.filter((company) => !listed.includes(company)).length;

  if (!companies && !isUnavailable) return <Skeleton rowCount={2} />;
  return (
    <Field
      label={t('fix.provider.company')}
      error={error}
      hint={unlistedCount > 0 ? t('common.searchForMore', { count: unlistedCount }) : undefined}
    >
      {isUnavailable && (
        <Notice
          icon="cloud-offline-outline"
          message={t('inbox.senders.loadFailed')}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
      {companies && providers.length === 0 && <Notice message={t('fix.provider.noCompanies')} />}
      {providers.length > MAX_LISTED_COMPANY_COUNT && (
        <SearchField label={t('inbox.senders.search')} value={search} onChangeText={setSearch} />
      )}
      <View role="radiogroup" aria-label={t('fix.provider.company')}>
        <RowGroup>
          {listed.map((company) => (
            <CheckRow
              key={company.id}
              role="radio"
              leading={<CompanyAvatar company={company} />}
              title={company.name}
              subtitle={describeCompany(company)}
              isChecked={company.id === draft.companyId}
              onChange={() => onSelect(company.id)}
            />
          ))}
          <CheckRow
            role="radio"
            leading={<IconTile isRound icon="person-outline" tone="warning" />}
            title={t('fix.provider.ownContact')}
            subtitle={t('fix.provider.ownContactHint')}
            isChecked={isOwnContact}
            onChange={() => onSelect(null)}
          />
        </RowGroup>
      </View>
    </Field>
  );
}

interface ProviderStepProps extends StepProps {
  /** Distinguishes choosing the resident's own contact from choosing nobody yet: both leave `companyId` null. */
  hasChosenOwnContact: boolean;
  onChooseOwnContact: (hasChosenOwnContact: boolean) => void;
}

export function ProviderStep({
  draft,
  onChange,
  onContinue,
  exits,
  hasChosenOwnContact,
  onChooseOwnContact,
}: ProviderStepProps): ReactElement {
  const { t } = useTranslation();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasRecipient = draft.companyId !== null || hasChosenOwnContact;

  function submitStep(): void {
    setIsSubmitted(true);
    if (draft.serviceType !== null && hasRecipient) onContinue();
  }

  return (
    <StepScreen
      step="provider"
      message={t('fix.provider.message')}
      exits={exits}
      footer={<Button label={t('fix.draft.continue')} onPress={submitStep} />}
    >
      <ChoiceField
        label={t('fix.provider.serviceType')}
        options={SERVICE_TYPES.map((value) => ({
          value,
          label: t(`fix.serviceTypes.${value}`),
          icon: COMPANY_APPEARANCE[value].icon,
        }))}
        value={draft.serviceType}
        error={isSubmitted && draft.serviceType === null ? t('fix.provider.serviceTypeRequired') : undefined}
        onChange={(serviceType) => {
          setIsSubmitted(false);
          onChange((current) => selectServiceType(current, serviceType));
        }}
      />
      {draft.serviceType !== null && (
        <RecipientField
          key={draft.serviceType}
          draft={draft}
          isOwnContact={hasChosenOwnContact && draft.companyId === null}
          error={isSubmitted && !hasRecipient ? t('fix.provider.required') : undefined}
          onSelect={(companyId) => {
            onChooseOwnContact(companyId === null);
            onChange((current) => selectRecipient(current, companyId));
          }}
        />
      )}
    </StepScreen>
  );
}
