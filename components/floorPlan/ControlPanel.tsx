import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useBottomPadding } from '@/components/layout/useBottomPadding';
import { shadows } from '@/config/theme';

interface ControlPanelProps {
  maxHeight?: `${number}%`;
  /** The main action, which stays in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A panel under a plan or the camera. It is as tall as its content, and scrolls before it would hide them. */
export function ControlPanel({ maxHeight = '52%', footer, children }: ControlPanelProps): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <View
      className="w-full max-w-content self-center rounded-t-sheet bg-background"
      style={[shadows.panel, { maxHeight }]}
    >
      <ScrollView bounces={false}>
        <View className="gap-3 px-page pt-page" style={footer ? undefined : { paddingBottom }}>
          {children}
        </View>
      </ScrollView>
      {footer && (
        <View className="px-page pt-3" style={{ paddingBottom }}>
          {footer}
        </View>
      )}
    </View>
  );
}
