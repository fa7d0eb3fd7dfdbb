import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEraseSession } from '@/features/erase-session';
import { deleteSession, getDefaultConnection } from '@/shared/api';

export function useLogout(): UseMutationResult<void, Error, void> {
  const eraseSession = useEraseSession();
  return useMutation({
    async mutationFn() {
      const connection = getDefaultConnection();
      await eraseSession();
      // Offline, the revocation fails. The phone has then deleted the only copy of the token.
      await Promise.allSettled([deleteSession({ connection })]);
    },
  });
}
