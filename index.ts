import { nativeAdapters } from '@/adapters/native';
import { registerApp } from '@/components/layout/AppRoot';
import { parseReleaseApiUrl } from '@/config/environment';

registerApp({ adapters: nativeAdapters, apiUrl: parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL) });
