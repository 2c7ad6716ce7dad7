import {randomUUID} from 'node:crypto';
import sharp, {type Metadata, type Sharp} from 'sharp';
import {getPhotoUrl} from '../../src/domain/index.ts';
import type {TestUser} from '../support/index.ts';

export function createImage(width = 8, height = 8): Sharp {
  return sharp({create: {width, height, channels: 3, background: 'teal'}});
}

export const SMALL_JPEG = await createImage().jpeg().toBuffer();

export function requestUpload({api}: TestUser, content: Buffer, url = getPhotoUrl(randomUUID())) {
  return api.put(url).send({base64: content.toString('base64')});
}

/** Returns the `photo_url` of the new photo. */
export async function uploadPhoto(member: TestUser, content = SMALL_JPEG): Promise<string> {
  const url = getPhotoUrl(randomUUID());
  await requestUpload(member, content, url).expect(204);
  return url;
}

export async function readMetadata({api}: TestUser, url: string, size?: string): Promise<Metadata> {
  const response = await api.get(url).query({size}).expect(200);
  return sharp(Buffer.from(response.body.base64, 'base64')).metadata();
}
