import type { AxiosInstance } from 'axios';

import type { Adapters } from '@/adapters/adapters';
import type { HomeDatabase } from '@/db/homeDatabase';

import { createChatService, type ChatService } from './chat/chatService';
import { createFileService, type FileService } from './files';
import { createFixRequestService, type FixRequestService } from './fix/fixRequestService';
import { createGeocodeService, type GeocodeService } from './geocode';
import { createReceiptService, type ReceiptService } from './homeFile/receiptService';
import { createCompanyService, type CompanyService } from './inbox/companyService';
import { createScanService, type ScanService } from './scan/scanService';
import { createSchemeService, type SchemeService } from './schemes/schemeService';
import { createSyncService, type SyncService } from './sync';

/** Everything that differs between an account and the demo. */
export interface HomeServices {
  files: FileService;
  sync: SyncService;
  geocode: GeocodeService;
  scan: ScanService;
  chat: ChatService;
  receipts: ReceiptService;
  companies: CompanyService;
  fixRequests: FixRequestService;
  schemes: SchemeService;
}

export interface LocalDependencies {
  database: HomeDatabase;
  adapters: Adapters;
}

export function createAccountServices(base: LocalDependencies & { api: AxiosInstance }): HomeServices {
  const files = createFileService(base);
  const sync = createSyncService({ ...base, files });
  const dependencies = { ...base, files, sync };
  return {
    files,
    sync,
    geocode: createGeocodeService(dependencies),
    scan: createScanService(dependencies),
    chat: createChatService(dependencies),
    receipts: createReceiptService(dependencies),
    companies: createCompanyService(dependencies),
    fixRequests: createFixRequestService(dependencies),
    schemes: createSchemeService(dependencies),
  };
}
