export const filesScreens = <></>;

export function FilesEffects(): null {
  return null;
}
