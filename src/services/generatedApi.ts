import {baseApi as api} from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({url: `/health`}),
    }),
    signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
      query: queryArg => ({
        url: `/auth/signup`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    logIn: build.mutation<LogInApiResponse, LogInApiArg>({
      query: queryArg => ({
        url: `/auth/login`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    refreshTokens: build.mutation<RefreshTokensApiResponse, RefreshTokensApiArg>({
      query: queryArg => ({
        url: `/auth/refresh`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
      query: queryArg => ({
        url: `/auth/logout`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    createBusiness: build.mutation<CreateBusinessApiResponse, CreateBusinessApiArg>({
      query: queryArg => ({
        url: `/business`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
  }),
  overrideExisting: false,
});
export {injectedRtkApi as generatedApi};
export type GetHealthApiResponse = /** status 200 OK */ {
  status: 'ok';
  service: 'packrun';
};
export type GetHealthApiArg = void;
export type SignUpApiResponse = /** status 200 OK */ Tokens;
export type SignUpApiArg = {
  body: {
    email: string;
    password: string;
    name: string;
  };
};
export type LogInApiResponse = /** status 200 OK */ Tokens;
export type LogInApiArg = {
  body: {
    email: string;
    password: string;
  };
};
export type RefreshTokensApiResponse = /** status 200 OK */ Tokens;
export type RefreshTokensApiArg = {
  body: {
    refresh_token: string;
  };
};
export type LogOutApiResponse = unknown;
export type LogOutApiArg = {
  body: {
    refresh_token: string;
  };
};
export type CreateBusinessApiResponse = /** status 200 OK */ Tokens;
export type CreateBusinessApiArg = {
  body: {
    name: string;
    currency: string;
    time_zone: string;
  };
};
export type ErrorCode =
  | 'validation_failed'
  | 'wrong_password'
  | 'invalid_code'
  | 'unauthenticated'
  | 'invalid_credentials'
  | 'forbidden'
  | 'membership_required'
  | 'membership_ended'
  | 'business_deleted'
  | 'not_found'
  | 'already_exists'
  | 'version_conflict'
  | 'invalid_transition'
  | 'insufficient_stock'
  | 'product_unavailable'
  | 'packing_incomplete'
  | 'quantity_exceeded'
  | 'amount_exceeded'
  | 'address_required'
  | 'duplicate_sku'
  | 'duplicate_barcode'
  | 'audit_closed'
  | 'dependency_failed'
  | 'email_taken'
  | 'already_member'
  | 'last_admin'
  | 'driver_has_open_orders'
  | 'currency_locked'
  | 'payload_too_large'
  | 'rate_limited'
  | 'internal_error'
  | 'service_unavailable';
export type ApiError = {
  code: ErrorCode;
  message: string;
  details?: {
    [key: string]: unknown;
  };
};
export type ErrorResponse = {
  error: ApiError;
};
export type Tokens = {
  access_token: string;
  refresh_token: string;
};
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useSignUpMutation,
  useLogInMutation,
  useRefreshTokensMutation,
  useLogOutMutation,
  useCreateBusinessMutation,
} = injectedRtkApi;
