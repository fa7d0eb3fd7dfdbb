import { requestSessionFromServer } from '@/app/sign-in';
import { sendRequest, Session } from '@/shared/api';
import { TEST_PASSWORD } from './testPassword';

export interface SignInOption {
  title: string;
  description?: string;
  requestSession: () => Promise<Session | null>;
}

type TestLogin = { login: 'free' | 'premium' } | { displayName: string; isPremium: boolean };

function createTestSession(testLogin: TestLogin): Promise<Session> {
  return sendRequest('/dev/sessions', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(testLogin),
    schema: Session,
  });
}

export const DIALOG_TITLE = 'Choose a rider';
export const DIALOG_MESSAGE = `Test riders exist only in development. Their password is ${TEST_PASSWORD}.`;

export const testRiderOptions: SignInOption[] = [
  {
    title: 'Premium test rider',
    description: 'Demo data, all features',
    requestSession: () => createTestSession({ login: 'premium' }),
  },
  {
    title: 'Free test rider',
    description: 'Demo data, Premium locked',
    requestSession: () => createTestSession({ login: 'free' }),
  },
  {
    title: 'New rider',
    description: 'An empty account',
    requestSession: () => createTestSession({ displayName: 'New rider', isPremium: false }),
  },
];

export const signInPageOption: SignInOption = {
  title: 'Real sign-in page',
  requestSession: requestSessionFromServer,
};
