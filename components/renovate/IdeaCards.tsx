import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RENOVATION_KINDS, type RenovationKind } from '@/domain/renovation/plan';
import { useHaptics } from '@/hooks/useHaptics';

import { KIND_APPEARANCE } from './ideaAppearance';

interface IdeaCardsProps {
  selectedKind: RenovationKind;
  onSelect: (kind: RenovationKind) => void;
}

export function IdeaCards({ selectedKind, onSelect }: IdeaCardsProps): ReactElement {
  const { t } = useTranslation();
  const haptics = useHaptics();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label={t('renovate.ideaCards')}
      className="-mx-page grow-0"
      contentContainerClassName="grow gap-1.5 px-page"
    >
      {RENOVATION_KINDS.map((kind) => {
        const isSelected = kind === selectedKind;
        const toneClassName = isSelected ? 'border-primary-outline bg-primary-tint' : 'border-border bg-card';
        return (
          <Pressable
            key={kind}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              haptics.playSelection();
              onSelect(kind);
            }}
            className={`min-w-16 grow items-center gap-1 rounded-field border px-1 py-2.5 active:bg-track ${toneClassName}`}
          >
            <Icon name={KIND_APPEARANCE[kind].icon} color={isSelected ? 'primary' : 'secondary'} />
            <Text variant="tag" color={isSelected ? 'primary' : 'ink'}>
              {t(`renovate.kinds.${kind}.label`)}
            </Text>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
