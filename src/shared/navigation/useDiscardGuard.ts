import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

interface BlockedExit {
  onLeave: () => void;
  onStay: () => void;
}

/**
 * Blocks going back while `hasChanges` is true, and returns the handlers of the confirmation
 * while one is due. Other actions pass, so a page can call `replace` or `popTo` after a save.
 */
export function useDiscardGuard(hasChanges: boolean): BlockedExit | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') setBlockedAction(action);
    else navigation.dispatch(action);
  });

  if (!blockedAction) return null;
  return {
    onLeave: () => navigation.dispatch(blockedAction),
    onStay: () => setBlockedAction(null),
  };
}
