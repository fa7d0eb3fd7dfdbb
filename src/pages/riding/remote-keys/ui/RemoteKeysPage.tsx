import { useState, type ReactElement } from 'react';
import { assignRemoteKey, remoteKeysSetting, type RemoteAction } from '@/entities/ride';
import type { PageProps } from '@/shared/navigation';
import { getServices } from '@/shared/platform';
import { useSetting } from '@/shared/settings';
import { RemoteKeysScreen } from './RemoteKeysScreen';

/** The system's back button also arrives as a key, and must only dismiss the dialog. */
const ANDROID_BACK_KEY = '4';

export function RemoteKeysPage({ navigation }: PageProps<'RemoteKeys'>): ReactElement {
  const { RemoteKeyListener } = getServices().rideDevice;
  const [keys, setKeys] = useSetting(remoteKeysSetting);
  const [selectedAction, setSelectedAction] = useState<RemoteAction | null>(null);

  function assignKey(key: string | null): void {
    if (selectedAction === null || key === ANDROID_BACK_KEY) return;
    setKeys(assignRemoteKey(keys, selectedAction, key));
    setSelectedAction(null);
  }

  return (
    <>
      <RemoteKeysScreen
        keys={keys}
        selectedAction={selectedAction}
        onBack={navigation.goBack}
        onSelectPreset={setKeys}
        onSelectAction={setSelectedAction}
        onClearKey={() => assignKey(null)}
      />
      {selectedAction && <RemoteKeyListener onKeyPress={({ key }) => assignKey(key)} />}
    </>
  );
}
