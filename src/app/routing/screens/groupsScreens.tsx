export const groupsScreens = <></>;

export function GroupsEffects(): null {
  return null;
}
