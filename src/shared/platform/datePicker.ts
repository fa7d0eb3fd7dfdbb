export interface DatePickerProps {
  /** The part of `value` that the control shows and changes. It keeps the other part. */
  mode: 'date' | 'time';
  /** The accessible name. The caller shows the visible label. */
  label: string;
  value: Date;
  onChange: (value: Date) => void;
}
