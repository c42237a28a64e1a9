import type { FileSharer, OutgoingFile } from '@/adapters/fileSharer';
import { removeExtension, sanitizeFileName } from '@/domain/fileNames';

async function downloadFile({ source, fileName, mimeType }: OutgoingFile): Promise<void> {
  const content = 'uri' in source ? await (await fetch(source.uri)).blob() : new Uint8Array(source.bytes);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = sanitizeFileName(fileName);
  link.click();
}

/** A download stands in for the share sheet. A page cannot print to a file, so a PDF is downloaded as its HTML. */
export const browserFileSharer: FileSharer = {
  shareFile: downloadFile,
  openFile: downloadFile,

  shareHtmlAsPdf(html, fileName) {
    const bytes = new TextEncoder().encode(html);
    return downloadFile({ source: { bytes }, fileName: `${removeExtension(fileName)}.html`, mimeType: 'text/html' });
  },
};
