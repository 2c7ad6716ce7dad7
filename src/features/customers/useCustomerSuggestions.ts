import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';
import {getOrderSearchText, parseSearchSubstring} from '../../domain';
import {useListCustomersQuery} from '../../services/generatedApi';
import {useAppSelector} from '../../store';
import {selectIsOnline, selectOrders} from '../../sync';
import {getCachedSearchText} from '../orders/orderFilter';
import {useDebouncedValue} from '../search/useDebouncedValue';
import {useSearchIndexing} from '../search/useSearchIndexing';
import {getCachedCustomerKey, searchCachedCustomers, type CustomerContact} from './cachedCustomers';

const MIN_SEARCH_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 3;

function matchesSearch({name, phone}: CustomerContact, search: string): boolean {
  const fields = {customer_name: name, customer_phone: phone, external_number: null};
  return getOrderSearchText(fields).includes(parseSearchSubstring(search));
}

/** Suggests customers of the cached orders at once, followed online by older ones. */
export function useCustomerSuggestions(typedText: string): CustomerContact[] {
  const orders = useAppSelector(selectOrders);
  const isOnline = useAppSelector(selectIsOnline);
  const search = typedText.trim().length >= MIN_SEARCH_LENGTH ? typedText.trim() : '';
  const serverSearch = useDebouncedValue(search);
  const {data} = useListCustomersQuery(
    isOnline && serverSearch ? {search: serverSearch, limit: MAX_SUGGESTION_COUNT} : skipToken,
  );
  useSearchIndexing(orders, getCachedSearchText);
  useSearchIndexing(orders, getCachedCustomerKey);

  return useMemo(() => {
    if (!search) {
      return [];
    }
    // `data` holds the result of an earlier search until the next response arrives.
    const serverMatches = (data?.customers ?? []).filter(customer =>
      matchesSearch(customer, search),
    );
    const matches = [
      ...searchCachedCustomers(orders, search, MAX_SUGGESTION_COUNT),
      ...serverMatches,
    ];
    const matchesByKey = new Map(matches.map(match => [match.customer_key, match]));
    return [...matchesByKey.values()].slice(0, MAX_SUGGESTION_COUNT);
  }, [orders, search, data]);
}
