import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { sanitizeFileName } from '@/domain/fileNames';

import type { FileSharer, OutgoingFile } from '../fileSharer';

const A4_PAGE_POINTS = { width: 595, height: 842 };
/** iOS ignores the stylesheet's page margins. */
const IOS_MARGINS_POINTS = { top: 36, right: 36, bottom: 36, left: 36 };
const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** The receiving app may read the copy after the share sheet has closed, so it stays until the next one replaces it. */
async function createNamedCopy({ source, fileName }: OutgoingFile): Promise<File> {
  const directory = new Directory(Paths.cache, 'outgoing');
  if (directory.exists) directory.delete();
  directory.create();

  const copy = new File(directory, sanitizeFileName(fileName));
  if ('uri' in source) {
    await new File(source.uri).copy(copy);
  } else {
    copy.create();
    copy.write(source.bytes);
  }
  return copy;
}

async function shareFile(file: OutgoingFile): Promise<void> {
  const copy = await createNamedCopy(file);
  await shareAsync(copy.uri, { mimeType: file.mimeType, dialogTitle: file.fileName });
}

export const nativeFileSharer: FileSharer = {
  shareFile,

  async openFile(file) {
    // On iOS the share sheet lists the apps that can open the file.
    if (Platform.OS !== 'android') return shareFile(file);
    const copy = await createNamedCopy(file);
    await startActivityAsync('android.intent.action.VIEW', {
      data: copy.contentUri,
      type: file.mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  },

  async shareHtmlAsPdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE_POINTS, margins: IOS_MARGINS_POINTS });
    try {
      await shareFile({ source: { uri }, fileName, mimeType: 'application/pdf' });
    } finally {
      new File(uri).delete();
    }
  },
};
