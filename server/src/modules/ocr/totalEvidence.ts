import { isTotalRole, type AmountLine } from './amountLines.js';
import type { LineRole } from './receiptKeywords.js';

/** Independent reasons to take an amount for the total. */
export type Evidence =
  'label' | 'weakLabel' | 'payment' | 'change' | 'sum' | 'itemSum' | 'taxSplit' | 'superseded' | 'refund';

export type EvidenceByAmount = Map<number, Set<Evidence>>;

const SMALLEST_BANKNOTE = 500;
const MAX_ADJUSTMENT_COUNT = 5;

function filterByRole(lines: AmountLine[], ...roles: LineRole[]): AmountLine[] {
  return lines.filter(({ role }) => role !== null && roles.includes(role));
}

function getSignedAmount({ role, amount, isNegative }: AmountLine): number {
  return role === 'discount' || isNegative ? -amount : amount;
}

/** Returns cash minus change for each line of change. */
function findCashDifferences(lines: AmountLine[]): number[] {
  return lines.flatMap((line, index) => {
    const tendered = lines[index - 1];
    if (line.role !== 'change' || line.amount === 0 || !tendered || isTotalRole(tendered.role)) return [];
    return [tendered.amount - line.amount];
  });
}

/** Returns each running sum of a subtotal or total and the taxes, charges and discounts printed below it. */
function findAdjustedSums(lines: AmountLine[]): { base: number; sum: number; index: number }[] {
  return lines.flatMap((base, baseIndex) => {
    if (base.role !== 'subtotal' && !isTotalRole(base.role)) return [];
    const sums = [];
    let sum = base.amount;
    for (const [offset, line] of lines.slice(baseIndex + 1, baseIndex + 1 + MAX_ADJUSTMENT_COUNT).entries()) {
      if (line.role !== null && !['tax', 'surcharge', 'discount', 'rounding'].includes(line.role)) break;
      sum += getSignedAmount(line);
      if (sum !== base.amount) sums.push({ base: base.amount, sum, index: baseIndex + 1 + offset });
    }
    return sums;
  });
}

/** Returns net plus tax where both stand in a row of a tax table, or on a line each in any order. */
function findGrossAmounts(lines: AmountLine[]): number[] {
  const tableSums = lines.flatMap(({ amounts }) => {
    if (amounts.length < 2 || amounts.length > 3) return [];
    const [tax = 0, net = 0] = [...amounts].sort((first, second) => first - second);
    return tax > 0 && tax <= net * 0.28 ? [tax + net] : [];
  });
  const lineSums = filterByRole(lines, 'subtotal').flatMap((net) =>
    filterByRole(lines, 'tax').flatMap((tax) => (tax.amount > 0 ? [net.amount + tax.amount] : [])),
  );
  return [...tableSums, ...lineSums];
}

/** Returns the amounts that equal the sum of two or more lines directly above them. */
function findItemSums(lines: AmountLine[]): number[] {
  return lines.flatMap(({ role, amount }, index) => {
    if (role !== null && !isTotalRole(role)) return [];
    let sum = 0;
    for (const [offset, line] of lines
      .slice(Math.max(0, index - 60), index)
      .reverse()
      .entries()) {
      sum += getSignedAmount(line);
      if (sum === amount && offset > 0 && sum !== line.amount) return [amount];
    }
    return [];
  });
}

/** An amount due below the total is the remainder after a deposit or voucher, not the price. */
function selectTotalLines(lines: AmountLine[]): AmountLine[] {
  const totals = lines.filter(({ role, amount, isNegative }) => isTotalRole(role) && amount > 0 && !isNegative);
  return totals.filter((line) => {
    if (line.role !== 'amountDue') return true;
    const payments = filterByRole(lines.slice(0, lines.indexOf(line)), 'payment', 'cash');
    return !totals.some(({ amount }) =>
      payments.some((paid) => paid.amount > 0 && amount - paid.amount === line.amount),
    );
  });
}

/** Returns the payments that may equal the total: neither a part of it nor banknotes that need change. */
function findFullPayments(lines: AmountLine[], labelledTotal: number): number[] {
  const hasChange = filterByRole(lines, 'change').some(({ amount }) => amount > 0);
  const remainders = filterByRole(lines, 'payment', 'cash', 'amountDue').filter(({ amount }) => amount > 0);
  return filterByRole(lines, 'payment', 'cash')
    .filter((line) => {
      if (line.amount === labelledTotal) return true;
      if (hasChange || line.isNegative) return false;
      if (line.role === 'cash' && line.amount % SMALLEST_BANKNOTE === 0) return false;
      return !remainders.some((other) => other !== line && other.amount + line.amount === labelledTotal);
    })
    .map(({ amount }) => amount);
}

/** Collects the evidence of one recognition pass. */
export function collectTotalEvidence(lines: AmountLine[]): EvidenceByAmount {
  const evidence: EvidenceByAmount = new Map();
  const addEvidence = (kind: Evidence, amounts: number[]): void => {
    for (const amount of amounts.filter((value) => value > 0)) {
      evidence.set(amount, (evidence.get(amount) ?? new Set()).add(kind));
    }
  };
  const getAmounts = (selection: AmountLine[]): number[] => selection.map(({ amount }) => amount);

  const totals = selectTotalLines(lines);
  const sums = findAdjustedSums(lines);
  // A total with charges added below it is a subtotal, if the result is printed as a total or as a payment.
  const superseded = sums
    .filter(({ sum, index }) => {
      const next = lines[index + 1];
      return next?.amount === sum && (totals.includes(next) || next.role === 'payment');
    })
    .map(({ base }) => base);

  const currentTotals = totals.filter(({ amount }) => !superseded.includes(amount));
  const finalTotals = filterByRole(currentTotals, 'finalTotal', 'amountDue');
  const largest = Math.max(0, ...getAmounts(finalTotals.length > 0 ? finalTotals : currentTotals));
  addEvidence('label', [largest]);
  addEvidence('weakLabel', getAmounts(totals));
  addEvidence('superseded', superseded);
  addEvidence('refund', getAmounts(filterByRole(lines, 'refund')));
  if (totals.length === 0 && filterByRole(lines, 'tax', 'surcharge').length === 0)
    addEvidence('weakLabel', getAmounts(filterByRole(lines, 'subtotal')));

  const payments = findFullPayments(lines, largest);
  addEvidence('payment', payments);
  if (totals.length === 0 && new Set(payments).size === 1) addEvidence('weakLabel', payments);
  addEvidence('change', findCashDifferences(lines));
  addEvidence(
    'sum',
    sums.map(({ sum }) => sum),
  );
  addEvidence('taxSplit', findGrossAmounts(lines));
  addEvidence('itemSum', findItemSums(lines));
  return evidence;
}
