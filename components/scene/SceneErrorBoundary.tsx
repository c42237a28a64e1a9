import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Insets } from '@/domain/scene/camera';
import { t } from '@/i18n';

interface SceneErrorBoundaryProps {
  insets: Insets;
  children: ReactNode;
}

/** Keeps the rest of the screen usable when the GL context cannot be created. */
export class SceneErrorBoundary extends Component<SceneErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    const { top, bottom } = this.props.insets;
    return (
      <View
        className="absolute inset-x-0 items-center justify-center gap-3 overflow-hidden px-page"
        style={{ top, bottom }}
      >
        <Text role="alert" color="secondary" className="text-center">
          {t('scene.failure')}
        </Text>
        <Button
          isCompact
          variant="secondary"
          label={t('common.retry')}
          onPress={() => this.setState({ hasFailed: false })}
        />
      </View>
    );
  }
}
