import type {Role} from '../../domain';
import {useAppSelector} from '../../store';
import {selectCurrentMember} from '../../sync';
import {useGetAccountQuery} from './accountApi';

/** A member's details come from the cache, so they are also available offline. */
export function useProfile(): {name: string; email: string; role?: Role} | undefined {
  const member = useAppSelector(selectCurrentMember);
  const {data: account} = useGetAccountQuery();
  return member ?? account?.user;
}
