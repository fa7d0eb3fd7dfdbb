export const phoneDocuments = {};
