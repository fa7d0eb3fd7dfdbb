import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ThemeScope } from '@/shared/ui';
import { PhoneDatePicker } from './PhoneDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const value = new Date(2030, 3, 17, 9, 30);
const selectedDate = new Date(2030, 3, 17, 14, 0);
const changeEvent = { nativeEvent: { timestamp: selectedDate.getTime(), utcOffset: 0 } };

function renderPicker(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const onChange = jest.fn();
  render(
    <ThemeScope scheme="dark">
      <PhoneDatePicker mode="time" label="Start time" value={value} onChange={onChange} />
    </ThemeScope>
  );
  return onChange;
}

function getIosPickerProps() {
  return jest.mocked(DateTimePicker).mock.lastCall?.[0];
}

function openAndroidDialog() {
  fireEvent.press(screen.getByRole('button', { name: 'Start time, 09:30' }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

it('shows a compact picker in the theme of the app on iOS', () => {
  renderPicker('ios');

  expect(getIosPickerProps()).toMatchObject({
    display: 'compact',
    mode: 'time',
    value,
    themeVariant: 'dark',
  });
});

it('reports the selected date on iOS', () => {
  const onChange = renderPicker('ios');

  getIosPickerProps()?.onValueChange?.(changeEvent, selectedDate);

  expect(onChange).toHaveBeenCalledWith(selectedDate);
});

it('opens a dialog at the current value on Android', () => {
  renderPicker('android');

  expect(openAndroidDialog()).toMatchObject({ mode: 'time', value, is24Hour: true });
});

it('reports the selected date on Android', () => {
  const onChange = renderPicker('android');

  openAndroidDialog()?.onValueChange?.(changeEvent, selectedDate);

  expect(onChange).toHaveBeenCalledWith(selectedDate);
});
