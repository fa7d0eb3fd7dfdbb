import { SignInScreen } from '@/pages/auth/sign-in/ui/SignInScreen';
import { ApiError } from '@/shared/api';
import type { ReactElement } from 'react';
import { SignInOptionsDialog } from '../../sign-in/browserSignIn';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

function SignIn({
  isBusy = false,
  errorCode,
}: {
  isBusy?: boolean;
  errorCode?: string;
}): ReactElement {
  const error = errorCode ? new ApiError(errorCode, errorCode) : null;
  return <SignInScreen isBusy={isBusy} error={error} onSignIn={ignoreEvent} />;
}

export default {
  ready: () => <SignIn />,
  loading: () => <SignIn isBusy />,
  timeout: () => <SignIn errorCode="timeout" />,
  offline: () => <SignIn errorCode="offline" />,
  refused: () => <SignIn errorCode="sign_in_refused" />,
  'test-riders': () => (
    <>
      <SignIn isBusy />
      <SignInOptionsDialog onSelect={ignoreEvent} />
    </>
  ),
} satisfies GalleryStates;
