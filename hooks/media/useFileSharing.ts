import { useMutation } from '@tanstack/react-query';

import type { AttachedFile } from '@/domain/media/fileChecks';
import { useAdapters } from '@/hooks/useAdapters';
import { useHomeSession } from '@/hooks/useHomeSession';
import { t } from '@/i18n';
import { ApiError } from '@/services/apiClient';
import { showToast } from '@/stores/toastStore';

interface FileSharing {
  share: () => void;
  open: () => void;
  isSharing: boolean;
  isOpening: boolean;
}

export function useFileSharing({ fileUrl, fileName, mimeType }: AttachedFile): FileSharing {
  const { services } = useHomeSession();
  const { fileSharer } = useAdapters();
  const { mutate, isPending, variables } = useMutation({
    async mutationFn(method: 'shareFile' | 'openFile') {
      await fileSharer[method]({ source: { uri: await services.files.getLocalUri(fileUrl) }, fileName, mimeType });
    },
    onError(error, method) {
      const message = t(error instanceof ApiError ? 'media.notDownloaded' : `media.failures.${method}`);
      showToast({ message, isError: true });
    },
  });
  return {
    share: () => mutate('shareFile'),
    open: () => mutate('openFile'),
    isSharing: isPending && variables === 'shareFile',
    isOpening: isPending && variables === 'openFile',
  };
}
