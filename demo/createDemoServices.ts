import type { HomeServices, LocalDependencies } from '@/services/homeServices';

import { createDemoChatService } from './services/demoChatService';
import { createDemoCompanyService } from './services/demoCompanyService';
import { createDemoFileService } from './services/demoFileService';
import { createDemoFixRequestService } from './services/demoFixRequestService';
import { createDemoGeocodeService } from './services/demoGeocodeService';
import { createDemoReceiptService } from './services/demoReceiptService';
import { createDemoScanService } from './services/demoScanService';
import { createDemoSchemeService } from './services/demoSchemeService';
import { createDemoSyncService } from './services/demoSyncService';

/** The demo is given no API client, so it cannot reach the server. */
export function createDemoServices(base: LocalDependencies): HomeServices {
  const files = createDemoFileService(base);
  const sync = createDemoSyncService();
  const dependencies = { ...base, files, sync };
  return {
    files,
    sync,
    geocode: createDemoGeocodeService(),
    scan: createDemoScanService(dependencies),
    chat: createDemoChatService(dependencies),
    receipts: createDemoReceiptService(dependencies),
    companies: createDemoCompanyService(dependencies),
    fixRequests: createDemoFixRequestService(dependencies),
    schemes: createDemoSchemeService(),
  };
}
