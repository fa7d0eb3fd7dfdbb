import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { Appearance } from 'react-native';
import type { Session } from '@/shared/api';
import type { ColorScheme } from '@/shared/config';
import { readSetting, themeSetting } from '@/shared/settings';
import { Avatar, Button, Dialog, ListRow, ListSection, UiProvider } from '@/shared/ui';
import {
  DIALOG_MESSAGE,
  DIALOG_TITLE,
  signInPageOption,
  testRiderOptions,
  type SignInOption,
} from './signInOptions';

export function SignInOptionsDialog({
  onSelect,
}: {
  onSelect: (option: SignInOption | null) => void;
}): ReactElement {
  return (
    <Dialog title={DIALOG_TITLE} message={DIALOG_MESSAGE} onDismiss={() => onSelect(null)}>
      <ListSection>
        {testRiderOptions.map((option, index) => (
          <ListRow
            key={option.title}
            title={option.title}
            description={option.description}
            leading={<Avatar name={option.title} colorIndex={index} />}
            trailing={null}
            onPress={() => onSelect(option)}
          />
        ))}
      </ListSection>
      <Button
        variant="outlined"
        icon={KeyRound}
        label={signInPageOption.title}
        onPress={() => onSelect(signInPageOption)}
      />
    </Dialog>
  );
}

async function readColorScheme(): Promise<ColorScheme> {
  const theme = await readSetting(themeSetting);
  if (theme !== 'system') return theme;
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

/** Renders the dialog in a separate React root, so that production code needs no hook for it. */
async function chooseOption(): Promise<SignInOption | null> {
  const scheme = await readColorScheme();
  const container = document.body.appendChild(document.createElement('div'));
  container.style.cssText = 'position: fixed; inset: 0; display: flex';
  const root = createRoot(container);
  const option = await new Promise<SignInOption | null>((resolve) =>
    root.render(
      <UiProvider scheme={scheme}>
        <SignInOptionsDialog onSelect={resolve} />
      </UiProvider>
    )
  );
  root.unmount();
  container.remove();
  return option;
}

export async function requestSessionInBrowser(): Promise<Session | null> {
  const option = await chooseOption();
  return option && option.requestSession();
}
