import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shadows } from '@/shared/config';
import { useUnitFormatter } from '@/shared/i18n';
import { AppText, IconButton } from '@/shared/ui';
import { listControlDistancesM } from '../../model/draft/draft';
import { clearSelection, type EditorProps, type Selection } from '../../model/editorState';
import { getPointName } from '../../model/itemNames';

/** Names the selection, or the next step. A waypoint or a speed zone has a form instead. */
export function SelectionCard({
  state: { draft },
  selection,
  onUpdate,
}: EditorProps & { selection: Selection }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();

  const formatTitle = (name: string, distM: number): string =>
    t('editor.selection.title', { name, distance: formatDistance(distM).text });

  function getTitle(): string | null {
    switch (selection.kind) {
      case 'point':
        return formatTitle(
          getPointName(draft, selection.pointIndex),
          listControlDistancesM(draft.legs)[selection.pointIndex]
        );
      case 'linePosition':
        return formatTitle(t('editor.selection.linePosition'), selection.anchor.distM);
      case 'movingPoint':
        return t('editor.hints.movePoint');
      case 'zoneStart':
        return t('editor.hints.zoneEnd');
      default:
        return null;
    }
  }

  const title = getTitle();
  if (title === null) return null;
  return (
    <View
      className="max-w-full flex-row items-center self-center rounded-pill bg-surface pl-lg"
      style={{ boxShadow: shadows.floating }}
    >
      <AppText role="heading" aria-live="polite" variant="bodyStrong" className="shrink py-xs">
        {title}
      </AppText>
      <IconButton
        icon={X}
        label={t('editor.selection.clear')}
        onPress={() => onUpdate(clearSelection)}
      />
    </View>
  );
}
