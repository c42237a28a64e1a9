import type { ReactElement } from 'react';

import { Field, type FieldProps } from '@/components/ui/Field';
import { type DraftRecovery, useFileImport } from '@/hooks/media/useFileImport';

import { PhotoStrip } from './PhotoStrip';

interface PhotoFieldProps extends FieldProps {
  /** The fileUrls of the photos, which are already stored on the device. */
  value: readonly string[];
  onChange: (fileUrls: string[]) => void;
  maxCount: number;
  recovery?: DraftRecovery;
}

export function PhotoField({ value, onChange, maxCount, recovery, ...field }: PhotoFieldProps): ReactElement {
  const fileImport = useFileImport({
    maxCount: maxCount - value.length,
    recovery,
    onImported: (files) => onChange([...value, ...files.map((file) => file.fileUrl)].slice(0, maxCount)),
  });

  return (
    <Field {...field} error={fileImport.errorMessage ?? field.error}>
      <PhotoStrip
        title={field.label}
        fileUrls={value}
        addition={{ fileImport, isAvailable: value.length < maxCount }}
        onRemove={(removedUrl) => onChange(value.filter((fileUrl) => fileUrl !== removedUrl))}
      />
    </Field>
  );
}
