import { PaywallPage, usePurchaseReconciliation } from '@/pages/profile/paywall';
import { Stack } from '../stack';

export const accountScreens = (
  <>
    <Stack.Screen
      name="Paywall"
      component={PaywallPage}
      options={{ presentation: 'containedModal', animation: 'slide_from_bottom' }}
    />
  </>
);

export function AccountEffects(): null {
  usePurchaseReconciliation();
  return null;
}
