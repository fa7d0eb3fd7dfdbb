export const BrowserDatePicker = (): null => null;
