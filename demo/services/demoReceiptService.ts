import type { HomeDatabase } from '@/db/homeDatabase';
import { t } from '@/i18n';
import type { FileService } from '@/services/files';
import { isRecognitionEnabled, type ReceiptService } from '@/services/homeFile/receiptService';

import { storeSampleFile } from '../files/storeSampleFile';

/** The values that are printed on the sample receipt. */
const SAMPLE_RECEIPT = { amount: 34.95, date: '2027-01-06' };

interface DemoReceiptServiceDependencies {
  database: HomeDatabase;
  files: FileService;
}

/** Recognition runs on the server, which the demo never calls, so only the sample receipt has a result. */
export function createDemoReceiptService({ database, files }: DemoReceiptServiceDependencies): ReceiptService {
  const sampleFileUrls = new Set<string>();
  return {
    async recognizeReceipt({ fileUrl }) {
      if (!(await isRecognitionEnabled(database))) return { status: 'disabled' };
      return sampleFileUrls.has(fileUrl) ? { status: 'read', receipt: SAMPLE_RECEIPT } : { status: 'sampleOnly' };
    },

    async storeSampleReceipt() {
      const file = await storeSampleFile(files, 'hardwareReceipt', `${t('homeFile.documentForm.sampleFileName')}.jpg`);
      sampleFileUrls.add(file.fileUrl);
      return file;
    },
  };
}
