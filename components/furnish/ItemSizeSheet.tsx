import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { FormTextField } from '@/components/ui/TextField';
import { useSheetGuard } from '@/components/ui/useSheetGuard';
import type { ItemSize } from '@/domain/furniture/freeSpace';
import { getFurnitureName } from '@/domain/furniture/names';
import { itemSizeSchema } from '@/domain/furniture/sizeForm';
import { formatMetres } from '@/domain/numbers';

export interface SizeRequest extends ItemSize {
  kind: string;
  onSubmit: (size: ItemSize) => void;
}

interface ItemSizeSheetProps {
  request: SizeRequest;
  isOpen: boolean;
  onClose: () => void;
}

function ItemSizeForm({ request, onClose }: Omit<ItemSizeSheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(itemSizeSchema),
    defaultValues: { widthM: formatMetres(request.widthM), depthM: formatMetres(request.depthM) },
  });
  useSheetGuard(formState.isDirty);
  const submitSize = handleSubmit((size) => {
    onClose();
    request.onSubmit(size);
  });
  return (
    <>
      <View className="flex-row gap-3">
        {(['widthM', 'depthM'] as const).map((name) => (
          <View key={name} className="flex-1">
            <FormTextField
              control={control}
              name={name}
              label={t(name === 'widthM' ? 'furnish.width' : 'furnish.depth')}
              suffix="m"
              inputMode="decimal"
              selectTextOnFocus
            />
          </View>
        ))}
      </View>
      <Button label={t('common.save')} onPress={() => void submitSize()} />
    </>
  );
}

export function ItemSizeSheet({ request, isOpen, onClose }: ItemSizeSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('furnish.sizeTitle', { name: getFurnitureName(request.kind) })}>
      <ItemSizeForm request={request} onClose={onClose} />
    </Sheet>
  );
}
