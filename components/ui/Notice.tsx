import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { colors } from '@/config/theme';

import { Icon, type IconName } from './Icon';
import { IconText } from './IconText';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { useFontScale } from './useFontScale';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** An inline message on a tint: muted for offline, warning for a refused permission, danger for a failure. */
export function Notice({ message, icon, tone = 'muted', action }: NoticeProps): ReactElement {
  const { foreground, background } = TONES[tone];
  const { isLargeText } = useFontScale();
  const isFailure = tone === 'danger';
  useVoiceOverAnnouncement(isFailure ? message : null);
  return (
    <View
      role={isFailure ? 'alert' : 'status'}
      aria-live="polite"
      className={`min-h-target flex-row items-center gap-x-2.5 rounded-field px-3.5 ${isLargeText ? 'flex-wrap' : ''}`}
      style={{ backgroundColor: colors[background] }}
    >
      <Icon
        name={icon ?? (isFailure ? 'alert-circle-outline' : 'information-circle-outline')}
        size={18}
        color={foreground}
      />
      <Text variant="caption" color={foreground} className="flex-1 py-2.5">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className={`min-h-target min-w-target items-end justify-center active:opacity-60 ${isLargeText ? 'w-full' : 'max-w-[40%]'}`}
        >
          <Text variant="emphasis" color={foreground} className="text-right underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

/** A quiet line with a small icon, such as a privacy reassurance under a list. */
export function Footnote({ icon, message }: { icon: IconName; message: string }): ReactElement {
  return (
    <View className="pl-1">
      <IconText icon={icon} iconSize={15} variant="caption" color="muted" text={message} />
    </View>
  );
}
