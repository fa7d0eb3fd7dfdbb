import FileText from 'lucide-react-native/icons/file-text';
import Route from 'lucide-react-native/icons/route';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatByteSize } from '@/entities/offline-pack';
import type { StoredFile } from '@/shared/api';
import { formatDate } from '@/shared/i18n';
import { Icon, IconButton, ListRow, Spinner } from '@/shared/ui';

const ICONS = { gpx: Route, openrally: Rows3, pdf: FileText };

interface StoredFileRowProps {
  file: StoredFile;
  isBusy: boolean;
  onShare: () => void;
  onDelete: () => void;
}

export function StoredFileRow({
  file: { name, kind, sizeBytes, createdAt },
  isBusy,
  onShare,
  onDelete,
}: StoredFileRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center pr-xs">
      <View className="-mr-md flex-1">
        <ListRow
          leading={
            <View className="h-touch w-touch items-center justify-center rounded-control bg-sand">
              {isBusy ? <Spinner /> : <Icon icon={ICONS[kind]} size="lg" color="accent" />}
            </View>
          }
          title={name}
          description={`${formatByteSize(sizeBytes)} · ${formatDate(createdAt)}`}
          trailing={null}
          onPress={onShare}
        />
      </View>
      <IconButton icon={Trash} label={t('files.stored.deleteLabel', { name })} onPress={onDelete} />
    </View>
  );
}
