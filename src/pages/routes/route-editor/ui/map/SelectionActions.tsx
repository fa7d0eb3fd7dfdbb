import ArrowRightFromLine from 'lucide-react-native/icons/arrow-right-from-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Move from 'lucide-react-native/icons/move';
import Route from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '@/shared/ui';
import { listControlDistancesM, type Anchor } from '../../model/draft/draft';
import {
  appendPoint,
  deletePoint,
  findNearestPointIndex,
  insertPoint,
  trimEnd,
  trimStart,
} from '../../model/draft/lineEdits';
import {
  commitEdit,
  getSelectedLegIndex,
  setSelection,
  type EditorProps,
  type EditorState,
} from '../../model/editorState';

interface DistanceActionProps extends Pick<EditorProps, 'onUpdate'> {
  distM: number;
}

function InsertTile({ distM, onUpdate }: DistanceActionProps): ReactElement {
  const { t } = useTranslation();

  function insertAndSelectPoint(state: EditorState): EditorState {
    const editedState = commitEdit(state, (draft) => insertPoint(draft, distM));
    const pointIndex = findNearestPointIndex(editedState.draft, distM);
    return setSelection(editedState, { kind: 'point', pointIndex });
  }

  return (
    <ActionTile
      icon={CirclePlus}
      label={t('editor.selection.insert')}
      onPress={() => onUpdate(insertAndSelectPoint)}
    />
  );
}

function TrimTiles({ distM, onUpdate }: DistanceActionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ActionTile
        icon={ArrowRightFromLine}
        label={t('editor.selection.trimStart')}
        onPress={() => onUpdate((state) => commitEdit(state, (draft) => trimStart(draft, distM)))}
      />
      <ActionTile
        icon={ArrowRightToLine}
        label={t('editor.selection.trimEnd')}
        onPress={() => onUpdate((state) => commitEdit(state, (draft) => trimEnd(draft, distM)))}
      />
    </>
  );
}

/** Insert adds a point in the middle of the selected leg. */
export function PointActions({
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
      <ActionTile
        icon={Move}
        label={t('editor.selection.move')}
        onPress={() =>
          onUpdate((current) => setSelection(current, { kind: 'movingPoint', pointIndex }))
        }
      />
      {legIndex !== null && (
        <InsertTile
          distM={(distancesM[legIndex] + distancesM[legIndex + 1]) / 2}
          onUpdate={onUpdate}
        />
      )}
      {isInnerPoint && <TrimTiles distM={distancesM[pointIndex]} onUpdate={onUpdate} />}
      <ActionTile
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
export function LinePositionActions({
  anchor: { distM, position },
  onUpdate,
}: EditorProps & { anchor: Anchor }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <InsertTile distM={distM} onUpdate={onUpdate} />
      <ActionTile
        icon={Route}
        label={t('editor.selection.extend')}
        onPress={() =>
          onUpdate((state) =>
            commitEdit(state, (draft, mode) => appendPoint(draft, position, mode))
          )
        }
      />
      <TrimTiles distM={distM} onUpdate={onUpdate} />
    </>
  );
}
