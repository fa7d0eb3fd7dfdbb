export type AccountParams = {
  Paywall: undefined;
};
