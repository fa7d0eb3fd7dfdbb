export const accountScreens = <></>;

export function AccountEffects(): null {
  return null;
}
