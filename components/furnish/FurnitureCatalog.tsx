import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { useBottomPadding } from '@/components/layout/useBottomPadding';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { PendingIcon } from '@/components/ui/PendingIcon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/components/ui/useFontScale';
import { FURNITURE_CATALOG, FURNITURE_KINDS, type FurnitureKind } from '@/domain/furniture/catalog';
import { getFurnitureName } from '@/domain/furniture/names';
import { formatDimensions } from '@/domain/numbers';
import type { SceneItem } from '@/domain/scene/types';
import type { NewItem } from '@/hooks/furnish/useFurnishEditor';

import { FurnitureThumbnail } from './FurnitureThumbnail';

/** In points at the default text size. */
const MIN_GRID_CARD_WIDTH = 80;
const MIN_ROW_CARD_WIDTH = 98;

interface CatalogCardProps {
  kind: FurnitureKind;
  isInGrid: boolean;
  onAdd: (item: NewItem) => void;
}

function CatalogCard({ kind, isInGrid, onAdd }: CatalogCardProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useFontScale();
  const { widthM, depthM } = FURNITURE_CATALOG[kind];
  const name = getFurnitureName(kind);
  const size = formatDimensions(widthM, depthM);
  return (
    <Pressable
      role="button"
      aria-label={t('furnish.add', { name, size })}
      onPress={() => onAdd({ kind, widthM, depthM })}
      className={`items-center rounded-card border border-border bg-card px-1.5 py-3 active:bg-inset ${isInGrid ? 'grow basis-[30%]' : ''}`}
      style={{ minWidth: (isInGrid ? MIN_GRID_CARD_WIDTH : MIN_ROW_CARD_WIDTH) * fontScale }}
    >
      <FurnitureThumbnail kind={kind} width={70} height={54} />
      <Text variant="emphasis" className="mt-2 text-center">
        {name}
      </Text>
      <Text variant="tab" color="muted" className="text-center">
        {size}
      </Text>
    </Pressable>
  );
}

interface FurnitureCatalogProps {
  items: readonly SceneItem[];
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  onAdd: (item: NewItem) => void;
  onSelect: (itemId: string) => void;
}

/** The kinds to add, and below them the room's items, which can be selected here without touching the 3D view. */
export function FurnitureCatalog({
  items,
  isExpanded,
  onExpandedChange,
  onAdd,
  onSelect,
}: FurnitureCatalogProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const cards = FURNITURE_KINDS.map((kind) => (
    <CatalogCard key={kind} kind={kind} isInGrid={isExpanded} onAdd={onAdd} />
  ));
  return (
    <>
      <View className="mb-1 flex-row items-center justify-between pl-page pr-1">
        <Text role="heading" variant="heading" className="shrink">
          {t('furnish.catalog')}
        </Text>
        <Button
          isCompact
          variant="plain"
          label={t(isExpanded ? 'furnish.seeFewer' : 'furnish.seeAll')}
          onPress={() => onExpandedChange(!isExpanded)}
        />
      </View>
      <ScrollView key={String(isExpanded)} contentContainerStyle={{ paddingBottom }}>
        {isExpanded ? (
          <View className="flex-row flex-wrap gap-2 px-page">{cards}</View>
        ) : (
          <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2 px-page">
            {cards}
          </ScrollView>
        )}
        <View className="px-page pt-4">
          <Section title={t('furnish.inRoom')}>
            {items.length === 0 && (
              <Text variant="caption" color="muted" className="pl-1">
                {t('furnish.emptyRoom')}
              </Text>
            )}
            <RowGroup>
              {items.map((item) => (
                <ListRow
                  key={item.id}
                  title={getFurnitureName(item.kind)}
                  subtitle={formatDimensions(item.widthM, item.depthM)}
                  leading={<FurnitureThumbnail kind={item.kind} width={40} height={36} />}
                  trailing={<PendingIcon recordId={item.id} />}
                  hasChevron
                  onPress={() => onSelect(item.id)}
                />
              ))}
            </RowGroup>
          </Section>
        </View>
      </ScrollView>
    </>
  );
}
