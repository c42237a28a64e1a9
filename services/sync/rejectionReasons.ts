import { t } from '@/i18n';
import syncTexts from '@/i18n/en/sync.json';

function isKnownCode(code: string): code is keyof typeof syncTexts.reasons {
  return code in syncTexts.reasons;
}

/** The cause of a rejected record or a failed upload, and what the resident can do about it. */
export function getRejectionReason(code: string): string {
  return t(`sync.reasons.${isKnownCode(code) ? code : 'other'}`);
}
