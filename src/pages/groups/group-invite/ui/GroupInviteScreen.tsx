import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { RefreshErrorBanner } from '@/entities/group';
import { sizes, spacing } from '@/shared/config';
import { ActionBar, AppText, Button, ConfirmDialog, StackLayout } from '@/shared/ui';

export interface GroupInviteScreenProps {
  groupName: string;
  inviteCode: string;
  inviteLink: string;
  refreshError: unknown;
  isOrganiser: boolean;
  isRenewing: boolean;
  onCopyCode: () => void;
  onCopyLink: () => void;
  onShare: () => void;
  onRenew: () => void;
  onBack: () => void;
}

function InviteCard({ groupName, inviteCode, inviteLink }: GroupInviteScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-lg rounded-sheet bg-sand p-2xl">
      <AppText role="heading" variant="headline" className="text-center">
        {groupName}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={t('groups.invite.qrLabel')}
        className="overflow-hidden rounded-card"
      >
        <QRCode value={inviteLink} size={sizes.inlineMap} quietZone={spacing['3xl']} />
      </View>
      <AppText
        variant="instrumentSmall"
        aria-label={[...inviteCode].join(' ')}
        allowFontScaling={false}
        style={{ letterSpacing: spacing.xs }}
      >
        {inviteCode}
      </AppText>
      <AppText variant="metadata" className="text-center">
        {t('groups.invite.instructions')}
      </AppText>
    </View>
  );
}

export function GroupInviteScreen(props: GroupInviteScreenProps): ReactElement {
  const { t } = useTranslation();
  const [isRenewalDialogOpen, setIsRenewalDialogOpen] = useState(false);
  return (
    <StackLayout
      title={t('groups.invite.title')}
      onBack={props.onBack}
      footer={
        <ActionBar
          primary={{ icon: Share, label: t('groups.invite.share'), onPress: props.onShare }}
        />
      }
    >
      <RefreshErrorBanner error={props.refreshError} />
      <InviteCard {...props} />
      <View className="flex-row flex-wrap gap-md">
        <Button
          variant="outlined"
          icon={Copy}
          label={t('groups.invite.copyCode')}
          onPress={props.onCopyCode}
          className="grow"
        />
        <Button
          variant="outlined"
          icon={Link}
          label={t('groups.invite.copyLink')}
          onPress={props.onCopyLink}
          className="grow"
        />
      </View>
      {props.isOrganiser && (
        <Button
          variant="plain"
          icon={RefreshCw}
          label={t('groups.invite.renew')}
          isBusy={props.isRenewing}
          onPress={() => setIsRenewalDialogOpen(true)}
        />
      )}
      {isRenewalDialogOpen && (
        <ConfirmDialog
          title={t('groups.invite.renewTitle')}
          message={t('groups.invite.renewMessage')}
          confirmLabel={t('groups.invite.renewConfirm')}
          onCancel={() => setIsRenewalDialogOpen(false)}
          onConfirm={() => {
            setIsRenewalDialogOpen(false);
            props.onRenew();
          }}
        />
      )}
    </StackLayout>
  );
}
