import {expect, it} from 'vitest';
import {MAX_PHOTO_BYTES} from '../../src/domain/index.ts';
import {createTestBusiness, setUpTestServer} from '../support/index.ts';
import {
  createImage,
  readMetadata,
  requestUpload,
  SMALL_JPEG,
  uploadPhoto,
} from './photoRequests.ts';

const server = await setUpTestServer();
const {admin} = await createTestBusiness(server);

it.each(['jpeg', 'png', 'webp'] as const)(
  'serves a %s upload as a JPEG thumbnail',
  async format => {
    const url = await uploadPhoto(admin, await createImage(800, 600).toFormat(format).toBuffer());

    expect(await readMetadata(admin, url)).toMatchObject({format: 'jpeg', width: 400, height: 300});
  },
);

it('limits the full size to 1280 pixels a side', async () => {
  const url = await uploadPhoto(admin, await createImage(1000, 2000).jpeg().toBuffer());

  expect(await readMetadata(admin, url, 'full')).toMatchObject({width: 640, height: 1280});
});

it('applies the EXIF orientation and removes all metadata', async () => {
  const image = createImage(40, 20)
    .withMetadata({orientation: 6})
    .withExifMerge({IFD3: {GPSLatitudeRef: 'N'}});
  const url = await uploadPhoto(admin, await image.jpeg().toBuffer());

  const {width, height, exif, icc} = await readMetadata(admin, url, 'full');

  expect({width, height, exif, icc}).toEqual({width: 20, height: 40});
});

it('keeps the first content when an id is uploaded again', async () => {
  const url = await uploadPhoto(admin);

  await requestUpload(admin, await createImage(30, 30).jpeg().toBuffer(), url).expect(204);

  expect(await readMetadata(admin, url)).toMatchObject({width: 8});
});

it('lets only a private cache keep a photo, for the same token', async () => {
  const response = await admin.api.get(await uploadPhoto(admin));

  expect(response.headers).toMatchObject({
    'cache-control': 'private, max-age=31536000, immutable',
    vary: expect.stringContaining('Authorization'),
  });
});

it.each([
  ['empty content', Buffer.alloc(0)],
  ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
  ['a truncated JPEG', SMALL_JPEG.subarray(0, 100)],
])('returns 400 for %s', async (_name, content) => {
  const response = await requestUpload(admin, content);

  expect(response.body.error).toMatchObject({code: 'validation_failed'});
});

it.each([
  [MAX_PHOTO_BYTES, 204],
  [MAX_PHOTO_BYTES + 1, 413],
])('answers an upload of %i bytes with %i', async (byteCount, expectedStatus) => {
  const response = await requestUpload(admin, Buffer.concat([SMALL_JPEG], byteCount));

  expect(response.status).toBe(expectedStatus);
});

it('refuses a small file with too many pixels, naming the limit', async () => {
  const response = await requestUpload(admin, await createImage(5001, 5000).png().toBuffer());

  expect(response.body.error).toMatchObject({
    code: 'payload_too_large',
    message: expect.stringContaining('25000000 pixels'),
  });
});
