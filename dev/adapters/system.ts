import { nativeSystem } from '@/adapters/native/system';
import type { System } from '@/adapters/system';

export const browserSystem: System = {
  getLocale: nativeSystem.getLocale,
  openSettings: async () => window.alert('On a phone, this opens the system settings for Lintel.'),
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
};
