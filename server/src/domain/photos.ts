/** Returns the `photo_url` of an uploaded photo: a path on the business's server. */
export function getPhotoUrl(photoId: string): string {
  return `/photos/${photoId}`;
}
