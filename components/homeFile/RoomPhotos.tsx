import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoStrip } from '@/components/media/PhotoStrip';
import { FieldError } from '@/components/ui/Field';
import { Section } from '@/components/ui/Section';
import type { AttachedFile } from '@/domain/media/fileChecks';
import { useUndoableDeletion } from '@/hooks/homeFile/useUndoableDeletion';
import { useFileImport } from '@/hooks/media/useFileImport';
import { useHomeDatabase, useRecords } from '@/hooks/records';
import { useAction } from '@/hooks/useAction';

const MAX_PHOTOS_PER_PICK = 10;

export function RoomPhotos({ roomId }: { roomId: string }): ReactElement {
  const { t } = useTranslation();
  const { repositories } = useHomeDatabase();
  const { data: photos = [] } = useRecords('roomPhoto', { roomId, order: 'desc' });
  const addPhotos = useAction((files: AttachedFile[]) =>
    repositories.roomPhoto.createMany(files.map(({ fileUrl }) => ({ fields: { roomId, fileUrl } }))),
  );
  const fileImport = useFileImport({
    maxCount: MAX_PHOTOS_PER_PICK,
    recoveryPathname: `/rooms/${roomId}`,
    onImported: addPhotos.run,
  });
  const deletePhoto = useUndoableDeletion({
    message: t('homeFile.photoRemoved'),
    remove: (database, id) => database.repositories.roomPhoto.remove(id),
    restore: (database, id) => database.repositories.roomPhoto.restore(id),
  });

  function removePhoto(fileUrl: string): void {
    const photo = photos.find((candidate) => candidate.fileUrl === fileUrl);
    if (photo) deletePhoto(photo.id);
  }

  return (
    <Section title={t('homeFile.photos')}>
      <PhotoStrip
        title={t('homeFile.photos')}
        fileUrls={photos.map((photo) => photo.fileUrl)}
        addition={{ fileImport, isAvailable: true }}
        onRemove={removePhoto}
      />
      {fileImport.errorMessage && <FieldError message={fileImport.errorMessage} />}
    </Section>
  );
}
