import type {MemberAuth} from '../auth/authenticate.ts';
import type {ServerContext} from '../context.ts';
import {canReadOrder, getPhotoUrl, hasPermission} from '../domain/index.ts';

interface PhotoReferences {
  isProductPhoto: boolean;
  /** Oldest first. `driver_member_id` is the order's current driver. */
  proofs: {member_id: string | null; driver_member_id: string | null}[];
}

async function readReferences(
  {database}: ServerContext,
  businessId: string,
  photoId: string,
): Promise<PhotoReferences> {
  const product = await database
    .selectFrom('products')
    .select('id')
    .where('business_id', '=', businessId)
    .where('photo_url', '=', getPhotoUrl(photoId))
    .limit(1)
    .executeTakeFirst();
  const proofs = await database
    .selectFrom('delivery_proofs as proofs')
    .innerJoin('orders', join =>
      join
        .onRef('orders.business_id', '=', 'proofs.business_id')
        .onRef('orders.id', '=', 'order_id'),
    )
    .select(['proofs.member_id', 'orders.driver_member_id'])
    .where('proofs.business_id', '=', businessId)
    .where('photo_url', '=', getPhotoUrl(photoId))
    .orderBy('position')
    .execute();
  return {isProductPhoto: product !== undefined, proofs};
}

/** A record names its photo before the upload arrives, and nobody else may supply the content. */
export async function canUploadPhoto(
  context: ServerContext,
  auth: MemberAuth,
  photoId: string,
): Promise<boolean> {
  const {isProductPhoto, proofs} = await readReferences(context, auth.business_id, photoId);
  if (isProductPhoto) {
    return hasPermission(auth.role, 'products.manage');
  }
  return proofs[0] === undefined || proofs[0].member_id === auth.member_id;
}

export async function canReadPhoto(
  context: ServerContext,
  auth: MemberAuth,
  photo: {id: string; member_id: string},
): Promise<boolean> {
  if (hasPermission(auth.role, 'products.read') && hasPermission(auth.role, 'orders.read_all')) {
    return true;
  }
  const {isProductPhoto, proofs} = await readReferences(context, auth.business_id, photo.id);
  // A proof can name any photo, so only a proof by the photo's uploader grants access.
  return (
    !isProductPhoto &&
    proofs.some(proof => proof.member_id === photo.member_id && canReadOrder(auth, proof))
  );
}
