import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowContent } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { describeCompany, type Company } from '@/domain/inbox/companies';

import { CompanyAvatar } from './CompanyAvatar';

/** The sender above a message. */
export function CompanyHeader({ company, receivedAt }: { company: Company; receivedAt?: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <RowContent
        leading={<CompanyAvatar company={company} />}
        title={company.name}
        subtitle={describeCompany(company)}
        tag={
          receivedAt ? (
            <Text variant="caption" color="muted">
              {receivedAt}
            </Text>
          ) : null
        }
      />
    </View>
  );
}
