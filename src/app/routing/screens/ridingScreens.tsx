export const ridingScreens = <></>;

export function RidingEffects(): null {
  return null;
}
