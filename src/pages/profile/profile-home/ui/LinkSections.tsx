import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Files from 'lucide-react-native/icons/files';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Heart from 'lucide-react-native/icons/heart';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatByteSize } from '@/entities/offline-pack';
import type { SyncBannerProps } from '@/entities/sync-queue';
import type { ServerPagePath } from '@/features/open-server-page';
import { Icon, ListRow, ListSection } from '@/shared/ui';

type PageName =
  | 'RemoteKeys'
  | 'OfflineStorage'
  | 'StoredFiles'
  | 'BlockedRiders'
  | 'ChangePassword'
  | 'RecoveryCode'
  | 'DeleteAccount'
  | 'Credits';

export interface LinkSectionsProps {
  /** Null while the server is unreachable. */
  userName: string | null;
  offlineStorageBytes: number;
  sync: SyncBannerProps;
  onOpenPage: (pageName: PageName) => void;
  onOpenServerPage: (path: ServerPagePath) => void;
  onLogOut: () => void;
}

function DataSection({ offlineStorageBytes, sync, onOpenPage }: LinkSectionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListSection title={t('account.profile.sections.data')}>
      <ListRow
        icon={HardDrive}
        title={t('account.profile.offlineMaps')}
        description={
          offlineStorageBytes === 0
            ? t('account.profile.noOfflineMaps')
            : t('account.profile.offlineMapsSize', { size: formatByteSize(offlineStorageBytes) })
        }
        onPress={() => onOpenPage('OfflineStorage')}
      />
      <ListRow
        icon={Files}
        title={t('files.stored.title')}
        onPress={() => onOpenPage('StoredFiles')}
      />
      <ListRow
        icon={RefreshCw}
        title={t('account.profile.sync')}
        description={t('account.profile.unsynced', {
          count: sync.waitingCount + sync.refusedCount,
        })}
        onPress={sync.onPress}
      />
      <ListRow
        icon={UserRoundX}
        title={t('account.profile.blockedRiders')}
        onPress={() => onOpenPage('BlockedRiders')}
      />
    </ListSection>
  );
}

function AccountSection({ userName, onOpenPage, onLogOut }: LinkSectionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListSection title={t('account.profile.sections.account')}>
      {userName !== null && (
        <ListRow icon={UserRound} title={t('account.profile.userName')} description={userName} />
      )}
      <ListRow
        icon={KeyRound}
        title={t('account.password.change')}
        onPress={() => onOpenPage('ChangePassword')}
      />
      <ListRow
        icon={LifeBuoy}
        title={t('account.recoveryCode.title')}
        description={t('account.recoveryCode.description')}
        onPress={() => onOpenPage('RecoveryCode')}
      />
      <ListRow
        icon={LogOut}
        title={t('account.logout.action')}
        trailing={null}
        onPress={onLogOut}
      />
      <ListRow
        isDestructive
        icon={Trash}
        title={t('account.deletion.title')}
        onPress={() => onOpenPage('DeleteAccount')}
      />
    </ListSection>
  );
}

function AboutSection({ onOpenPage, onOpenServerPage }: LinkSectionsProps): ReactElement {
  const { t } = useTranslation();
  const linkIcon = <Icon icon={ExternalLink} color="secondary" />;
  return (
    <ListSection title={t('account.profile.sections.about')}>
      <ListRow
        icon={FileText}
        title={t('account.profile.terms')}
        trailing={linkIcon}
        onPress={() => onOpenServerPage('/terms')}
      />
      <ListRow
        icon={ShieldCheck}
        title={t('account.profile.privacy')}
        trailing={linkIcon}
        onPress={() => onOpenServerPage('/privacy')}
      />
      <ListRow
        icon={Heart}
        title={t('account.credits.title')}
        onPress={() => onOpenPage('Credits')}
      />
    </ListSection>
  );
}

export function LinkSections(props: LinkSectionsProps): ReactElement {
  return (
    <>
      <DataSection {...props} />
      <AccountSection {...props} />
      <AboutSection {...props} />
    </>
  );
}
