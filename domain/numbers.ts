const DECIMAL_PATTERN = /^(\d+([.,]\d*)?|[.,]\d+)$/;

/** Reads a non-negative measurement typed with a decimal point or comma, and an optional unit "m". Null if invalid. */
export function parseDecimal(text: string): number | null {
  const digits = text.trim().replace(/\s*m$/i, '');
  return DECIMAL_PATTERN.test(digits) ? Number(digits.replace(',', '.')) : null;
}

/** Rounds halves up, also where the binary value lies just below the half, as 3.5 × 3.3 does. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(Number((value * factor).toPrecision(12))) / factor;
}

/** Metres without the unit, with one decimal or two where the second is significant: "4.0", "3.25". */
export function formatMetres(lengthM: number): string {
  return roundToDecimals(lengthM, 2).toFixed(2).replace(/0$/, '');
}

export function formatLength(lengthM: number): string {
  return `${formatMetres(lengthM)} m`;
}

export function formatArea(areaM2: number): string {
  return `${roundToDecimals(areaM2, 1).toFixed(1)} m²`;
}

export function formatDimensions(widthM: number, lengthM: number): string {
  return `${formatMetres(widthM)} × ${formatMetres(lengthM)} m`;
}
