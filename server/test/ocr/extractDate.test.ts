import { expect, test } from 'vitest';
import { extractDate } from '../../src/modules/ocr/extractDate.js';

function extractFromPasses(locale: string, ...passes: string[]) {
  const texts = passes.map((text) => ({ text, isExact: false }));
  return extractDate(texts, locale, new Date('2025-06-15T12:00:00Z')).value;
}

test.each([
  ['en-GB', '03/04/2024', '2024-04-03'],
  ['en-US', '03/04/2024', '2024-03-04'],
  ['en-US', '03.04.2024', '2024-04-03'],
  ['en-US', '25/04/2024', '2024-04-25'],
  ['en-GB', '2024-04-03T10:15', '2024-04-03'],
  ['en-GB', '3rd April 2024', '2024-04-03'],
  ['en-US', 'April 3, 2024', '2024-04-03'],
  ['en-US', "Apr03'24 10:15AM", '2024-04-03'],
  ['en-US', '#1 Apr 23, 24 10:15', '2024-04-23'],
  ['en-GB', 'Date:03-Apr-24', '2024-04-03'],
  ['de-DE', '3. März 2024', '2024-03-03'],
  ['de-DE', '03.04.24 10:15', '2024-04-03'],
  ['nl-NL', '3 mrt. 2024', '2024-03-03'],
  ['nl-NL', '3-4-2024', '2024-04-03'],
  ['fr-FR', 'le 1er août 2024 à 10h15', '2024-08-01'],
  ['es-ES', '3 de diciembre de 2024', '2024-12-03'],
  ['es-ES', '1.º de setiembre de 2024', '2024-09-01'],
  ['en-GB', '3rd of April 2024', '2024-04-03'],
  ['en-GB', '2024/4/3', '2024-04-03'],
  ['en-GB', '2024-Apr-03', '2024-04-03'],
  ['en-US', 'Wed Apr 3 10:15:00 2024', '2024-04-03'],
  ['de-DE', '03.04.24/10:15', '2024-04-03'],
  ['de-DE', '10:15-03.04.2024', '2024-04-03'],
  ['sv-SE', '24-04-03', '2024-04-03'],
  ['sv-SE', '03.04.24', '2024-04-03'],
  ['en-CA', '04/28/24', '2024-04-28'],
])('in %s, "%s" is %s', (locale, text, expected) => {
  expect(extractFromPasses(locale, text)).toBe(expected);
});

test.each([
  ['en-GB', 'Due date 02/05/2024\nInvoice date 03/04/2024'],
  ['en-GB', 'Return by 02/05/2024\n03/04/2024'],
  ['en-GB', 'Due date  Invoice date\n02/05/2024  03/04/2024'],
  ['de-DE', 'Lieferdatum 28.03.2024  Datum 03.04.2024'],
  ['nl-NL', 'Vervaldatum 02-05-2024\nFactuurdatum 03-04-2024'],
  ['fr-FR', "Date d'échéance 02/05/2024\nDate 03/04/2024"],
  ['es-ES', 'Fecha de vencimiento 02/05/2024\nFecha 03/04/2024'],
  ['en-GB', 'Date of birth 01/02/1995\nDate 03/04/2024'],
  ['en-GB', 'Sort code 20-04-15\n3 April 2024'],
  ['en-GB', 'Printed 10/06/2024 09:00\nDate of purchase 03/04/2024'],
  ['en-GB', 'Period 1 Jan 2024 to 31 Mar 2024\n03/04/2024'],
  ['de-DE', 'Zeitraum 01.01.2024 - 31.03.2024\n03.04.2024'],
])('in %s, the purchase date is preferred in %j', (locale, text) => {
  expect(extractFromPasses(locale, text)).toBe('2024-04-03');
});

test.each([
  'Served by Anna 03/04/2024',
  'Delivery address  Date: 03/04/2024',
  'Leverancier Acme 03-04-2024',
  'Rechnungs- und Lieferdatum 03.04.2024',
  'Restaurantes Sol 03/04/2024',
])('%j is not taken for a due date or a delivery date', (text) => {
  expect(extractFromPasses('en-GB', text)).toBe('2024-04-03');
});

test.each([
  ['a day that does not exist', '31/02/2024'],
  ['a future date', '03/04/2026'],
  ['a telephone number', 'Tél. 01.10.12.20.24'],
  ['a time after a day and month', '3 April 14:32'],
])('%s gives no date', (_name, text) => {
  expect(extractFromPasses('fr-FR', text)).toBeUndefined();
});

test('passes that disagree give no date', () => {
  expect(extractFromPasses('en-GB', '03/04/2024', '08/04/2024')).toBeUndefined();
});

test('the majority of passes decides', () => {
  expect(extractFromPasses('en-GB', '08/04/2024', '03/04/2024', '03/04/2024')).toBe('2024-04-03');
});
