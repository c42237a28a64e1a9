import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

export const TIMESTAMP = '2026-03-01T10:00:00.000Z';

/** A push entry with the common fields filled in. */
export function buildChange(type: string, homeId: string, fields: object) {
  return { type, record: { id: randomUUID() as string, homeId, updatedAt: TIMESTAMP, ...fields } };
}

export function buildHome(homeId: string, fields: object = {}) {
  const defaults = { name: 'Elm House', addressText: '12 Elm Road, Leeds', floors: 2, createdAt: TIMESTAMP };
  return buildChange('home', homeId, {
    id: homeId,
    countryCode: 'GB',
    currency: 'GBP',
    timeZone: 'Europe/London',
    ...defaults,
    ...fields,
  });
}

export function buildRoom(homeId: string, fields: object = {}) {
  const geometry = { floor: 0, widthM: 4, lengthM: 3.5, areaM2: 14, x: 0, y: 0, rotationDeg: 0, openings: [] };
  return buildChange('room', homeId, { name: 'Kitchen', source: 'manual', ...geometry, ...fields });
}

export function buildEvent(homeId: string, fields: object = {}) {
  return buildChange('event', homeId, { type: 'scan', title: 'Kitchen scanned', at: TIMESTAMP, ...fields });
}

export function buildDocument(homeId: string, fileUrl: string, fields: object = {}) {
  const file = { fileUrl, fileName: 'receipt.png', mimeType: 'image/png' };
  return buildChange('document', homeId, { title: 'Receipt', kind: 'receipt', currency: 'GBP', ...file, ...fields });
}

export function createPng(width = 8, height = 8) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
}

/** A PDF header padded to `byteCount`. */
export function createPdf(byteCount = 100) {
  const content = Buffer.alloc(byteCount, ' ');
  content.write('%PDF-1.7\n');
  return content;
}

export function buildChatSummary() {
  const room = { id: randomUUID(), name: 'Kitchen', floor: 0, widthM: 4, lengthM: 3, heightM: null, areaM2: 12 };
  return {
    today: '2027-01-12',
    countryCode: 'GB',
    buildYear: null,
    energyLabel: null,
    totals: { roomCount: 1, windowCount: 2, doorCount: 1, areaM2: 12, fixtureCount: 0, applianceCount: 0 },
    rooms: [{ ...room, windowCount: 2, doorCount: 1 }],
    fixtures: [],
    appliances: [],
    upcomingReminders: [],
  };
}
