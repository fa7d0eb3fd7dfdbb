export { ChangePasswordPage } from './ui/ChangePasswordPage';
export { DeleteAccountPage } from './ui/DeleteAccountPage';
export { RecoveryCodePage } from './ui/RecoveryCodePage';
