import type { ReactElement } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { FieldError } from '@/components/ui/Field';
import { StepperRow } from '@/components/ui/StepperRow';
import { FormTextField } from '@/components/ui/TextField';
import { formatArea } from '@/domain/numbers';
import { getFloorLabel, listFloors } from '@/domain/rooms/floors';
import { MAX_OPENING_COUNT } from '@/domain/rooms/measurements';
import { dimensionSchema, getUnusedName, type RoomFormValues, type RoomInput } from '@/domain/rooms/roomForm';
import { useHome, useRooms } from '@/hooks/useHome';

const NAME_KEYS = ['livingRoom', 'kitchen', 'bedroom', 'bathroom', 'hall', 'study', 'diningRoom', 'utility'] as const;

interface RoomFieldsProps {
  form: UseFormReturn<RoomFormValues, unknown, RoomInput>;
  /** The area of a width and length. The default is a rectangle's. */
  getArea?: (widthM: number, lengthM: number) => number;
}

/** A room's name, floor, size and opening counts. */
export function RoomFields({ form, getArea = (widthM, lengthM) => widthM * lengthM }: RoomFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const rooms = useRooms();
  const floors = listFloors(useHome(), rooms);
  const { errors, isSubmitted } = useFormState({ control });
  const [name, floor, widthText, lengthText, windowCount, doorCount] = useWatch({
    control,
    name: ['name', 'floor', 'widthM', 'lengthM', 'windowCount', 'doorCount'],
  });
  const widthM = dimensionSchema.safeParse(widthText).data;
  const lengthM = dimensionSchema.safeParse(lengthText).data;
  const changeOptions = { shouldDirty: true, shouldValidate: isSubmitted };
  const measurementProps = { control, suffix: 'm', inputMode: 'decimal', selectTextOnFocus: true } as const;

  function changeCount(field: 'windowCount' | 'doorCount', count: number): void {
    form.setValue(field, count, { shouldDirty: true });
    form.clearErrors('windowCount');
  }

  return (
    <>
      <View className="gap-2">
        <FormTextField
          control={control}
          name="name"
          label={t('rooms.form.name')}
          placeholder={t('rooms.form.namePlaceholder')}
        />
        {name === '' && (
          <ChipRow>
            {NAME_KEYS.map((key) => t(`rooms.names.${key}`)).map((label) => (
              <Chip
                key={label}
                label={label}
                onPress={() => form.setValue('name', getUnusedName(label, rooms), changeOptions)}
              />
            ))}
          </ChipRow>
        )}
      </View>
      <ChoiceField
        label={t('rooms.form.floor')}
        options={floors.map((value) => ({ value, label: getFloorLabel(value) }))}
        value={floor}
        onChange={(value) => form.setValue('floor', value, changeOptions)}
      />
      <View className="flex-row gap-2.5">
        <View className="flex-1">
          <FormTextField
            {...measurementProps}
            name="widthM"
            label={t('rooms.form.width')}
            hint={widthM && lengthM ? t('rooms.form.area', { area: formatArea(getArea(widthM, lengthM)) }) : undefined}
          />
        </View>
        <View className="flex-1">
          <FormTextField {...measurementProps} name="lengthM" label={t('rooms.form.length')} />
        </View>
      </View>
      <RowGroup>
        <StepperRow
          title={t('rooms.windows')}
          value={windowCount}
          min={0}
          max={MAX_OPENING_COUNT}
          onChange={(count) => changeCount('windowCount', count)}
        />
        <StepperRow
          title={t('rooms.doors')}
          value={doorCount}
          min={0}
          max={MAX_OPENING_COUNT}
          onChange={(count) => changeCount('doorCount', count)}
        />
      </RowGroup>
      {errors.windowCount?.message ? <FieldError message={errors.windowCount.message} /> : null}
      <FormTextField
        {...measurementProps}
        name="heightM"
        label={t('rooms.form.height')}
        placeholder={t('common.optional')}
      />
    </>
  );
}
