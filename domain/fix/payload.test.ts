import { buildFixPayload } from './payload';

const sources = {
  rooms: [
    { id: 'kitchen-id', name: 'Kitchen', widthM: 4.6, lengthM: 3.4, floor: 0, x: 2 },
    { id: 'study-id', name: 'Study', widthM: 3.21479, lengthM: 3.2 },
    { id: 'bedroom-id', name: 'Bedroom', widthM: 4, lengthM: 3 },
  ],
  roomPhotos: [
    { roomId: 'kitchen-id', fileUrl: '/files/kitchen' },
    { roomId: 'bedroom-id', fileUrl: '/files/bedroom' },
  ],
  address: '12 Elm Road',
  email: 'resident@example.com',
};

const request = {
  roomId: 'bedroom-id',
  category: 'plumbing' as const,
  serviceType: 'trades' as const,
  description: ' The tap drips. ',
  photoUrls: ['/files/tap'],
  sharedRoomIds: ['kitchen-id'],
  isAddressShared: false,
  isEmailShared: false,
};

it('holds the problem and the ticked room, and nothing else', () => {
  expect(buildFixPayload(request, sources)).toStrictEqual({
    category: 'plumbing',
    serviceType: 'trades',
    description: 'The tap drips.',
    photoUrls: ['/files/tap'],
    rooms: [{ id: 'kitchen-id', name: 'Kitchen', widthM: 4.6, lengthM: 3.4, photoUrls: ['/files/kitchen'] }],
  });
});

it('holds no room when none is ticked', () => {
  expect(buildFixPayload({ ...request, sharedRoomIds: [] }, sources)?.rooms).toEqual([]);
});

it('omits a ticked room that was deleted', () => {
  expect(buildFixPayload({ ...request, sharedRoomIds: ['deleted-id'] }, sources)?.rooms).toEqual([]);
});

it('rounds scanned dimensions to the centimetres that the preview shows', () => {
  expect(buildFixPayload({ ...request, sharedRoomIds: ['study-id'] }, sources)?.rooms[0]?.widthM).toBe(3.21);
});

it('shares the address without the e-mail', () => {
  const payload = buildFixPayload({ ...request, isAddressShared: true }, sources);
  expect([payload?.address, payload?.email]).toEqual(['12 Elm Road', undefined]);
});

it('shares the e-mail without the address', () => {
  const payload = buildFixPayload({ ...request, isEmailShared: true }, sources);
  expect([payload?.address, payload?.email]).toEqual([undefined, 'resident@example.com']);
});

it.each(['category', 'serviceType'])('gives no payload while %s is null', (field) => {
  expect(buildFixPayload({ ...request, [field]: null }, sources)).toBeNull();
});
