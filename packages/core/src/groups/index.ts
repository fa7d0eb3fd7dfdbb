export const INVITE_CODE_LENGTH = 6;
/** Members and results are returned without pagination. */
export const MAX_GROUP_MEMBER_COUNT = 200;
