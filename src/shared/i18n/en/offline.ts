export const offline = {
  banner: {
    offline: 'Offline.',
    signedOut: 'Sign in again to sync.',
    storageFull: 'This phone’s storage is full.',
    failing: 'Sync is interrupted.',
    waiting_zero: 'Your routes are on this phone.',
    waiting_one: '1 change is waiting.',
    waiting_other: '{{count}} changes are waiting.',
    refused_one: '1 change was not accepted.',
    refused_other: '{{count}} changes were not accepted.',
  },
};

export const offlineErrors = {};
