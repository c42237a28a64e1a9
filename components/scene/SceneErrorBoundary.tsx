import { Component, type ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import { colors, typography } from '@/config/theme';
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
        <Text role="alert" style={[typography.body, { color: colors.secondary, textAlign: 'center' }]}>
          {t('scene.failure')}
        </Text>
        <Pressable
          role="button"
          className="min-h-target justify-center rounded-full border border-border bg-card px-5 active:bg-inset"
          onPress={() => this.setState({ hasFailed: false })}
        >
          <Text style={[typography.row, { color: colors.ink }]}>{t('scene.retry')}</Text>
        </Pressable>
      </View>
    );
  }
}
