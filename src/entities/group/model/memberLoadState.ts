import { isRefusal } from '@/shared/api';
import { getLoadState } from '@/shared/lib/load-state';

/** Like `getLoadState`, but a refusal hides the cached data: the user is no longer a member. */
export const getMemberLoadState: typeof getLoadState = ({ data, error, refetch }) =>
  getLoadState({ data: isRefusal(error) ? undefined : data, error, refetch });
