import {z} from 'zod';
import {DomainError, MAX_PHOTO_BYTES} from '../domain/index.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {idParamsSchema} from '../http/schemas.ts';
import {encodePhoto} from './encodePhoto.ts';
import {canReadPhoto, canUploadPhoto} from './photoAccess.ts';

const JSON_OVERHEAD_BYTES = 1024;
const MAX_UPLOAD_BODY_BYTES = Math.ceil(MAX_PHOTO_BYTES / 3) * 4 + JSON_OVERHEAD_BYTES;

const photoContentSchema = z.object({base64: z.base64()}).meta({id: 'PhotoContent'});

export const photoRoutes = [
  defineRoute({
    method: 'put',
    path: '/photos/:id',
    operationId: 'uploadPhoto',
    summary: 'Store a JPEG, PNG or WebP photo. Repeating the request changes nothing',
    access: {permission: 'photos.upload'},
    params: idParamsSchema,
    body: photoContentSchema,
    maxBodyBytes: MAX_UPLOAD_BODY_BYTES,
    responses: {204: null},
    async handler({context, auth, params: {id}, body}) {
      if (!(await canUploadPhoto(context, auth, id))) {
        throw new DomainError('already_exists', `photo ${id} belongs to another member`);
      }
      const photo = await encodePhoto(Buffer.from(body.base64, 'base64'));
      await context.database
        .insertInto('photos')
        .values({business_id: auth.business_id, id, member_id: auth.member_id, ...photo})
        .onConflict(conflict => conflict.doNothing())
        .execute();
    },
  }),

  defineRoute({
    method: 'get',
    path: '/photos/:id',
    operationId: 'getPhoto',
    summary: 'Read a photo as base64 JPEG',
    access: 'member',
    params: idParamsSchema,
    query: z.object({size: z.enum(['thumbnail', 'full']).default('thumbnail')}),
    responses: {200: photoContentSchema},
    async handler({context, auth, params: {id}, query, response}) {
      const column = query.size === 'full' ? 'image' : 'thumbnail';
      const photo = await context.database
        .selectFrom('photos')
        .select(builder => ['id', 'member_id', builder.ref(column).as('content')])
        .where('business_id', '=', auth.business_id)
        .where('id', '=', id)
        .executeTakeFirst();
      if (!photo || !(await canReadPhoto(context, auth, photo))) {
        throw new DomainError('not_found', `photo ${id} does not exist`);
      }
      // Vary keeps a shared phone's HTTP cache from answering the next user.
      response.set('Cache-Control', 'private, max-age=31536000, immutable').vary('Authorization');
      return {base64: photo.content.toString('base64')};
    },
  }),
];
