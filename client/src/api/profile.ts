import type { ProfileInput, User } from '@jekpas/contracts';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getJson, sendJson } from './client';
import { PERSISTED_QUERY, queryClient } from './queryClient';

const PROFILE_KEY = ['profile'];

export function cacheProfile(user: User): void {
  queryClient.setQueryData(PROFILE_KEY, user);
}

export function useProfile(): UseQueryResult<User> {
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: PROFILE_KEY,
    queryFn: ({ signal }) => getJson<User>('/me', { signal }),
  });
}

export function useDeleteAccount(
  onDeleted: () => Promise<void>,
): UseMutationResult<undefined, Error, void> {
  return useMutation({ mutationFn: () => sendJson('DELETE', '/me'), onSuccess: onDeleted });
}

export function useUpdateProfile(): UseMutationResult<User, Error, ProfileInput> {
  return useMutation({
    mutationFn: (input) => sendJson<User>('PATCH', '/me', input),
    onSuccess: cacheProfile,
  });
}
