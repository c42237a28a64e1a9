import type { Config } from 'tailwindcss';

import { colors, radii, sizes } from './config/theme';

function convertToPixels(values: Record<string, number>): Record<string, string> {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, `${value}px`]));
}

export default {
  content: { relative: true, files: ['./app/**/*.tsx', './components/**/*.{ts,tsx}', './dev/adapters/**/*.tsx'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's typings declare no module
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors,
    borderRadius: { none: '0px', ...convertToPixels(radii) },
    extend: { spacing: convertToPixels(sizes) },
  },
} satisfies Config;
