import {sql} from 'kysely';
import {defineJob} from '../jobs/defineJob.ts';
import {SESSION_IDLE_CUTOFF} from './sessions.ts';

export const pruneCredentialsJob = defineJob({
  name: 'prune-credentials',
  schedule: '17 * * * *',
  async run({database}) {
    await database.deleteFrom('sessions').where('last_used_at', '<', SESSION_IDLE_CUTOFF).execute();
    // A session's last used token stays valid for a retry, however long ago it was issued.
    await database
      .deleteFrom('refresh_tokens')
      .using('sessions')
      .whereRef('sessions.id', '=', 'session_id')
      .where('refresh_tokens.created_at', '<', SESSION_IDLE_CUTOFF)
      .whereRef('token_hash', '<>', 'last_used_token_hash')
      .execute();
    await database
      .deleteFrom('mail_tokens')
      .where('expires_at', '<', sql<string>`now()`)
      .execute();
    await database.deleteFrom('rate_limits').where('expire', '<', Date.now()).execute();
  },
});
