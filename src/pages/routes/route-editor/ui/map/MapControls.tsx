import { getBoundsCenter, type Position } from '@dustbook/core/geometry';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LocateButton } from '@/features/locate-rider';
import { spacing } from '@/shared/config';
import type { MapInsets, MapViewport } from '@/shared/map';
import { IconButton } from '@/shared/ui';
import { listControlPoints } from '../../model/draft/draft';
import type { EditorProps, EditorState } from '../../model/editorState';
import type { CameraControl } from '../../model/map/useEditorCamera';
import { EditorNotice } from './EditorNotice';
import { SelectionCard } from './SelectionCard';

interface MapControlsProps extends EditorProps, CameraControl {
  coveredInsets: MapInsets;
  viewport: MapViewport | null;
}

function getSelectedPosition({ draft, selection }: EditorState): Position | null {
  if (selection && 'pointIndex' in selection) return listControlPoints(draft)[selection.pointIndex];
  return selection && 'anchor' in selection ? selection.anchor.position : null;
}

function isSelectionInLowerHalf(state: EditorState, viewport: MapViewport | null): boolean {
  const position = getSelectedPosition(state);
  if (!position || !viewport) return false;
  return position.lat < getBoundsCenter(viewport.bounds).lat;
}

/** Everything that floats over the uncovered part of the map. */
export function MapControls({
  state,
  coveredInsets: { top, bottom },
  viewport,
  rider,
  onUpdate,
  onShowRoute,
  onShowPosition,
}: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  const { draft, selection } = state;
  // The card must not cover the selection.
  const isCardAtTop = isSelectionInLowerHalf(state, viewport);
  return (
    <View
      pointerEvents="box-none"
      className={`absolute inset-x-lg gap-sm pb-2xl ${isCardAtTop ? 'justify-start' : 'justify-between'}`}
      style={{ top: top + spacing.sm, bottom }}
    >
      <View pointerEvents="box-none">
        <EditorNotice state={state} onUpdate={onUpdate} />
      </View>
      {selection ? (
        <SelectionCard state={state} selection={selection} onUpdate={onUpdate} />
      ) : (
        <View className="flex-row gap-sm self-end">
          {draft.legs.length > 0 && (
            <IconButton
              isFloating
              icon={Scan}
              label={t('editor.showRoute')}
              onPress={onShowRoute}
            />
          )}
          <LocateButton rider={rider} onLocated={onShowPosition} />
        </View>
      )}
    </View>
  );
}
