import { importPickedFile } from './importFiles';

const COMPLETE_PDF = '%PDF-1.7\ncontent\n%%EOF\n';

function createDependencies(content: string) {
  const convertToJpeg = async () => {
    if (content !== 'image') throw new Error('The image cannot be decoded.');
    return 'file:///converted.jpg';
  };
  return {
    files: { storeFile: jest.fn(async () => '/files/id') },
    adapters: {
      filePicker: {
        readBytes: jest.fn(async () => new Uint8Array(Buffer.from(content))),
        removeTemporaryFile: jest.fn(),
      },
      imageConverter: { convertToJpeg },
    },
  };
}

function buildPickedFile(overrides = {}) {
  return { uri: 'file:///picked', name: 'Invoice.pdf', sizeBytes: null, ...overrides };
}

const importPhoto = (dependencies, file) => importPickedFile(dependencies, file, 'photo');
const importDocument = (dependencies, file) => importPickedFile(dependencies, file, 'document');

it('keeps the name of "Förmlich.pdf"', async () => {
  const file = await importDocument(createDependencies(COMPLETE_PDF), buildPickedFile({ name: 'Fo\u0308rmlich.PDF' }));
  expect(file).toEqual({ fileUrl: '/files/id', fileName: 'Förmlich.pdf', mimeType: 'application/pdf' });
});

it('stores the converted JPEG of an image that was picked as a file', async () => {
  const dependencies = createDependencies('image');
  await importDocument(dependencies, buildPickedFile({ name: 'IMG_1.HEIC' }));
  expect(dependencies.files.storeFile).toHaveBeenCalledWith({
    source: { uri: 'file:///converted.jpg' },
    fileName: 'IMG_1.jpg',
    mimeType: 'image/jpeg',
  });
});

it('rejects an oversized file before reading it', async () => {
  const dependencies = createDependencies(COMPLETE_PDF);
  const file = buildPickedFile({ sizeBytes: 25 * 1024 * 1024 + 1 });
  await expect(importDocument(dependencies, file)).rejects.toMatchObject({ reason: 'tooLarge' });
  expect(dependencies.adapters.filePicker.readBytes).not.toHaveBeenCalled();
});

it.each([
  ['', 'empty'],
  ['%PDF-1.7\ntruncated', 'damagedPdf'],
  ['<html>Sign in to download</html>', 'unreadable'],
])('rejects the content %j as %s', async (content, reason) => {
  await expect(importDocument(createDependencies(content), buildPickedFile())).rejects.toMatchObject({ reason });
});

it('rejects a photo of 108 megapixels', async () => {
  const photo = buildPickedFile({ pixelCount: 12_000 * 9000 });
  await expect(importPhoto(createDependencies('image'), photo)).rejects.toMatchObject({ reason: 'tooManyPixels' });
});

it('accepts the photo of a 50-megapixel sensor', async () => {
  const photo = buildPickedFile({ name: null, pixelCount: 8160 * 6144 });
  await expect(importPhoto(createDependencies('image'), photo)).resolves.toMatchObject({ fileName: 'Photo.jpg' });
});

it('leaves no temporary copy of an imported photo', async () => {
  const dependencies = createDependencies('image');
  await importPhoto(dependencies, buildPickedFile());
  expect(dependencies.adapters.filePicker.removeTemporaryFile.mock.calls).toEqual([
    ['file:///converted.jpg'],
    ['file:///picked'],
  ]);
});
