import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';
import {
  PasswordChange,
  PasswordConfirmation,
  ReceiptInput,
  type Account,
  type RecoveryCode,
  type Subscription,
  type SubscriptionState,
} from '@/shared/api';
import { PAID_RECEIPT_PREFIX } from '../billing/fakeStoreState';
import { TEST_PASSWORD } from '../sign-in/testPassword';
import type { MemoryRecords } from './memoryRecords';
import { MemoryServerError, type RequestHandlers } from './memoryRequest';

export function createAccountHandlers(records: MemoryRecords): RequestHandlers {
  let password = TEST_PASSWORD;
  let subscription: Subscription | null = null;

  function confirmPassword(enteredPassword: string): void {
    if (enteredPassword !== password) throw new MemoryServerError(409, 'wrong_password');
  }

  function getSubscriptionState(): SubscriptionState {
    return { premiumUntil: records.user.premiumUntil, subscription };
  }

  return {
    'DELETE /auth/session': () => undefined,
    'GET /me/account': (): Account => ({ userName: 'test-rider' }),
    'POST /me/password': ({ body }) => {
      const { currentPassword, newPassword } = PasswordChange.parse(body);
      confirmPassword(currentPassword);
      password = newPassword;
    },
    'POST /me/recovery-code': ({ body }): RecoveryCode => {
      confirmPassword(PasswordConfirmation.parse(body).password);
      return { recoveryCode: randomUUID().toUpperCase() };
    },
    'POST /me/deletion': ({ body }) => confirmPassword(PasswordConfirmation.parse(body).password),
    'GET /subscription': getSubscriptionState,
    'POST /subscription/verify': ({ body }) => {
      const { store, receipt } = ReceiptInput.parse(body);
      if (!receipt.startsWith(PAID_RECEIPT_PREFIX))
        throw new MemoryServerError(409, 'invalid_receipt');
      const periodEnd = dayjs().add(1, 'year').toISOString();
      subscription = {
        userId: records.user.id,
        plan: 'annual',
        store,
        status: 'active',
        periodEnd,
      };
      records.user = { ...records.user, premiumUntil: periodEnd };
      return getSubscriptionState();
    },
  };
}
