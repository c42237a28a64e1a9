/** An IP address, a name without a dot, or a name that resolves only on a local network. */
const DEVELOPMENT_HOST_PATTERN = /^[\d.]+$|^\[|^[^.]+$|\.(localhost|local|test|internal|lan)$/;

/** Returns the API address of a release build, and throws for one that is missing, not HTTPS or for development. */
export function parseReleaseApiUrl(value: string | undefined): string {
  if (!value) throw new Error('EXPO_PUBLIC_API_URL must be set for a release build.');
  if (!value.startsWith('https://')) throw new Error(`EXPO_PUBLIC_API_URL must use HTTPS; received "${value}".`);
  if (DEVELOPMENT_HOST_PATTERN.test(new URL(value).hostname)) {
    throw new Error(`EXPO_PUBLIC_API_URL must name a public host; received "${value}".`);
  }
  return value;
}
