import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getServices } from '@/shared/platform';
import { useSessionControl } from '@/shared/session';
import { SignInScreen } from './SignInScreen';

export function SignInPage(): ReactElement {
  const { startSession } = useSessionControl();
  const signIn = useMutation({
    async mutationFn() {
      const session = await getServices().requestSession();
      if (session) await startSession(session);
    },
    meta: { showsOwnError: true },
  });
  return (
    <SignInScreen isBusy={signIn.isPending} error={signIn.error} onSignIn={() => signIn.mutate()} />
  );
}
