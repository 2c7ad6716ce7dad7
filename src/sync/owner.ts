import type {Role} from '../domain';

/** Identifies the owner of a cache and a queue. */
export interface SyncOwner {
  server_url: string;
  user_id: string;
  business_id: string;
  member_id: string;
  /** From the access token. The member record supersedes it once it is cached. */
  role: Role;
}

export function getOwnerKey({server_url, user_id, business_id}: SyncOwner): string {
  return `${server_url}|${user_id}|${business_id}`;
}
