import type { Address } from '@/services/geocode';

import type { DemoSeedContext } from './seedContext';

export const SAMPLE_HOME_ID = '5d1c0c52-6f0b-4d0a-9a57-0e1a12000000';

export const SAMPLE_ADDRESS: Address = { label: '12 Elm Road, London', lat: 51.5, lon: -0.12, countryCode: 'GB' };

export async function seedHome({ repositories, now, timeZone }: DemoSeedContext): Promise<void> {
  await repositories.home.upsert(SAMPLE_HOME_ID, {
    ownerId: null,
    name: 'Elm Road',
    addressText: SAMPLE_ADDRESS.label,
    lat: SAMPLE_ADDRESS.lat,
    lon: SAMPLE_ADDRESS.lon,
    floors: 2,
    buildYear: 1934,
    energyLabel: 'D',
    countryCode: 'GB',
    currency: 'GBP',
    timeZone,
    tenure: 'owner',
    isChatSharingEnabled: null,
    isReceiptRecognitionEnabled: null,
    createdAt: now.toISOString(),
  });
}
