import {MAX_IMAGE_BASE64_LENGTH} from '../../platform';
import type {KeyPrefixes} from './storageAccess';

/** A PNG can exceed Android's row size, so a photo is stored in parts of this length. */
const PART_LENGTH = 500 * 1024;

export function countPhotoParts(base64Length: number): number {
  return Math.max(1, Math.ceil(base64Length / PART_LENGTH));
}

function getPartKey(prefixes: KeyPrefixes, photoId: string, index: number): string {
  return index === 0 ? prefixes.photo + photoId : `${prefixes.photoPart}${photoId}:${index}`;
}

/** Returns, in order, every key that can hold a part of the photo. */
export function listPhotoKeys(prefixes: KeyPrefixes, photoId: string): string[] {
  return Array.from({length: countPhotoParts(MAX_IMAGE_BASE64_LENGTH)}, (_, index) =>
    getPartKey(prefixes, photoId, index),
  );
}

export function createPhotoEntries(
  prefixes: KeyPrefixes,
  photoId: string,
  base64: string,
): Record<string, string> {
  const keys = listPhotoKeys(prefixes, photoId).slice(0, countPhotoParts(base64.length));
  return Object.fromEntries(
    keys.map((key, index) => [key, base64.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH)]),
  );
}
