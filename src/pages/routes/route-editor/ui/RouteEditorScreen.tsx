import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapViewport, TilePack } from '@/shared/map';
import { ActionBar, IconButton, MapLayout, SegmentedControl } from '@/shared/ui';
import { isRouting, measureLegsM } from '../model/draft/draft';
import { MIN_LEG_LENGTH_M, reverseDraft } from '../model/draft/lineEdits';
import {
  clearSelection,
  commitEdit,
  EDITOR_TOOLS,
  redoEdit,
  undoEdit,
  type EditorProps,
} from '../model/editorState';
import type { CameraControl } from '../model/map/useEditorCamera';
import { findDraftError } from '../model/saving/draftError';
import { DistancePill } from './map/DistancePill';
import { EditorMap } from './map/EditorMap';
import { MapControls } from './map/MapControls';
import { SpeedZoneForm } from './plan/SpeedZoneForm';
import { SpeedZonesPanel } from './plan/SpeedZonesPanel';
import { WaypointForm } from './plan/WaypointForm';
import { WaypointsPanel } from './plan/WaypointsPanel';
import { PointsPanel } from './PointsPanel';
import { SelectionToolbar } from './SelectionToolbar';

interface RouteEditorScreenProps extends EditorProps, CameraControl {
  tilePack: TilePack | null;
  isSaving: boolean;
  onBack: () => void;
  onSave: () => void;
}

export function RouteEditorScreen(props: RouteEditorScreenProps): ReactElement {
  const { t } = useTranslation();
  const { state, onUpdate } = props;
  const { draft, tool, selection } = state;
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const editorProps = { state, onUpdate };
  const distanceM = measureLegsM(draft.legs);
  const hasLine = distanceM >= MIN_LEG_LENGTH_M;
  return (
    <>
      <MapLayout
        isSheetHeightFixed
        onBack={props.onBack}
        renderMap={(coveredInsets) => (
          <>
            <EditorMap
              {...props}
              coveredInsets={coveredInsets}
              viewport={viewport}
              onViewportChange={setViewport}
            />
            <MapControls {...props} coveredInsets={coveredInsets} viewport={viewport} />
          </>
        )}
        status={<DistancePill distanceM={distanceM} />}
        actions={
          <>
            <IconButton
              isFloating
              icon={Undo2}
              label={t('editor.undo')}
              isDisabled={state.undoStack.length === 0}
              onPress={() => onUpdate(undoEdit)}
            />
            <IconButton
              isFloating
              icon={Redo2}
              label={t('editor.redo')}
              isDisabled={state.redoStack.length === 0}
              onPress={() => onUpdate(redoEdit)}
            />
          </>
        }
        footer={
          <ActionBar
            secondary={{
              label: t('editor.reverse'),
              isDisabled: !hasLine,
              onPress: () => onUpdate((current) => commitEdit(current, reverseDraft)),
            }}
            primary={{
              label: t('editor.save'),
              isDisabled: !hasLine || findDraftError(draft) !== null,
              isBusy: props.isSaving || isRouting(draft),
              onPress: props.onSave,
            }}
          />
        }
      >
        {selection?.kind === 'point' || selection?.kind === 'linePosition' ? (
          <SelectionToolbar {...editorProps} />
        ) : (
          <SegmentedControl
            label={t('editor.toolsLabel')}
            options={EDITOR_TOOLS.map((value) => ({ value, label: t(`editor.tools.${value}`) }))}
            selectedValue={tool}
            onSelect={(newTool) =>
              onUpdate((current) => ({ ...clearSelection(current), tool: newTool }))
            }
          />
        )}
        {tool === 'points' && <PointsPanel {...editorProps} />}
        {tool === 'waypoints' && <WaypointsPanel {...editorProps} />}
        {tool === 'speedZones' && <SpeedZonesPanel {...editorProps} />}
      </MapLayout>
      {selection?.kind === 'waypoint' && (
        <WaypointForm {...editorProps} waypoint={selection.waypoint} />
      )}
      {selection?.kind === 'speedZone' && <SpeedZoneForm {...editorProps} zone={selection.zone} />}
    </>
  );
}
