import Constants from 'expo-constants';
import { registerApp } from '@/app/entry/registerApp';
import { createPhoneServices } from '@/app/phone/phoneServices';
import { fakeBilling } from '../billing';
import { simulatedLocation } from '../location';
import { createMemoryServer } from '../memory-server';
import { requestSessionOnPhone } from '../sign-in';

const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

registerApp({
  ...createPhoneServices(process.env.EXPO_PUBLIC_API_URL ?? `http://${bundlerHost}:3000`),
  billing: fakeBilling,
  requestSession: requestSessionOnPhone,
  ...(process.env.EXPO_PUBLIC_LOCATION === 'simulator' && { location: simulatedLocation }),
  ...(process.env.EXPO_PUBLIC_SERVER === 'memory' && { httpAdapter: createMemoryServer().adapter }),
});
