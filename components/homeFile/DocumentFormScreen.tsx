import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/layout/FormScreen';
import { RoomField } from '@/components/rooms/RoomField';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { SelectField } from '@/components/ui/SelectField';
import { FormTextField } from '@/components/ui/TextField';
import {
  createDocumentFormSchema,
  DOCUMENT_KINDS,
  type DocumentFields,
  type DocumentFormValues,
  suggestTitle,
} from '@/domain/homeFile/documentForm';
import type { AttachedFile } from '@/domain/media/fileChecks';
import { useReceiptPrefill } from '@/hooks/homeFile/useReceiptPrefill';
import { getFormRecovery } from '@/hooks/media/useFileImport';
import { useRecords } from '@/hooks/records';
import { useAction } from '@/hooks/useAction';
import { useFormExit } from '@/hooks/useFormExit';
import { showToast } from '@/stores/toastStore';

import { AttachmentField } from './AttachmentField';
import { ReceiptFields, RecognitionNotice } from './ReceiptFields';

const EDIT = { shouldDirty: true } as const;

interface DocumentFormScreenProps {
  title: string;
  initialValues: DocumentFormValues;
  currency: string;
  onSave: (fields: DocumentFields) => Promise<unknown>;
}

export function DocumentFormScreen({ title, initialValues, currency, onSave }: DocumentFormScreenProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: initialValues, resolver: zodResolver(createDocumentFormSchema(currency)) });
  const { control, formState } = form;
  const [file, kind, roomId, applianceId] = useWatch({ control, name: ['file', 'kind', 'roomId', 'applianceId'] });
  const { data: appliances = [] } = useRecords('appliance');
  const { status, prefill, readFile } = useReceiptPrefill(form, currency);
  const exit = useFormExit(formState.isDirty);
  const save = useAction(onSave, {
    onSuccess() {
      showToast({ message: t('homeFile.documentForm.saved') });
      exit.leave();
    },
  });

  function attachFile(attachedFile: AttachedFile): void {
    form.setValue('file', attachedFile, { ...EDIT, shouldValidate: true });
    if (form.getValues('title') === '') {
      form.setValue('title', suggestTitle(attachedFile), { ...EDIT, shouldValidate: formState.isSubmitted });
    }
    readFile(attachedFile);
  }

  function selectAppliance(id: string | null): void {
    form.setValue('applianceId', id, EDIT);
    const applianceRoomId = appliances.find((appliance) => appliance.id === id)?.roomId;
    if (applianceRoomId && roomId === null) form.setValue('roomId', applianceRoomId, EDIT);
  }

  return (
    <FormScreen
      title={title}
      exit={exit}
      submit={{
        label: t('homeFile.documentForm.save'),
        isLoading: save.isPending,
        onPress: form.handleSubmit(save.run),
      }}
    >
      <ChoiceField
        label={t('homeFile.document.kind')}
        options={DOCUMENT_KINDS.map((value) => ({ value, label: t(`homeFile.kinds.${value}`) }))}
        value={kind}
        onChange={(value) => form.setValue('kind', value, EDIT)}
      />
      <AttachmentField
        value={file}
        error={formState.errors.file?.message}
        recovery={getFormRecovery(form)}
        onChange={attachFile}
      />
      <RecognitionNotice status={status} onRetry={() => file && readFile(file)} />
      <FormTextField
        control={control}
        name="title"
        label={t('homeFile.documentForm.title')}
        placeholder={t('homeFile.documentForm.titlePlaceholder')}
      />
      <ReceiptFields form={form} prefill={prefill} currency={currency} />
      <RoomField value={roomId} onChange={(value) => form.setValue('roomId', value, EDIT)} />
      {appliances.length > 0 && (
        <SelectField
          label={t('homeFile.document.appliance')}
          options={[
            { value: null, label: t('homeFile.documentForm.noAppliance') },
            ...appliances.map(({ id, name, brand }) => ({ value: id, label: name, description: brand ?? undefined })),
          ]}
          value={applianceId}
          onChange={selectAppliance}
        />
      )}
    </FormScreen>
  );
}
