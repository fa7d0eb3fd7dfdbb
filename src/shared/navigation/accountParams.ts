export type AccountParams = {
  Paywall: undefined;
  ChangePassword: undefined;
  RecoveryCode: undefined;
  DeleteAccount: undefined;
  Credits: undefined;
};
