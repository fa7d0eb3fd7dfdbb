import {
  MAX_ROUTE_LENGTH_M,
  MAX_ROUTED_LEG_LENGTH_M,
  MAX_TRACK_POINT_COUNT,
} from '@dustbook/core/limits';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pointer from 'lucide-react-native/icons/pointer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAP_SCHEME } from '@/shared/config';
import { useUnitFormatter } from '@/shared/i18n';
import { Banner, ThemeScope } from '@/shared/ui';
import { getFallbackReason, type FallbackReason } from '../../model/draft/draftLeg';
import { getSelectedLegIndex, type EditorProps, type EditorState } from '../../model/editorState';
import { getLegName } from '../../model/itemNames';
import { getGestureErrorMessage } from '../../model/planForms';
import { isRetryable, retryFailedLegs } from '../../model/routing/legResults';
import { findDraftError } from '../../model/saving/draftError';

/** Returns the fallback of the selected leg or, when it has none, the last one along the route. */
function findFallback(
  state: EditorState
): { legIndex: number; reason: FallbackReason } | undefined {
  const fallbacks = state.draft.legs.flatMap((leg, legIndex) => {
    const reason = getFallbackReason(leg);
    return reason ? { legIndex, reason } : [];
  });
  const selectedLegIndex = getSelectedLegIndex(state);
  return fallbacks.find(({ legIndex }) => legIndex === selectedLegIndex) ?? fallbacks.at(-1);
}

/** Shows the most urgent message about the draft, if there is one. */
export function EditorNotice({ state, onUpdate }: EditorProps): ReactElement | null {
  const { t, i18n } = useTranslation();
  const formatter = useUnitFormatter();
  const { draft, gestureError, tool } = state;

  if (draft.legs.length === 0) {
    if (tool !== 'points') return null;
    const message = t(draft.start ? 'editor.hints.nextPoint' : 'editor.hints.firstPoint');
    return (
      <ThemeScope scheme={MAP_SCHEME} className="">
        <Banner tone="strong" icon={Pointer} message={message} />
      </ThemeScope>
    );
  }

  if (gestureError) {
    const message = getGestureErrorMessage(gestureError, formatter);
    return <Banner tone="danger" icon={CircleAlert} message={message} />;
  }

  const draftError = findDraftError(draft);
  if (draftError) {
    const message = t(`editor.draftErrors.${draftError}`, {
      maxLength: formatter.formatDistance(MAX_ROUTE_LENGTH_M, 0).text,
      maxPointCount: MAX_TRACK_POINT_COUNT.toLocaleString(i18n.language),
    });
    return <Banner tone="danger" icon={CircleAlert} message={message} />;
  }

  const fallback = findFallback(state);
  if (!fallback) return null;
  const retryLegs = (): void =>
    onUpdate((current) => ({ ...current, draft: retryFailedLegs(current.draft) }));
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      message={t(`editor.fallbacks.${fallback.reason}`, {
        name: getLegName(draft, fallback.legIndex),
        maxLength: formatter.formatDistance(MAX_ROUTED_LEG_LENGTH_M, 0).text,
      })}
      onPress={isRetryable(fallback.reason) ? retryLegs : undefined}
    />
  );
}
