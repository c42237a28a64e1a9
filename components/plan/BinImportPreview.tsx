import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/layout/FormScreen';
import { RowGroup } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/Checkbox';
import { DateField } from '@/components/ui/DateField';
import { ListRow } from '@/components/ui/ListRow';
import { Footnote, Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import type { BinGroup } from '@/domain/reminders/binGroups';
import { capitalizeText, describeDay, formatNearDate } from '@/domain/reminders/labels';
import { TYPE_DEFAULTS } from '@/domain/reminders/reminderForm';
import { useHomeClock } from '@/hooks/plan/useHomeClock';
import { useNotificationPermission } from '@/hooks/plan/useNotificationPermission';
import { useHomeDatabase } from '@/hooks/records';
import { useAction } from '@/hooks/useAction';
import { useFormExit } from '@/hooks/useFormExit';
import { importBins } from '@/services/reminders/binImport';
import { showToast } from '@/stores/toastStore';

import { LeadField } from './ScheduleFields';

const PREVIEW_DATE_COUNT = 4;

interface BinImportPreviewProps {
  bins: BinGroup[];
  /** Why the file chosen to replace `bins` was refused. */
  errorMessage: string | null;
  onChooseFile: () => void;
}

export function BinImportPreview({ bins, errorMessage, onChooseFile }: BinImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const database = useHomeDatabase();
  const { today } = useHomeClock();
  const { requestPermission } = useNotificationPermission();
  const [excludedNames, setExcludedNames] = useState<string[]>([]);
  const [time, setTime] = useState<string>(TYPE_DEFAULTS.bin.time);
  const [leadMinutes, setLeadMinutes] = useState<number>(TYPE_DEFAULTS.bin.leadMinutes);
  const chosenBins = bins.filter(({ name }) => !excludedNames.includes(name));
  const chosenDates = chosenBins.flatMap(({ dates }) => dates);
  const previewDates = [...new Set(chosenDates)].sort().slice(0, PREVIEW_DATE_COUNT);
  const exit = useFormExit(
    chosenBins.length < bins.length || time !== TYPE_DEFAULTS.bin.time || leadMinutes !== TYPE_DEFAULTS.bin.leadMinutes,
  );

  const save = useAction(() => importBins(database, { bins: chosenBins, time, leadMinutes }), {
    onSuccess({ addedCount, removedCount }) {
      const added = t('plan.import.added', { count: addedCount });
      exit.leave();
      showToast({ message: removedCount > 0 ? t('plan.import.withRemoved', { added, count: removedCount }) : added });
      void requestPermission();
    },
  });

  return (
    <FormScreen
      title={t('plan.import.title')}
      exit={exit}
      submit={{
        label: t('plan.import.submit', { count: chosenDates.length }),
        isDisabled: chosenDates.length === 0,
        isLoading: save.isPending,
        onPress: save.run,
      }}
    >
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Section title={t('plan.import.bins')} action={{ label: t('plan.import.chooseAnother'), onPress: onChooseFile }}>
        <RowGroup>
          {bins.map(({ name, dates }) => (
            <CheckRow
              key={name}
              icon="trash-outline"
              title={name}
              subtitle={t('plan.import.binSummary', {
                count: dates.length,
                first: formatNearDate(dates[0] ?? today, today),
                last: formatNearDate(dates.at(-1) ?? today, today),
              })}
              isChecked={!excludedNames.includes(name)}
              onChange={(isChecked) =>
                setExcludedNames(isChecked ? excludedNames.filter((other) => other !== name) : [...excludedNames, name])
              }
            />
          ))}
        </RowGroup>
      </Section>
      <DateField mode="time" label={t('plan.import.time')} value={time} onChange={setTime} />
      <LeadField value={leadMinutes} onChange={setLeadMinutes} />
      {previewDates.length > 0 && (
        <Section title={t('plan.import.preview')}>
          <RowGroup>
            {previewDates.map((date) => (
              <ListRow
                key={date}
                title={capitalizeText(describeDay(date, today))}
                subtitle={chosenBins.flatMap(({ name, dates }) => (dates.includes(date) ? [name] : [])).join(', ')}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Footnote icon="information-circle-outline" message={t('plan.import.note')} />
    </FormScreen>
  );
}
