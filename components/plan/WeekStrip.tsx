import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { colors } from '@/config/theme';
import { formatCalendarDate } from '@/domain/dates';
import { describeWeek } from '@/domain/reminders/labels';
import type { Week, WeekDay } from '@/domain/reminders/week';
import { useHaptics } from '@/hooks/useHaptics';

import { REMINDER_APPEARANCE } from './reminderAppearance';

const MAX_DOT_COUNT = 3;
/** Seven columns leave no room for larger text; the list below scales fully. */
const MAX_FONT_SCALE = 1.3;

interface DayButtonProps {
  day: WeekDay;
  isSelected: boolean;
  isToday: boolean;
  onPress: () => void;
}

function DayButton({ day: { date, occurrences }, isSelected, isToday, onPress }: DayButtonProps): ReactElement {
  const { t } = useTranslation();
  const haptics = useHaptics();
  const restingClassName = isToday ? 'bg-primary-tint active:bg-track' : 'bg-transparent active:bg-inset';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('plan.week.dayLabel', { date: formatCalendarDate(date, 'EEEE d MMMM'), count: occurrences.length })}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      className={`flex-1 items-center rounded-card pb-2 pt-2.5 ${isSelected ? 'bg-primary active:bg-primary-pressed' : restingClassName}`}
    >
      <Text variant="tab" color={isSelected ? 'on-dark-muted' : 'secondary'}>
        {formatCalendarDate(date, 'EEEEE')}
      </Text>
      <Text variant="subheading" color={isSelected ? 'on-dark' : 'ink'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatCalendarDate(date, 'd')}
      </Text>
      <View className="mt-1 h-[5px] flex-row gap-[3px]">
        {occurrences.slice(0, MAX_DOT_COUNT).map(({ reminder }, index) => {
          const { foreground } = TONES[REMINDER_APPEARANCE[reminder.type].tone];
          const backgroundColor = colors[isSelected ? 'on-dark' : foreground];
          return <View key={index} className="h-[5px] w-[5px] rounded-full" style={{ backgroundColor }} />;
        })}
      </View>
    </Pressable>
  );
}

interface WeekStripProps {
  week: Week;
  today: string;
  selectedDate: string;
  onSelectDate: (date: string) => void;
  onChangeWeek: (weekCount: number) => void;
}

export function WeekStrip({ week, today, selectedDate, onSelectDate, onChangeWeek }: WeekStripProps): ReactElement {
  const { t } = useTranslation();
  const { name, range } = describeWeek(week.startDate, today);
  return (
    <View className="-mt-1.5 px-1.5 pb-2">
      <View className="flex-row items-center">
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={t('plan.week.previous')}
          onPress={() => onChangeWeek(-1)}
        />
        <Text variant="row" aria-live="polite" maxFontSizeMultiplier={MAX_FONT_SCALE} className="flex-1 text-center">
          {name ?? range}
          {name && <Text color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>{` · ${range}`}</Text>}
        </Text>
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={t('plan.week.next')}
          onPress={() => onChangeWeek(1)}
        />
      </View>
      <View role="radiogroup" aria-label={range} className="w-full max-w-[94%] min-w-[308px] flex-row self-center">
        {week.days.map((day) => (
          <DayButton
            key={day.date}
            day={day}
            isSelected={day.date === selectedDate}
            isToday={day.date === today}
            onPress={() => onSelectDate(day.date)}
          />
        ))}
      </View>
    </View>
  );
}
