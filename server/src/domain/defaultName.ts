import {MAX_NAME_LENGTH} from './limits.ts';

/** The display name of someone who has not given one yet. */
export function getDefaultName(email: string): string {
  return email.slice(0, Math.min(email.indexOf('@'), MAX_NAME_LENGTH));
}
