import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StoredImage } from '@/components/media/StoredImage';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Footnote } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { formatSharedDimensions } from '@/domain/fix/describe';
import type { FixPayload } from '@/domain/fix/payload';

/** Uncropped, because the company sees the whole photo. */
function PhotoGrid({ photoUrls }: { photoUrls: readonly string[] }): ReactElement | null {
  const { t } = useTranslation();
  if (photoUrls.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {photoUrls.map((photoUrl, index) => (
        <StoredImage
          key={photoUrl}
          fileUrl={photoUrl}
          label={t('fix.payload.photo', { number: index + 1 })}
          contentFit="contain"
          className="aspect-[4/3] w-[48%] rounded-icon"
        />
      ))}
    </View>
  );
}

interface PayloadSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  payload: FixPayload;
}

/** Shows every field of the payload. */
export function PayloadSheet({ payload, ...sheet }: PayloadSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      <Section title={t('fix.payload.problem')}>
        <Card>
          <Text variant="row">
            {t(`fix.categories.${payload.category}`)} · {t(`fix.serviceTypes.${payload.serviceType}`)}
          </Text>
          <Text color={payload.description ? 'ink' : 'muted'}>
            {payload.description || t('fix.payload.noDescription')}
          </Text>
          <PhotoGrid photoUrls={payload.photoUrls} />
        </Card>
      </Section>
      <Section title={t('fix.payload.rooms')}>
        {payload.rooms.length === 0 && (
          <Card>
            <Text color="muted">{t('fix.payload.noRooms')}</Text>
          </Card>
        )}
        {payload.rooms.map((room) => (
          <Card key={room.id}>
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <Text variant="row" className="shrink">
                {room.name}
              </Text>
              <Text color="muted">{formatSharedDimensions(room)}</Text>
            </View>
            <PhotoGrid photoUrls={room.photoUrls} />
          </Card>
        ))}
      </Section>
      <Section title={t('fix.payload.contact')}>
        <RowGroup>
          <ListRow title={t('fix.payload.address')} subtitle={payload.address ?? t('fix.payload.notShared')} />
          <ListRow title={t('fix.payload.email')} subtitle={payload.email ?? t('fix.payload.notShared')} />
        </RowGroup>
      </Section>
      <Footnote icon="lock-closed-outline" message={t('fix.payload.nothingElse')} />
      <Button label={t('common.done')} onPress={sheet.onClose} />
    </Sheet>
  );
}
