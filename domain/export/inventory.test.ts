import { randomUUID } from 'node:crypto';

import { formatMoney } from '@/domain/money';
import { buildRecord } from '@/test/support/recordFactories';

import { renderInventoryHtml, selectPhotos, type InventoryRecords } from './inventory';

const NO_RECORDS: InventoryRecords = { room: [], roomPhoto: [], appliance: [], document: [] };

function renderInventory(records: Partial<InventoryRecords>) {
  const home = buildRecord('home');
  return renderInventoryHtml({
    home,
    records: { ...NO_RECORDS, ...records },
    photoSources: new Map(),
    today: '2027-01-10',
  });
}

it('totals each receipt once, by currency, and no contract', () => {
  const appliance = buildRecord('appliance');
  const document = [
    buildRecord('document', { amount: 400, applianceId: appliance.id }),
    buildRecord('document', { amount: 50.5, applianceId: randomUUID() }),
    buildRecord('document', { amount: 20, currency: 'EUR' }),
    buildRecord('document', { amount: 9000, kind: 'contract' }),
  ];
  expect(renderInventory({ appliance: [appliance], document })).toContain(
    `Receipts on file: ${formatMoney(450.5, 'GBP')} + ${formatMoney(20, 'EUR')}<`,
  );
});

it('lists an appliance of a deleted room under "Whole home"', () => {
  const appliance = [buildRecord('appliance', { roomId: randomUUID(), serialNumber: 'SN-1' })];
  expect(renderInventory({ appliance })).toMatch(/Whole home[^]*Dishwasher[^]*Serial SN-1/);
});

it('escapes markup in a name', () => {
  expect(renderInventory({ room: [buildRecord('room', { name: '<b>Den</b>' })] })).toContain('&lt;b&gt;Den&lt;/b&gt;');
});

it('counts the photos that it leaves out', () => {
  const room = buildRecord('room');
  expect(renderInventory({ room: [room], roomPhoto: [buildRecord('roomPhoto', { roomId: room.id })] })).toContain(
    '1 more photo is not shown',
  );
});

it('selects a photo of every room before a second of any', () => {
  const [kitchen, study] = [buildRecord('room'), buildRecord('room')];
  const roomPhoto = [kitchen, kitchen, study].map(({ id }) => buildRecord('roomPhoto', { roomId: id }));
  const photos = selectPhotos({ ...NO_RECORDS, room: [kitchen, study], roomPhoto }, 2);
  expect(photos.map(({ roomId }) => roomId)).toEqual([kitchen.id, study.id]);
});
