export const requestSessionInBrowser = async (): Promise<null> => null;
export const requestSessionOnPhone = async (): Promise<null> => null;
