import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMemoryServer } from '@dev/memory-server';
import { TEST_PASSWORD } from '@dev/sign-in/testPassword';
import { renderApp } from '@test/renderApp';
import { hasUnsavedRide, startRide, unsavedRideStore } from '@/entities/ride';
import { readSetting, recordingIntervalSetting } from '@/shared/settings';

const pressText = async (text: string) => fireEvent.press(await screen.findByText(text));

const enterText = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

async function openProfile(server = createMemoryServer()) {
  const app = await renderApp({ server });
  await pressText('Profile');
  return app;
}

async function submitPasswordChange(currentPassword: string, newPassword: string) {
  await enterText('Current password', currentPassword);
  await enterText('New password', newPassword);
  await pressText('Save password');
}

it('sends a new display name to the server', async () => {
  const { server } = await openProfile();
  fireEvent.press(await screen.findByLabelText('Edit name'));

  await enterText('Name', 'Frida Berg');
  await pressText('Save');

  await waitFor(() => expect(server.records.user.displayName).toBe('Frida Berg'));
});

it('stores the GPS interval', async () => {
  await openProfile();

  await pressText('10 s');

  await waitFor(async () => expect(await readSetting(recordingIntervalSetting)).toBe(10));
});

describe('logout', () => {
  it('warns about an unsynced change, and then works offline', async () => {
    const { server, services } = await openProfile();
    server.isOnline = false;
    await pressText('Miles');
    await pressText('Log out');
    await screen.findByText('1 change has not synced and will be lost.');

    await pressText('Log out anyway');

    await screen.findByText('Sign in');
    expect(await services.tokenStore.readSession()).toBeNull();
    expect((await AsyncStorage.getAllKeys()).join()).not.toContain(server.records.user.id);
  });

  it('warns about an unsaved ride, and then stops and deletes it', async () => {
    const userId = (await openProfile()).server.records.user.id;
    await startRide(userId, null);
    await pressText('Log out');
    await screen.findByText('A ride is not saved yet and will be lost.');

    await pressText('Log out anyway');

    await screen.findByText('Sign in');
    expect(unsavedRideStore.getState().status).toBe('none');
    expect(await hasUnsavedRide(userId)).toBe(false);
  });
});

describe('changing the password', () => {
  beforeEach(() => renderApp({ page: { name: 'ChangePassword' } }));

  it('refuses a short new password', async () => {
    await submitPasswordChange(TEST_PASSWORD, 'too short');

    expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
  });

  it('succeeds after a wrong current password is corrected', async () => {
    await submitPasswordChange('wrong', 'a new long password');
    await screen.findByText('That password is not right.');

    await submitPasswordChange(TEST_PASSWORD, 'a new long password');

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  });
});

it('keeps the session when the password for a deletion is wrong', async () => {
  const { services } = await renderApp({ page: { name: 'DeleteAccount' } });

  await enterText('Password', 'wrong');
  await pressText('Delete account for good');

  expect(await screen.findByText('That password is not right.')).toBeOnTheScreen();
  expect(await services.tokenStore.readSession()).not.toBeNull();
});
