import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatAppointment } from '@/domain/fix/describe';
import { useHome } from '@/hooks/useHome';

interface AppointmentCardProps {
  label: string;
  instant: Date | string;
  hint?: string;
}

export function AppointmentCard({ label, instant, hint }: AppointmentCardProps): ReactElement {
  const { timeZone } = useHome();
  return (
    <View accessible className="flex-row items-center gap-3 rounded-tile bg-dark-card p-4">
      <View className="flex-1 gap-0.5">
        <Text variant="caption" color="on-dark-muted">
          {label}
        </Text>
        <Text variant="heading" color="on-dark">
          {formatAppointment(instant, timeZone, 'EEEE d MMM')}
        </Text>
        {hint ? (
          <Text variant="caption" color="on-dark-muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <Icon name="calendar-outline" size={26} color="highlight" />
    </View>
  );
}
