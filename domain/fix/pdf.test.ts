import type { FixPayload } from './payload';
import { renderFixRequestHtml } from './pdf';

const kitchen = { id: 'kitchen-id', name: 'Kitchen', widthM: 4.6, lengthM: 3.4, photoUrls: ['/files/kitchen'] };
const payload: FixPayload = {
  category: 'plumbing',
  serviceType: 'trades',
  description: 'The tap drips.',
  photoUrls: ['/files/tap'],
  rooms: [kitchen],
};
const photoSources = new Map([
  ['/files/tap', 'data:image/jpeg;base64,dGFw'],
  ['/files/kitchen', 'data:image/jpeg;base64,a2l0'],
]);

it.each(['Plumbing', 'The tap drips.', 'Kitchen', '4.6 × 3.4 m', ...photoSources.values()])('holds %s', (expected) => {
  expect(renderFixRequestHtml(payload, photoSources)).toContain(expected);
});

it('holds no record id or file URL', () => {
  expect(renderFixRequestHtml(payload, photoSources)).not.toMatch(/kitchen-id|\/files\//);
});

it('holds shared contact details', () => {
  expect(renderFixRequestHtml({ ...payload, address: '12 Elm Road' }, photoSources)).toContain('12 Elm Road');
});

it('keeps markup in every field as text', () => {
  const markup = '<script>alert(1)</script>';
  const source = renderFixRequestHtml(
    { ...payload, description: markup, address: markup, rooms: [{ ...kitchen, name: markup }] },
    photoSources,
  );
  expect(source).not.toContain('<script>');
  expect(source.match(/&lt;script&gt;alert\(1\)&lt;\/script&gt;/g)).toHaveLength(3);
});
