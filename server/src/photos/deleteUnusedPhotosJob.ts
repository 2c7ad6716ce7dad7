import {sql} from 'kysely';
import {getPhotoUrl} from '../domain/index.ts';
import {defineJob} from '../jobs/defineJob.ts';

/** The change that names an uploaded photo can wait for weeks on a phone that is offline. */
export const UNUSED_PHOTO_RETENTION_DAYS = 90;

export const deleteUnusedPhotosJob = defineJob({
  name: 'delete-unused-photos',
  schedule: '40 3 * * *',
  async run({database}) {
    const namesPhoto = sql`
      business_id = photos.business_id and photo_url = ${getPhotoUrl('')} || photos.id::text
    `;
    await sql`
      delete from photos
      where created_at < now() - make_interval(days => ${UNUSED_PHOTO_RETENTION_DAYS})
        and not exists (select from products where ${namesPhoto})
        and not exists (select from delivery_proofs where ${namesPhoto})
    `.execute(database);
  },
});
