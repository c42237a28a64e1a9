import { unparse } from 'papaparse';

import { t } from '@/i18n';

import { getRoomName, type RecordSnapshot } from './snapshot';

/** Without it, Excel reads the file in a legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula that follows spaces or spans several lines. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

type Column = 'title' | 'kind' | 'room' | 'appliance' | 'date' | 'amount' | 'currency' | 'file' | ApplianceColumn;
type ApplianceColumn = 'name' | 'brand' | 'modelNumber' | 'serialNumber' | 'purchaseDate' | 'warrantyEnd';

function formatCsv(columns: Column[], rows: (string | number | null | undefined)[][]): string {
  const header = columns.map((column) => t(`settings.columns.${column}`));
  return BYTE_ORDER_MARK + unparse([header, ...rows], { escapeFormulae: FORMULA_PATTERN });
}

/** `pathsByFileUrl` lacks the files that the archive lacks. */
export function formatDocumentsCsv(records: RecordSnapshot, pathsByFileUrl: ReadonlyMap<string, string>): string {
  const applianceNamesById = new Map(records.appliance.map(({ id, name }) => [id, name]));
  return formatCsv(
    ['title', 'kind', 'room', 'appliance', 'date', 'amount', 'currency', 'file'],
    records.document.map((document) => [
      document.title,
      t(`homeFile.kinds.${document.kind}`),
      getRoomName(records, document.roomId),
      document.applianceId && applianceNamesById.get(document.applianceId),
      document.date,
      document.amount,
      document.amount === null ? null : document.currency,
      pathsByFileUrl.get(document.fileUrl) ?? t('settings.archive.fileMissing'),
    ]),
  );
}

export function formatAppliancesCsv(records: RecordSnapshot): string {
  return formatCsv(
    ['name', 'room', 'brand', 'modelNumber', 'serialNumber', 'purchaseDate', 'warrantyEnd'],
    records.appliance.map((appliance) => [
      appliance.name,
      getRoomName(records, appliance.roomId),
      appliance.brand,
      appliance.modelNumber,
      appliance.serialNumber,
      appliance.purchaseDate,
      appliance.warrantyEnd,
    ]),
  );
}
