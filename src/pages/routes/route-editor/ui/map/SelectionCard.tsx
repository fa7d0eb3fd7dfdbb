import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shadows } from '@/shared/config';
import { useUnitFormatter } from '@/shared/i18n';
import { AppText, IconButton } from '@/shared/ui';
import { listControlDistancesM } from '../../model/draft/draft';
import { clearSelection, type EditorProps, type Selection } from '../../model/editorState';
import { getPointName } from '../../model/itemNames';
import { LinePositionActions, PointActions } from './SelectionActions';

/** Names the selection and offers its actions. A waypoint or a speed zone has a form instead. */
export function SelectionCard({
  selection,
  ...editorProps
}: EditorProps & { selection: Selection }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const { draft } = editorProps.state;

  const formatTitle = (name: string, distM: number): string =>
    t('editor.selection.title', { name, distance: formatDistance(distM).text });

  function renderCard(title: string, actions?: ReactNode): ReactElement {
    return (
      <View className="rounded-card bg-surface" style={{ boxShadow: shadows.floating }}>
        <View className="flex-row items-center pl-lg">
          <AppText role="heading" aria-live="polite" variant="bodyStrong" className="flex-1 py-xs">
            {title}
          </AppText>
          <IconButton
            icon={X}
            label={t('editor.selection.clear')}
            onPress={() => editorProps.onUpdate(clearSelection)}
          />
        </View>
        {actions && <View className="flex-row px-xs pb-md">{actions}</View>}
      </View>
    );
  }

  switch (selection.kind) {
    case 'point': {
      const { pointIndex } = selection;
      return renderCard(
        formatTitle(getPointName(draft, pointIndex), listControlDistancesM(draft.legs)[pointIndex]),
        <PointActions {...editorProps} pointIndex={pointIndex} />
      );
    }
    case 'linePosition':
      return renderCard(
        formatTitle(t('editor.selection.linePosition'), selection.anchor.distM),
        <LinePositionActions {...editorProps} anchor={selection.anchor} />
      );
    case 'movingPoint':
      return renderCard(t('editor.hints.movePoint'));
    case 'zoneStart':
      return renderCard(t('editor.hints.zoneEnd'));
    default:
      return null;
  }
}
