import { formatCalendarDate } from '@/domain/dates';
import { html, renderPrintableDocument, type Html } from '@/domain/html';
import { formatMoney, sumByCurrency } from '@/domain/money';
import { formatArea, formatDimensions } from '@/domain/numbers';
import { getFloorName } from '@/domain/rooms/floors';
import { getTotalArea } from '@/domain/rooms/measurements';
import { t } from '@/i18n';
import type { Appliance, Home, HomeDocument, Room, RoomPhoto } from '@/types/records';

import type { RecordSnapshot } from './snapshot';

export type InventoryRecords = Pick<RecordSnapshot, 'room' | 'roomPhoto' | 'appliance' | 'document'>;

interface Inventory {
  home: Home;
  records: InventoryRecords;
  /** Data URIs by `fileUrl`. A photo without one is counted as left out. */
  photoSources: ReadonlyMap<string, string>;
  today: string;
}

/** An appliance with its receipts, or a receipt that belongs to no appliance. */
interface Item {
  roomId: string | null;
  name: string;
  details: string;
  date: string | null;
  receipts: HomeDocument[];
}

/** Every room's first photo, then every room's second, and so on, up to `maxCount`. */
export function selectPhotos(records: InventoryRecords, maxCount: number): RoomPhoto[] {
  return records.room
    .flatMap((room) =>
      records.roomPhoto.filter((photo) => photo.roomId === room.id).map((photo, index) => ({ photo, index })),
    )
    .sort((first, second) => first.index - second.index)
    .slice(0, maxCount)
    .map(({ photo }) => photo);
}

function describeAppliance({ brand, modelNumber, serialNumber }: Appliance): string {
  return [brand, modelNumber, serialNumber && t('settings.inventory.serial', { serialNumber })]
    .filter(Boolean)
    .join(' · ');
}

function listItems({ appliance: appliances, document: documents }: InventoryRecords): Item[] {
  const receipts = documents.filter((document) => document.kind === 'receipt');
  const applianceIds = new Set<string | null>(appliances.map(({ id }) => id));
  return [
    ...appliances.map((appliance) => ({
      roomId: appliance.roomId,
      name: appliance.name,
      details: describeAppliance(appliance),
      date: appliance.purchaseDate,
      receipts: receipts.filter((receipt) => receipt.applianceId === appliance.id),
    })),
    ...receipts
      .filter((receipt) => !applianceIds.has(receipt.applianceId))
      .map((receipt) => ({ ...receipt, name: receipt.title, details: '', receipts: [receipt] })),
  ];
}

/** Empty without any amount. */
function formatReceiptTotal(receipts: readonly HomeDocument[]): string {
  return sumByCurrency(receipts.flatMap(({ amount, currency }) => (amount === null ? [] : [{ amount, currency }])))
    .map(({ amount, currency }) => formatMoney(amount, currency))
    .join(' + ');
}

function renderItems(items: readonly Item[]): Html {
  const rows = items.map(
    (item) =>
      html`<tr>
        <td>
          ${item.name}
          <div class="muted">${item.details}</div>
        </td>
        <td>${item.date && formatCalendarDate(item.date)}</td>
        <td class="number">${formatReceiptTotal(item.receipts)}</td>
      </tr>`,
  );
  return html`<table>
    <tr>
      <th width="60%">${t('settings.inventory.item')}</th>
      <th width="20%">${t('settings.columns.date')}</th>
      <th class="number">${t('settings.inventory.receipts')}</th>
    </tr>
    ${rows}
  </table>`;
}

function renderRoom(room: Room, items: readonly Item[], { records, photoSources }: Inventory): Html {
  const photos = records.roomPhoto.filter((photo) => photo.roomId === room.id);
  const sources = photos.flatMap((photo) => photoSources.get(photo.fileUrl) ?? []);
  const omittedCount = photos.length - sources.length;
  return html`<h2>${room.name}</h2>
    <p class="muted">
      ${getFloorName(room.floor)} · ${formatDimensions(room.widthM, room.lengthM)} · ${formatArea(room.areaM2)}
    </p>
    ${items.length > 0 && renderItems(items)}
    <div class="photos">${sources.map((source) => html`<img alt="" src="${source}" />`)}</div>
    ${omittedCount > 0 && html`<p class="muted">${t('settings.inventory.omittedPhotos', { count: omittedCount })}</p>`}`;
}

export function renderInventoryHtml(inventory: Inventory): string {
  const { home, records, today } = inventory;
  const items = listItems(records);
  const roomIds = new Set<string | null>(records.room.map(({ id }) => id));
  const wholeHomeItems = items.filter((item) => !roomIds.has(item.roomId));
  const total = formatReceiptTotal(items.flatMap((item) => item.receipts));
  const facts = [
    t('home.summary', { count: records.room.length, area: formatArea(getTotalArea(records.room)) }),
    home.buildYear !== null && t('schemes.reasons.buildYear', { buildYear: home.buildYear }),
  ];
  const roomSections = records.room.map((room) => {
    const roomItems = items.filter((item) => item.roomId === room.id);
    return renderRoom(room, roomItems, inventory);
  });

  return renderPrintableDocument({
    title: t('settings.inventory.title'),
    subtitle: `${home.name} · ${home.addressText}`,
    body: html`<div class="card">
        <div>${facts.filter(Boolean).join(' · ')}</div>
        ${total && html`<strong>${t('settings.inventory.total', { total })}</strong>`}
      </div>
      ${roomSections}
      ${
        wholeHomeItems.length > 0 &&
        html`<h2>${t('common.wholeHome')}</h2>
          ${renderItems(wholeHomeItems)}`
      }`,
    footer: t('settings.inventory.footer', { date: formatCalendarDate(today) }),
  });
}
