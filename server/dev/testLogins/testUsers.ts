import type { TestUserProfile } from './repository';

export const TEST_USERS: Record<'free' | 'premium', Required<TestUserProfile>> = {
  free: { id: '00000000-0000-4000-8000-000000000001', displayName: 'Frida Berg', isPremium: false },
  premium: {
    id: '00000000-0000-4000-8000-000000000002',
    displayName: 'Pablo Serra',
    isPremium: true,
  },
};
