export const roadbook = {};
