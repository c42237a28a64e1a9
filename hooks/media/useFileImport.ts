import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { PickedFile } from '@/adapters/filePicker';
import { type AttachedFile, PDF_MIME_TYPE } from '@/domain/media/fileChecks';
import { useAdapters } from '@/hooks/useAdapters';
import { useHomeSession } from '@/hooks/useHomeSession';
import { importPickedFile } from '@/services/media/importFiles';
import { runRecoverablePicker } from '@/services/media/interruptedPicker';
import { takeRecoveredPick } from '@/stores/pickerRecoveryStore';

import { describeImportError } from './describeImportError';

const DOCUMENT_MIME_TYPES = [PDF_MIME_TYPE, 'image/*'];

export type ImportSource = 'camera' | 'library' | 'file';

/** Carries a form's values across a restart of the app while a picker is open. */
export interface DraftRecovery {
  getDraft(): unknown;
  restoreDraft(draft: unknown): void;
}

export function getFormRecovery<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'reset'>,
): DraftRecovery {
  return {
    getDraft: () => form.getValues(),
    restoreDraft: (draft) => form.reset(draft as Values, { keepDefaultValues: true }),
  };
}

interface FileImportOptions {
  maxCount: number;
  onImported: (files: AttachedFile[]) => void;
  recovery?: DraftRecovery;
  /** The screen to reopen after a restart. Default: the current one. */
  recoveryPathname?: string;
}

export interface FileImport {
  pick: (source: ImportSource) => void;
  isImporting: boolean;
  /** Names each file of the last pick that was not imported, and the cause. */
  errorMessage: string | undefined;
  isCameraRefused: boolean;
  dismissCameraRefusal: () => void;
}

/** Opens a picker and stores what it returns on the device. A rejected file does not hold back the others. */
export function useFileImport(options: FileImportOptions): FileImport {
  const { database, services } = useHomeSession();
  const adapters = useAdapters();
  const currentPathname = usePathname();
  const params = useLocalSearchParams<Record<string, string>>();
  const pathname = options.recoveryPathname ?? currentPathname;
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isCameraRefused, setIsCameraRefused] = useState(false);

  // An import ends several renders after it began.
  const onImportedRef = useRef(options.onImported);
  useEffect(() => {
    onImportedRef.current = options.onImported;
  });

  async function importFiles({
    pickedFiles,
    source,
  }: {
    pickedFiles: PickedFile[];
    source: ImportSource;
  }): Promise<void> {
    const kind = source === 'file' ? 'document' : 'photo';
    const attachedFiles: AttachedFile[] = [];
    const messages: string[] = [];
    // One at a time, because each decoded photo takes up to 200 MB.
    for (const pickedFile of pickedFiles) {
      try {
        attachedFiles.push(await importPickedFile({ files: services.files, adapters }, pickedFile, kind));
      } catch (error) {
        messages.push(describeImportError(error, pickedFile.name));
      }
    }
    setErrorMessage(messages.join('\n') || undefined);
    if (messages.length > 0) adapters.haptics.playError();
    if (attachedFiles.length > 0) onImportedRef.current(attachedFiles);
  }

  const { mutate: startImport, isPending: isImporting } = useMutation({ mutationFn: importFiles });

  async function openPicker(source: ImportSource): Promise<PickedFile[]> {
    if (source === 'camera') return adapters.filePicker.takePhoto();
    if (source === 'library') return adapters.filePicker.pickPhotos(options.maxCount);
    const file = await adapters.filePicker.pickDocument(DOCUMENT_MIME_TYPES);
    return file ? [file] : [];
  }

  async function pickAndImport(source: ImportSource): Promise<void> {
    if (source === 'camera' && !(await adapters.filePicker.requestCameraPermission())) {
      setIsCameraRefused(true);
      return;
    }
    const origin = { pathname, params, draft: options.recovery?.getDraft() };
    const pickedFiles = await runRecoverablePicker(database.keyValues, origin, () => openPicker(source));
    if (pickedFiles.length > 0) startImport({ pickedFiles, source });
  }

  const restoreRecoveredPick = useEffectEvent(() => {
    const recoveredPick = takeRecoveredPick(pathname);
    if (!recoveredPick) return;
    options.recovery?.restoreDraft(recoveredPick.draft);
    startImport({ pickedFiles: recoveredPick.photos, source: 'library' });
  });
  useEffect(() => restoreRecoveredPick(), []);

  return {
    pick(source) {
      pickAndImport(source).catch((error: unknown) => setErrorMessage(describeImportError(error, null)));
    },
    isImporting,
    errorMessage,
    isCameraRefused,
    dismissCameraRefusal: () => setIsCameraRefused(false),
  };
}
