export const INVITE_CODE_LENGTH = 6;
