import {addListener, type ActionCreatorWithPayload} from '@reduxjs/toolkit';
import {useEffect, useEffectEvent} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';

import type {AppDispatch, AppStore, RootState} from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Calls `listener` with the payload of each matching action while the component is mounted. */
export function useActionListener<Payload>(
  actionCreator: ActionCreatorWithPayload<Payload>,
  listener: (payload: Payload) => void,
): void {
  const dispatch = useAppDispatch();
  const handleAction = useEffectEvent(listener);

  useEffect(() => {
    const action = addListener({actionCreator, effect: ({payload}) => handleAction(payload)});
    // Dispatching this action returns the function that removes the listener.
    return dispatch(action) as unknown as () => void;
  }, [actionCreator, dispatch]);
}
