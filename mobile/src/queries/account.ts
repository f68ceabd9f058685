import {
  useMutation,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  Account,
  AccountExport,
  ChangePasswordRequest,
  UpdateAccountRequest,
} from '../generated/api';
import { readData } from '../services/apiClient';
import type { Session } from '../stores/session';
import { useSession, useSessionStore } from '../stores/sessionContext';
import { invalidateQueries } from './invalidation';
import type { Mutation } from './mutation';
import { queryKeys } from './queryKeys';

export function getAccountOptions({ api }: Session): UseQueryOptions<Account> {
  return {
    queryKey: queryKeys.account,
    queryFn: ({ signal }) => readData(api.GET('/account', { signal })),
  };
}

export function useAccount(): UseQueryResult<Account> {
  return useQuery(getAccountOptions(useSession()));
}

export function useUpdateAccount(): Mutation<UpdateAccountRequest, Account> {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (body) => readData(api.PATCH('/account', { body })),
    onSuccess(account) {
      queryClient.setQueryData(queryKeys.account, account);
      invalidateQueries(queryClient, [queryKeys.account]);
    },
  });
}

export function useChangePassword(): Mutation<ChangePasswordRequest> {
  const { api } = useSession();
  return useMutation({ mutationFn: (body) => api.PUT('/account/password', { body }) });
}

/** A mutation, so the export is fetched on demand and never cached. */
export function useExportAccount(): Mutation<void, AccountExport> {
  const { api } = useSession();
  return useMutation({ mutationFn: () => readData(api.GET('/account/export')) });
}

/** Signs the user out on success. */
export function useDeleteAccount(): Mutation {
  const { api } = useSession();
  const signOut = useSessionStore((state) => state.signOut);
  return useMutation({
    mutationFn: () => api.DELETE('/account'),
    onSuccess: () => signOut('accountDeleted'),
  });
}
