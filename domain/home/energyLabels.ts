const A_TO_G = ['A', 'B', 'C', 'D', 'E', 'F', 'G'];

/** Best first. Letters are not comparable between countries. */
const ENERGY_LABELS_BY_COUNTRY: Record<string, readonly string[]> = {
  GB: A_TO_G,
  NL: ['A++++', 'A+++', 'A++', 'A+', ...A_TO_G],
  DE: ['A+', ...A_TO_G, 'H'],
  // Certificates from before 24 May 2026 remain valid, so both scales are offered.
  IE: [
    'A0',
    'A',
    'A1',
    'A2',
    'A3',
    'B',
    'B1',
    'B2',
    'B3',
    'C',
    'C1',
    'C2',
    'C3',
    'D',
    'D1',
    'D2',
    'E',
    'E1',
    'E2',
    'F',
    'G',
  ],
  US: [],
};

/** Empty for a country without energy labels for homes. */
export function listEnergyLabels(countryCode: string): readonly string[] {
  return ENERGY_LABELS_BY_COUNTRY[countryCode] ?? ['A+', ...A_TO_G];
}
