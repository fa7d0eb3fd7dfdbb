export type DatePickerProps = object;
