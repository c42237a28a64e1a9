import { createApiClient } from './apiClient';
import { createGeocodeService } from './geocode';
import { createCompanyService } from './inbox/companyService';

function createApiWithBody(data) {
  const api = createApiClient({ baseUrl: 'https://api.example.com' });
  api.defaults.adapter = async (config) => ({ data, status: 200, statusText: 'OK', headers: {}, config });
  return api;
}

test('a list is returned as the server sent it', async () => {
  const addresses = [{ label: '12 Elm Road', lat: 51.5, lon: -0.12 }];
  const service = createGeocodeService({ api: createApiWithBody(addresses) });
  expect(await service.searchAddresses('elm', 'GB')).toEqual(addresses);
});

test.each([
  ['companies', (api) => createCompanyService({ api, database: null }).fetchCompanies()],
  ['addresses', (api) => createGeocodeService({ api }).searchAddresses('elm', 'GB')],
])('an HTML page in place of the %s is rejected', async (_name, fetchItems) => {
  await expect(fetchItems(createApiWithBody('<html></html>'))).rejects.toMatchObject({ code: 'invalid_response' });
});
