import { describe, expect, test } from 'vitest';
import { extractAmount } from '../../src/modules/ocr/extractAmount.js';

/** Each argument is one pass, with " | " between its lines. */
function extractFromPasses(...passes: string[]) {
  return extractAmount(passes.map((text) => ({ text: text.replaceAll(' | ', '\n'), isExact: false })));
}

function extractFromTextLayer(text: string) {
  return extractAmount([{ text: text.replaceAll(' | ', '\n'), isExact: true }]);
}

describe('receipts', () => {
  test.each([
    ['cash without change', 'Subtotal 10.00 | VAT 2.00 | Total 12.00 | Cash 20.00', 12],
    ['only a banknote', 'Total 12.00 | Cash 20.00', 12],
    ['a split payment', 'Total 70.00 | Gift card 25.00 | Visa 45.00', 70],
    ['savings', 'Paint 42.00 | Total savings 55.00 | Total to pay £42.00 | Visa £42.00', 42],
    ['a discount below the total', 'Total 50.00 | Discount -5.00 | Total 45.00 | Card 45.00', 45],
    ['a total after a discount', 'Total 50.00 | Total after discount 45.00', 45],
    ['an amount paid above the total', 'Total 12.00 | Amount paid 20.00 | Change 8.00', 12],
    ['only an amount paid', 'Boiler service | Total paid £95.00', 95],
    ['shipping below a gross total', 'Total incl. VAT 100.00 | Shipping 5.00 | Total 105.00', 105],
    ['tax in the label of the amount due', 'Te betalen incl. btw € 242,00', 242],
    ['a tip', 'Total 40.00 | Tip 6.00 | Total 46.00', 46],
    ['suggested tips', 'Total $40.00 | Suggested tip 20% $8.00 Total $48.00', 40],
    ['a deposit', 'Total 1,200.00 | Deposit paid 200.00 | Balance due 1,000.00', 1200],
    ['a settled balance', 'Total £84.00 | Paid £84.00 | Balance due £0.00', 84],
    ['a VAT total', 'Total 60.00 | Total VAT 10.00', 60],
    ['an amount below its label', 'Drill 89.00 | Bits 9.50 | Amount due | £98.50', 98.5],
    ['German cash', 'Dübel 3,49 A | Farbe 24,99 A | SUMME EUR 28,48 | Gegeben Bar 50,00 | Rückgeld 21,52', 28.48],
    ['a German invoice', 'Summe netto 1.037,45 € | zzgl. 19 % USt. 197,12 € | Rechnungsbetrag 1.234,57 €', 1234.57],
    ['a dash for cents', 'Gesamtsumme inkl. MwSt. 349,- €', 349],
    ['Swiss grouping', "Total CHF 1'249.90", 1249.9],
    ['a Dutch invoice', 'Totaal excl. btw € 200,00 | Btw 21% € 42,00 | Totaal incl. btw € 242,00', 242],
    ['Dutch savings', 'Subtotaal 31,20 | Uw voordeel 4,00 | Totaal 27,20 | Pinnen 27,20', 27.2],
    ['a French invoice', 'Total HT 1 250,00 € | TVA 20 % 250,00 € | Total TTC 1 500,00 €', 1500],
    ['French cash', 'Montant dû 17€90 | Espèces 20€00 | Rendu 2€10', 17.9],
    ['a Spanish invoice', 'Base imponible 82,64 | IVA 21% 17,36 | Total factura 100,00 €', 100],
    ['Spanish cash', 'TOTAL (IVA incluido) 8,45 | Efectivo 10,00 | Cambio 1,55', 8.45],
    ['a date on the total line', 'Total 19.99 12.03.2024', 19.99],
    ['the included tax in parentheses', 'Total: £45.00 (incl. VAT £7.50)', 45],
    ['the included tax after the total', 'Summe 1 190,00 € inkl. 190,00 € MwSt', 1190],
    ['the included tax before the total', 'Total incl. £7.50 VAT £45.00', 45],
    ['a converted amount', 'Total €100.00 (£116.20)', 100],
    ['"with" before the tax', 'Gesamt mit MwSt 119,00', 119],
    ['the balance of a gift card', 'Total due 120.00 | Gift card balance 500.00', 120],
    ['cashback', 'Total 12.00 | Cashback 20.00 | Visa 32.00', 12],
    ['a higher amount for late payment', 'Total 100.00 | Late fee 10.00 | Amount due after 30 days 110.00', 100],
    ['a total quantity', 'Total kWh 350.00 | Total £95.20', 95.2],
    ['several space-separated digit groups', 'Total 1 234 567,00', 1234567],
    ['Indian grouping', 'Total 1,23,456.00', 123456],
    ['letter spacing', 'S U M M E 45,00', 45],
    ["the currency's name below the label", 'Total | 45,00 Euro', 45],
  ])('the total is found with %s', (_name, text, expected) => {
    expect(extractFromPasses(text).value).toBe(expected);
  });

  test.each([
    'Total -20.00 | Card -20.00',
    'Total -€ 20,00',
    'Total (20.00)',
    'Total 20.00 CR',
    'Total refund £20.00 | Visa 20.00',
  ])('the refund %j gives no amount', (text) => {
    expect(extractFromPasses(text).value).toBeUndefined();
  });

  test.each([
    ['Total £1,250', 1250],
    ['Total € 1 250', 1250],
    ["Total CHF 1'250", 1250],
    ['Total 450 kr.', 450],
    ['Total 45,5 €', 45.5],
  ])('a text layer may state a total with fewer than two decimals: %j', (text, expected) => {
    expect(extractFromTextLayer(text).value).toBe(expected);
  });
});

describe('recognition errors', () => {
  test('a total that lost its decimal separator gives no amount', () => {
    expect(extractFromPasses('Total 250€').value).toBeUndefined();
  });

  test('prices without a total give no amount', () => {
    expect(extractFromPasses('Hammer 12.99 | Nails 3.49').value).toBeUndefined();
  });

  test('passes that disagree give no amount', () => {
    expect(extractFromPasses('Total 18.00', 'Total 13.00').value).toBeUndefined();
  });

  test('arithmetic decides between passes that disagree', () => {
    const result = extractFromPasses(
      'Subtotal 15.00 | Tax 3.00 | Total 13.00',
      'Subtotal 15.00 | Tax 3.00 | Total 18.00',
    );
    expect(result.value).toBe(18);
  });

  test('an unconfirmed total asks for another pass', () => {
    expect(extractFromPasses('Total 18.00')).toEqual({ value: 18, isConfident: false });
  });
});
