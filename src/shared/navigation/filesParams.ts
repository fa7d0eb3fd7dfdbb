export type FilesParams = {
  /** Without `fileUrl` the page opens the file picker. */
  Import: { fileUrl: string } | undefined;
  Export: { routeId: string };
  StoredFiles: undefined;
};
