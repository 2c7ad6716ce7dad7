import {generatedApi} from '../../services/generatedApi';

const ACCOUNT_TAGS = ['Account'] as const;

export const {
  useGetAccountQuery,
  useUpdateAccountMutation,
  useChangePasswordMutation,
  useConfirmEmailMutation,
} = generatedApi.enhanceEndpoints({
  addTagTypes: ACCOUNT_TAGS,
  endpoints: {
    // Nothing is kept after sign-out, so the next user never sees this one's account.
    getAccount: {providesTags: ACCOUNT_TAGS, keepUnusedDataFor: 0},
    updateAccount: {invalidatesTags: ACCOUNT_TAGS},
    changePassword: {invalidatesTags: ACCOUNT_TAGS},
    confirmEmail: {invalidatesTags: ACCOUNT_TAGS},
  },
});
