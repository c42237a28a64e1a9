/** File systems allow 255 bytes, and a character takes up to 4. */
const MAX_BASE_NAME_LENGTH = 60;
const EXTENSION_PATTERN = /\.[a-z][a-z\d]{1,4}$/i;

export function removeExtension(fileName: string): string {
  return fileName.replace(EXTENSION_PATTERN, '');
}

/** Returns a name that is valid on iOS, Android and Windows, and keeps accents and the extension. */
export function sanitizeFileName(fileName: string): string {
  const extension = EXTENSION_PATTERN.exec(fileName)?.[0] ?? '';
  const baseName = removeExtension(fileName)
    .normalize('NFC')
    .replace(/[\p{Cc}\s/\\:*?"<>|#%]+/gu, ' ')
    .replace(/^[. ]+/, '');
  const truncatedName = [...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('');
  return `${truncatedName.replace(/[. ]+$/, '') || 'File'}${extension}`;
}
