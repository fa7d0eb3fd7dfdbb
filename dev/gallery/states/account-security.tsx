import { ChangePasswordScreen } from '@/pages/profile/account-security/ui/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/pages/profile/account-security/ui/DeleteAccountScreen';
import { RecoveryCodeScreen } from '@/pages/profile/account-security/ui/RecoveryCodeScreen';
import { ApiError } from '@/shared/api';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

const props = {
  isBusy: false,
  error: null,
  onSubmit: ignoreEvent,
  onBack: ignoreEvent,
  onCopy: ignoreEvent,
  onRecoverAccount: ignoreEvent,
  onManageSubscription: ignoreEvent,
};
const wrongPasswordError = new ApiError('wrong_password', 'The password does not match', 409);
const offlineError = new ApiError('offline', 'Network Error');

export default {
  'change-password': () => <ChangePasswordScreen {...props} />,
  'wrong-password': () => <ChangePasswordScreen {...props} error={wrongPasswordError} />,
  saving: () => <ChangePasswordScreen {...props} isBusy />,
  'recovery-code': () => <RecoveryCodeScreen {...props} recoveryCode={null} />,
  'new-recovery-code': () => (
    <RecoveryCodeScreen {...props} recoveryCode="7KQ4-MX2W-PD9H-T3BR-C6VN" />
  ),
  'delete-account': () => <DeleteAccountScreen {...props} isPremium />,
  offline: () => <DeleteAccountScreen {...props} isPremium={false} error={offlineError} />,
} satisfies GalleryStates;
