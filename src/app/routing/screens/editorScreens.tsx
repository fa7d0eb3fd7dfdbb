export const editorScreens = <></>;
