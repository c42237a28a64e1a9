import { t } from '@/i18n';
import translation from '@/i18n/en.json';

function isKnownCode(code: string): code is keyof typeof translation.sync.reasons {
  return code in translation.sync.reasons;
}

/** The cause of a rejected record or a failed upload, and what the resident can do about it. */
export function getRejectionReason(code: string): string {
  return t(`sync.reasons.${isKnownCode(code) ? code : 'other'}`);
}
