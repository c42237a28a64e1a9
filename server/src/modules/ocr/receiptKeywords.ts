export type LineRole =
  | 'ignored'
  | 'refund'
  | 'change'
  | 'discount'
  | 'rounding'
  | 'subtotal'
  | 'tax'
  | 'surcharge'
  | 'amountDue'
  | 'finalTotal'
  | 'total'
  | 'cash'
  | 'payment';

/** Lower case without accents, the form in which every pattern of this module is written. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[‘’`´°“”"]/g, "'")
    .replace(/[‐-―−]/g, '-');
}

/** Each argument lists alternatives, usually those of one language. */
function matchWords(...alternatives: string[]): RegExp {
  return new RegExp(`(?<![a-z])(?:${alternatives.join('|')})(?![a-z])`);
}

const TAX =
  'vat|tax(?:es|e)?|[ghp]st|m[wu]st|ust|(?:mehrwert|umsatz)?steuer|btw|t\\.?v\\.?a|i\\.?v\\.?a|igic|impuestos?';
const TAX_PATTERN = matchWords(TAX);
// Recognition often loses a row's first letter or confuses t, l, i and 1.
const TOTAL =
  '[a-z]?[tl1i7]?[o0][tl1i7]a{1,2}[l1i]e?|t[o0]ta?l?|t[o0]t[a-z]l|ttl|[s5]u[mn]{2,3}e|gesamt|importe|montant';

const AMOUNT_DUE =
  'due|balance|payable|to pay|zu ?(?:be)?zahlen[a-z]*|zahlbetrag|te (?:betalen|voldoen)|a (?:payer|regler|pagar)';

const REFUND = 'refund(?:ed)?|gutschrift|erstattung|terugbetaling|remboursement|rembourse|reembolso';

/** The first matching pattern gives a line's role, so qualified totals precede the plain one. */
const ROLE_PATTERNS: [LineRole, RegExp][] = [
  [
    'ignored',
    matchWords(
      'suggest[a-z]*|points?|punkte|punten|puntos|per (?:head|person|guest)|average|previous|qty|quantity',
      '(?:card|voucher|remaining|available) balance|if paid after|after (?:\\d+ days|(?:the )?due date)',
    ),
  ],
  ['refund', matchWords(`(?:${REFUND}) (?:${TOTAL}|amount|due)|(?:${TOTAL}|amount) (?:${REFUND})|erstattungsbetrag`)],
  [
    'change',
    matchWords(
      'cha?nge|cash ?back|r[a-z]{1,3}ck ?gel ?d|zuruck|wechselgeld|wisselgeld|terug|retour|rendue?|monnaie|cambio|devolucion|devolver|vuelta',
    ),
  ],
  ['finalTotal', matchWords(`(?:${TOTAL}) (?:after|nach|na|apres|tras)`)],
  [
    'discount',
    matchWords(
      'discounts?|savings?|saved?|coupon',
      'rabatt|nachlass|ersparnis|gespart|skonto',
      'korting|voordeel|bespaard',
      'remises?|reductions?|economies?',
      'descuentos?|dto|ahorr[a-z]+',
    ),
  ],
  ['rounding', matchWords('rounding|round off|rundung|afronding|arrondi|redondeo')],
  [
    'finalTotal',
    matchWords(
      `(?:${TOTAL}|${AMOUNT_DUE}|amount|[a-z]*betrag|[a-z]*summe|[a-z]*bedrag)\\W.{0,12}\\b(?:in[ck]l?|in[ck]lu[a-z]+|(?:with|mit|met|avec|con) (?:${TAX}))`,
    ),
  ],
  [
    'subtotal',
    matchWords(
      '[a-z]?[su]?ub[ -]?t[a-z0-9]{1,6}|[a-z]{1,3}btot(?:al)?|net amount|taxable',
      `zwischensumme|[a-z]*netto[a-z]*|sous[ -]?total|h\\.?t|hors taxes?|base(?: imponible)?`,
      `(?:ex[ck]?l?[a-z]{0,5}|before|ohne|zonder|sin)\\W{1,3}(?:of )?(?:${TAX})`,
    ),
  ],
  ['finalTotal', matchWords('t\\.?t\\.?c|tvac')],
  ['tax', TAX_PATTERN],
  [
    'surcharge',
    matchWords(
      'tip|gratuity|service|fee|shipping|delivery|trinkgeld|versand[a-z]*|fooi|verzend[a-z]*|pourboire|livraison|frais|propina|envio',
    ),
  ],
  ['amountDue', matchWords(AMOUNT_DUE)],
  [
    'finalTotal',
    matchWords(
      `(?:grand|invoice|order|rounded|gross) (?:${TOTAL}|amount)|total (?:general|factura|facture)`,
      '(?:gesamt|end|rechnungs|brutto)(?:betrag|summe|preis)|(?:totaal|factuur|eind)(?:bedrag|totaal)',
    ),
  ],
  ['cash', matchWords('cash|tender(?:ed)?|bar(?:geld|zahlung)?|gegeben|contant|kontant|especes?|efectivo|entregado')],
  ['payment', matchWords('paid|payment|received', 'bezahlt|erhalten', 'betaald|ontvangen', 'paye|regle', 'pagado')],
  ['total', matchWords(TOTAL, 'amount|betrag|bedrag|suma')],
  [
    'payment',
    matchWords(
      'card|credit|debit|visa|master ?card|maestro|amex|contactless',
      '[a-z]*karte[a-z]*|girocard|pin(?:nen)?|bancontact',
      'carte|cb|cheque|tarjeta',
    ),
  ],
];

const QUANTITY_TOTAL = matchWords(
  '(?:total|totaal|summe|gesamt) (?:items?|articles?|artikel|articulos|weight|volume|units|usage|hours|stunden|uren|heures|horas|lit(?:re|er|ro)s?|gallons|kwh|kg|km|miles|m[23])',
);
const SPACED_LETTERS = /(?<![a-z])(?:[a-z] ){4,}[a-z](?![a-z])/g;

export function hasTaxKeyword(text: string): boolean {
  return TAX_PATTERN.test(text);
}

/** Classifies a normalized line. Returns null for a line without a keyword, such as an item. */
export function classifyLine(line: string): LineRole | null {
  const text = line.replace(SPACED_LETTERS, (letters) => letters.replaceAll(' ', ''));
  if (QUANTITY_TOTAL.test(text)) return 'ignored';
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}
