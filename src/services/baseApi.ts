import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';

import {convertToApiError, type ApiError} from './apiError';
import type {ApiRequest, SendRequest} from './httpClient';

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (request, {extra}) => {
  const {sendRequest} = extra as {sendRequest: SendRequest};
  try {
    return {data: await sendRequest(request)};
  } catch (error) {
    return {error: convertToApiError(error)};
  }
};

/** generatedApi.ts injects the endpoints. */
export const baseApi = createApi({
  baseQuery,
  // Other phones change the data at any time, so a cached response is refetched on mount.
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  tagTypes: ['Intake'],
  endpoints: () => ({}),
});
