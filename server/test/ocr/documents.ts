import { readFileSync } from 'node:fs';
import sharp from 'sharp';

/** A synthetic receipt: subtotal 10.00, VAT 2.00, total 12.00, cash 20.00, dated 03/04/2024. */
export const receiptImage = readFileSync(new URL('./fixtures/receipt.png', import.meta.url));

/** A synthetic photo whose short amounts stand far to the right of its labels: total 14,98. */
export const dutchReceiptImage = readFileSync(new URL('./fixtures/dutchReceipt.jpg', import.meta.url));

export function createBlankImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
}

function createStream(dictionary: string, content: string) {
  return `<< ${dictionary} /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

function createPdf(pageContent: string, resources: string, resourceObject: string) {
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << ${resources} >> >>`,
    createStream('', pageContent),
    resourceObject,
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer, 'latin1');
}

/** Draws all labels first and all values afterwards, as many invoice generators do. */
export function createTextPdf(rows: [label: string, value: string][]) {
  const drawColumn = (x: number, column: 0 | 1) =>
    rows.map((row, index) => `BT /F1 11 Tf ${x} ${760 - index * 20} Td (${row[column]}) Tj ET`).join('\n');
  return createPdf(
    `${drawColumn(60, 0)}\n${drawColumn(400, 1)}`,
    '/Font << /F1 5 0 R >>',
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
  );
}

export async function createScannedPdf(image: Buffer) {
  const { data, info } = await sharp(image).jpeg().toBuffer({ resolveWithObject: true });
  const dictionary = `/Subtype /Image /Width ${info.width} /Height ${info.height} /ColorSpace /DeviceRGB`;
  return createPdf(
    '595 0 0 842 0 0 cm /Im1 Do',
    '/XObject << /Im1 5 0 R >>',
    createStream(`${dictionary} /BitsPerComponent 8 /Filter /DCTDecode`, data.toString('latin1')),
  );
}
