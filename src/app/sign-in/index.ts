export const requestSessionFromServer = async (): Promise<null> => null;
