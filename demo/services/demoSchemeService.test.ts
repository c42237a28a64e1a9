import { readFileSync } from 'node:fs';

import { listEnergyLabels } from '@/domain/home/energyLabels';

import { createDemoSchemeService } from './demoSchemeService';

it('has the same schemes as server/data/schemes.json', async () => {
  const serverSchemes = JSON.parse(readFileSync('server/data/schemes.json', 'utf8'));
  expect(await createDemoSchemeService().fetchSchemes()).toEqual(serverSchemes);
});

it("uses only labels of each scheme's own country", async () => {
  for (const { criteria } of await createDemoSchemeService().fetchSchemes()) {
    const countryLabels = criteria.countryIn.flatMap(listEnergyLabels);
    expect(countryLabels).toEqual(expect.arrayContaining(criteria.energyLabelIn ?? []));
  }
});
