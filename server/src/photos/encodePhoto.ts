import {DomainError, MAX_PHOTO_BYTES, MAX_PHOTO_PIXEL_COUNT} from '../domain/index.ts';

const IMAGE_SIDE_PIXELS = 1280;
const THUMBNAIL_SIDE_PIXELS = 400;
const JPEG_QUALITY = 78;

const SIGNATURE_BYTE_COUNT = 12;
/** The leading bytes of JPEG, PNG and WebP, in hexadecimal. */
const SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

interface EncodedPhoto {
  image: Buffer;
  thumbnail: Buffer;
}

function rejectContent(): never {
  throw new DomainError('validation_failed', 'base64 must hold a JPEG, PNG or WebP image', {
    field: 'base64',
  });
}

/** Re-encodes an upload as two upright JPEG images without metadata. */
export async function encodePhoto(content: Buffer): Promise<EncodedPhoto> {
  if (content.length > MAX_PHOTO_BYTES) {
    throw new DomainError('payload_too_large', `A photo must be at most ${MAX_PHOTO_BYTES} bytes`, {
      max_bytes: MAX_PHOTO_BYTES,
    });
  }
  // Checked before sharp sees the content, so that its SVG and TIFF decoders never run.
  if (!SIGNATURE_PATTERN.test(content.toString('hex', 0, SIGNATURE_BYTE_COUNT))) {
    rejectContent();
  }

  // Loading libvips costs start time and memory that a server without uploads never needs.
  const {default: sharp} = await import('sharp');
  sharp.cache(false);

  // `metadata` reads only the header.
  const source = sharp(content, {limitInputPixels: false, failOn: 'error', autoOrient: true});
  const {width, height} = await source.metadata().catch(rejectContent);
  if (width * height > MAX_PHOTO_PIXEL_COUNT) {
    throw new DomainError(
      'payload_too_large',
      `A photo must have at most ${MAX_PHOTO_PIXEL_COUNT} pixels, received ${width} x ${height}`,
    );
  }

  const encodeJpeg = (sidePixels: number) =>
    source
      .clone()
      .resize(sidePixels, sidePixels, {fit: 'inside', withoutEnlargement: true})
      .flatten({background: 'white'})
      .jpeg({quality: JPEG_QUALITY})
      .toBuffer()
      .catch(rejectContent);
  return {
    image: await encodeJpeg(IMAGE_SIDE_PIXELS),
    thumbnail: await encodeJpeg(THUMBNAIL_SIDE_PIXELS),
  };
}
