import { configure, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { getDefaultConnection } from '@/shared/api';
import '../index';

jest.mock('../src/app/styles/global.css', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    expoConfig: jest.requireActual('../nativeConfig').createAppConfig('https://api.dustbook.test'),
  },
}));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
// jest-expo has no stand-in for the native modules of these libraries.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-key-event', () => ({}));
jest.mock('react-native-maps', () => ({}));

configure({ asyncUtilTimeout: 30_000 });

describe(`the production entry point on ${Platform.OS}`, () => {
  it('starts on the sign-in screen', async () => {
    const [[App]] = jest.mocked(registerRootComponent).mock.calls;

    render(<App />);
    // Queries update the app from their own timers.
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('sends requests to the configured server with the default adapter', () => {
    expect(getDefaultConnection()).toEqual({ baseUrl: 'https://api.dustbook.test', token: null });
  });

  it('defines the background location task without rendering', () => {
    expect(TaskManager.defineTask).toHaveBeenCalledTimes(1);
  });
});
