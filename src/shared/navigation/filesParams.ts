export type FilesParams = {
  Import: undefined;
  Export: { routeId: string };
};
