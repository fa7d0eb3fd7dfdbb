export const PhoneDatePicker = (): null => null;
