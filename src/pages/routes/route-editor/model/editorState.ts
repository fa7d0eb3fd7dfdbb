import type { StoreApi } from 'zustand';
import { findLegIndex } from './draft/anchors';
import type { Anchor, Draft, DraftSpeedZone, DraftWaypoint } from './draft/draft';
import { isRoadMode, type DrawingMode, type RoadMode } from './draft/draftLeg';
import { setLegMode } from './draft/lineEdits';
import type { ZoneError } from './draft/planEdits';

const MAX_UNDO_STEP_COUNT = 200;

export const EDITOR_TOOLS = ['points', 'waypoints', 'speedZones'] as const;
export type EditorTool = (typeof EDITOR_TOOLS)[number];

export type Selection =
  /** While a point is `movingPoint`, the next tap on the map moves it. */
  | { kind: 'point' | 'movingPoint'; pointIndex: number }
  | { kind: 'linePosition' | 'zoneStart'; anchor: Anchor }
  /** The item is open in its form. A new item is not in the draft yet. */
  | { kind: 'waypoint'; waypoint: DraftWaypoint }
  | { kind: 'speedZone'; zone: DraftSpeedZone };

export type GestureError = ZoneError | 'tap_off_line';

export interface EditorState {
  /** The saved state. There are unsaved changes when `draft` is another object. */
  initialDraft: Draft;
  draft: Draft;
  undoStack: Draft[];
  redoStack: Draft[];
  tool: EditorTool;
  selection: Selection | null;
  /** Why the latest gesture changed nothing. */
  gestureError: GestureError | null;
  /** The mode of new legs. */
  drawingMode: DrawingMode;
  /** The mode that switching Follow roads on selects. */
  roadMode: RoadMode;
}

export type EditorStore = StoreApi<EditorState>;

export interface EditorProps {
  state: EditorState;
  onUpdate: (updateState: (state: EditorState) => EditorState) => void;
}

/** Drawing continues in the mode of the last drawn leg. */
export function createEditorState(initialDraft: Draft, draft: Draft = initialDraft): EditorState {
  const modes = draft.legs.map(({ mode }) => mode);
  const roadMode = modes.findLast(isRoadMode) ?? 'dirt';
  return {
    initialDraft,
    draft,
    undoStack: draft === initialDraft ? [] : [initialDraft],
    redoStack: [],
    tool: 'points',
    selection: null,
    gestureError: null,
    drawingMode: modes.at(-1) === 'straight' ? 'straight' : roadMode,
    roadMode,
  };
}

export function setSelection(state: EditorState, selection: Selection | null): EditorState {
  return { ...state, selection, gestureError: null };
}

export function clearSelection(state: EditorState): EditorState {
  return setSelection(state, null);
}

/** Applies `editDraft` as one undo step, unless it returns the same draft. */
export function commitEdit(
  state: EditorState,
  editDraft: (draft: Draft, drawingMode: DrawingMode) => Draft
): EditorState {
  const draft = editDraft(state.draft, state.drawingMode);
  if (draft === state.draft) return clearSelection(state);
  const undoStack = [...state.undoStack, state.draft].slice(-MAX_UNDO_STEP_COUNT);
  return { ...clearSelection(state), draft, undoStack, redoStack: [] };
}

export function undoEdit(state: EditorState): EditorState {
  const draft = state.undoStack.at(-1);
  if (!draft) return state;
  return {
    ...clearSelection(state),
    draft,
    undoStack: state.undoStack.slice(0, -1),
    redoStack: [...state.redoStack, state.draft],
  };
}

export function redoEdit(state: EditorState): EditorState {
  const draft = state.redoStack.at(-1);
  if (!draft) return state;
  return {
    ...clearSelection(state),
    draft,
    undoStack: [...state.undoStack, state.draft],
    redoStack: state.redoStack.slice(0, -1),
  };
}

/** A point selects the leg that leaves it, and the finish selects the last leg. */
export function getSelectedLegIndex({ draft: { legs }, selection }: EditorState): number | null {
  if (legs.length === 0) return null;
  if (selection?.kind === 'point') return Math.min(selection.pointIndex, legs.length - 1);
  return selection?.kind === 'linePosition' ? findLegIndex(legs, selection.anchor.distM) : null;
}

/** Changes the selected leg or, without one, the mode of new legs. */
export function selectMode(state: EditorState, mode: DrawingMode): EditorState {
  const roadMode = isRoadMode(mode) ? mode : state.roadMode;
  const legIndex = getSelectedLegIndex(state);
  if (legIndex === null) return { ...state, drawingMode: mode, roadMode };
  const editedState = commitEdit(state, (draft) => setLegMode(draft, legIndex, mode));
  // A selected position is not on the new line, so the leg stays selected through its first point.
  return setSelection({ ...editedState, roadMode }, { kind: 'point', pointIndex: legIndex });
}
