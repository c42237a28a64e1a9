import { buildRecord } from '@/test/support/recordFactories';

import { applianceFormSchema, getApplianceValues } from './applianceForm';
import { createDocumentFormSchema, getDocumentValues, getNewDocumentValues, getSharedFileName } from './documentForm';

function parseDocument(overrides: object, currency = 'EUR') {
  return createDocumentFormSchema(currency).safeParse({ ...getDocumentValues(buildRecord('document')), ...overrides });
}

it.each([
  ['5,99', 5.99],
  ['1,234.56', 1234.56],
  ['1.234,56', 1234.56],
  ['', null],
])('stores the typed amount %j as %j', (amount, expectedAmount) => {
  expect(parseDocument({ amount }).data?.amount).toBe(expectedAmount);
});

it('names the currency when it has no decimals', () => {
  expect(parseDocument({ amount: '12.5' }, 'JPY').error?.issues).toMatchObject([
    { path: ['amount'], message: 'Amounts in JPY have no decimals.' },
  ]);
});

it('requires a file and a title', () => {
  expect(parseDocument(getNewDocumentValues(null, null)).error?.issues).toMatchObject([
    { path: ['file'], message: 'Add a photo or a file.' },
    { path: ['title'], message: 'Enter a title.' },
  ]);
});

it("shares a photo under its document's title", () => {
  const document = buildRecord('document', { title: 'Sofa', fileName: 'IMG_1.jpg', mimeType: 'image/jpeg' });
  expect(getSharedFileName(document)).toBe('Sofa.jpg');
});

it('rejects a warranty that ends before the purchase', () => {
  const values = getApplianceValues({ name: 'Oven', purchaseDate: '2027-01-06', warrantyEnd: '2027-01-05' });
  expect(applianceFormSchema.safeParse(values).error?.issues).toMatchObject([{ path: ['warrantyEnd'] }]);
});
