import type { ColorName } from '@/config/theme';

export const TONES = {
  neutral: { foreground: 'primary', background: 'inset' },
  muted: { foreground: 'secondary', background: 'inset' },
  success: { foreground: 'primary', background: 'primary-tint' },
  warning: { foreground: 'warning', background: 'warning-tint' },
  info: { foreground: 'info', background: 'info-tint' },
  danger: { foreground: 'danger', background: 'danger-tint' },
  highlight: { foreground: 'ink', background: 'highlight' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
