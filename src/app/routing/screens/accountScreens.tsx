import {
  ChangePasswordPage,
  DeleteAccountPage,
  RecoveryCodePage,
} from '@/pages/profile/account-security';
import { CreditsPage } from '@/pages/profile/credits';
import { PaywallPage, usePurchaseReconciliation } from '@/pages/profile/paywall';
import { Stack } from '../stack';

export const accountScreens = (
  <>
    <Stack.Screen
      name="Paywall"
      component={PaywallPage}
      options={{ presentation: 'containedModal', animation: 'slide_from_bottom' }}
    />
    <Stack.Screen name="ChangePassword" component={ChangePasswordPage} />
    <Stack.Screen name="RecoveryCode" component={RecoveryCodePage} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountPage} />
    <Stack.Screen name="Credits" component={CreditsPage} />
  </>
);

export function AccountEffects(): null {
  usePurchaseReconciliation();
  return null;
}
