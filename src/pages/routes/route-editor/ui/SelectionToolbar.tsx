import type { LucideIcon } from 'lucide-react-native';
import ArrowRightFromLine from 'lucide-react-native/icons/arrow-right-from-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Move from 'lucide-react-native/icons/move';
import Route from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText, Icon } from '@/shared/ui';
import { listControlDistancesM, type Anchor } from '../model/draft/draft';
import {
  appendPoint,
  deletePoint,
  findNearestPointIndex,
  insertPoint,
  trimEnd,
  trimStart,
} from '../model/draft/lineEdits';
import {
  commitEdit,
  getSelectedLegIndex,
  setSelection,
  type EditorProps,
  type EditorState,
} from '../model/editorState';

interface ToolbarButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

function ToolbarButton({ icon, label, onPress }: ToolbarButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-touch min-w-touch shrink grow items-center justify-center gap-2xs py-xs active:opacity-60"
    >
      <Icon icon={icon} color="background" />
      <AppText variant="badge" color="background" className="text-center">
        {label}
      </AppText>
    </Pressable>
  );
}

interface DistanceActionProps extends Pick<EditorProps, 'onUpdate'> {
  distM: number;
}

function InsertButton({ distM, onUpdate }: DistanceActionProps): ReactElement {
  const { t } = useTranslation();

  function insertAndSelectPoint(state: EditorState): EditorState {
    const editedState = commitEdit(state, (draft) => insertPoint(draft, distM));
    const pointIndex = findNearestPointIndex(editedState.draft, distM);
    return setSelection(editedState, { kind: 'point', pointIndex });
  }

  return (
    <ToolbarButton
      icon={CirclePlus}
      label={t('editor.selection.insert')}
      onPress={() => onUpdate(insertAndSelectPoint)}
    />
  );
}

function TrimButtons({ distM, onUpdate }: DistanceActionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ToolbarButton
        icon={ArrowRightFromLine}
        label={t('editor.selection.trimStart')}
        onPress={() => onUpdate((state) => commitEdit(state, (draft) => trimStart(draft, distM)))}
      />
      <ToolbarButton
        icon={ArrowRightToLine}
        label={t('editor.selection.trimEnd')}
        onPress={() => onUpdate((state) => commitEdit(state, (draft) => trimEnd(draft, distM)))}
      />
    </>
  );
}

/** Insert adds a point in the middle of the selected leg. */
function PointActions({
  state,
  pointIndex,
  onUpdate,
}: EditorProps & { pointIndex: number }): ReactElement {
  const { t } = useTranslation();
  const distancesM = listControlDistancesM(state.draft.legs);
  const legIndex = getSelectedLegIndex(state);
  const isInnerPoint = pointIndex > 0 && pointIndex < state.draft.legs.length;
  return (
    <>
      <ToolbarButton
        icon={Move}
        label={t('editor.selection.move')}
        onPress={() =>
          onUpdate((current) => setSelection(current, { kind: 'movingPoint', pointIndex }))
        }
      />
      {legIndex !== null && (
        <InsertButton
          distM={(distancesM[legIndex] + distancesM[legIndex + 1]) / 2}
          onUpdate={onUpdate}
        />
      )}
      {isInnerPoint && <TrimButtons distM={distancesM[pointIndex]} onUpdate={onUpdate} />}
      <ToolbarButton
        icon={Trash}
        label={t('common.delete')}
        onPress={() =>
          onUpdate((current) =>
            commitEdit(current, (draft, mode) => deletePoint(draft, pointIndex, mode))
          )
        }
      />
    </>
  );
}

/** Extend draws a leg to a position that the route has already passed. */
function LinePositionActions({
  anchor: { distM, position },
  onUpdate,
}: EditorProps & { anchor: Anchor }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <InsertButton distM={distM} onUpdate={onUpdate} />
      <ToolbarButton
        icon={Route}
        label={t('editor.selection.extend')}
        onPress={() =>
          onUpdate((state) =>
            commitEdit(state, (draft, mode) => appendPoint(draft, position, mode))
          )
        }
      />
      <TrimButtons distM={distM} onUpdate={onUpdate} />
    </>
  );
}

/** The actions for a selected point or position. They are in the sheet, so they never cover it. */
export function SelectionToolbar(props: EditorProps): ReactElement {
  const { selection } = props.state;
  return (
    <View role="toolbar" className="flex-row rounded-control bg-text px-xs">
      {selection?.kind === 'point' && <PointActions {...props} pointIndex={selection.pointIndex} />}
      {selection?.kind === 'linePosition' && (
        <LinePositionActions {...props} anchor={selection.anchor} />
      )}
    </View>
  );
}
