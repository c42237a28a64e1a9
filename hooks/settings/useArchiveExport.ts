import { useEffect, useRef, useState } from 'react';

import { useHomeClock } from '@/hooks/plan/useHomeClock';
import { useAdapters } from '@/hooks/useAdapters';
import { useHomeSession } from '@/hooks/useHomeSession';
import { createArchive, type Archive, type ArchiveProgress } from '@/services/export/createArchive';

export type ExportState =
  | { status: 'idle' }
  /** `progress` is null until the first file. */
  | { status: 'running'; progress: ArchiveProgress | null }
  | { status: 'finished'; archive: Archive }
  | { status: 'failed'; error: unknown };

interface ArchiveExport {
  state: ExportState;
  start: () => void;
  cancel: () => void;
}

/** Leaving the screen cancels a running export. */
export function useArchiveExport(): ArchiveExport {
  const { user, database, services } = useHomeSession();
  const { temporaryFiles, haptics } = useAdapters();
  const { today } = useHomeClock();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runExport(signal: AbortSignal): Promise<void> {
    const onProgress = (progress: ArchiveProgress | null): void => setState({ status: 'running', progress });
    onProgress(null);
    try {
      const dependencies = { user, database, files: services.files, sync: services.sync, temporaryFiles };
      setState({ status: 'finished', archive: await createArchive(dependencies, { today, signal, onProgress }) });
      haptics.playSuccess();
    } catch (error) {
      if (signal.aborted) return;
      setState({ status: 'failed', error });
      haptics.playError();
    }
  }

  return {
    state,
    start() {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      void runExport(controllerRef.current.signal);
    },
    cancel() {
      controllerRef.current?.abort();
      setState({ status: 'idle' });
    },
  };
}
