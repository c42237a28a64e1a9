import type { Address } from '../src/modules/geocode/importAddresses.js';

const SAMPLE_STREETS = [
  { street: 'Elm Road', city: 'Leeds', lat: 53.8196, lon: -1.5768 },
  { street: 'Elm Road', city: 'London', lat: 51.5, lon: -0.12 },
  { street: 'Elm Grove', city: 'Brighton', lat: 50.8312, lon: -0.1201 },
  { street: 'Mill Lane', city: 'York', lat: 53.9633, lon: -1.0675 },
  { street: 'High Street', city: 'Edinburgh', lat: 55.9502, lon: -3.1875 },
];

/** Invented addresses in the United Kingdom: numbers 1 to 40 of each street. */
export const SAMPLE_ADDRESSES: Address[] = SAMPLE_STREETS.flatMap((street) =>
  Array.from({ length: 40 }, (_, index) => ({ ...street, number: String(index + 1), region: '', postcode: '' })),
);
