export const editor = {};

export const editorErrors = {};
