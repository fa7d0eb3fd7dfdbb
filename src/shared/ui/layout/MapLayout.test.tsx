import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Text } from 'react-native';
import '../../i18n';
import { UiProvider } from '../theme/UiProvider';
import { MapLayout } from './MapLayout';

const HANDLE_HEIGHT = 24;

function renderLayout(
  props: { isSheetHeightFixed?: boolean; maxSheetFraction?: number } = {}
): void {
  render(
    <UiProvider scheme="light">
      <MapLayout
        {...props}
        renderMap={({ bottom }) => <Text testID="bottom-inset">{bottom}</Text>}
        footer={null}
        onBack={jest.fn()}
      >
        <Text>Summary</Text>
      </MapLayout>
    </UiProvider>
  );
}

function reportContentHeight(height: number): void {
  fireEvent(screen.getByText('Summary'), 'layout', { nativeEvent: { layout: { height } } });
}

function getBottomInset(): number {
  return Number(screen.getByTestId('bottom-inset').props.children);
}

it('follows the height of its content', () => {
  renderLayout();
  reportContentHeight(200);

  reportContentHeight(260);

  expect(getBottomInset()).toBe(260 + HANDLE_HEIGHT);
});

it('keeps the first height when isSheetHeightFixed is set', () => {
  renderLayout({ isSheetHeightFixed: true });
  reportContentHeight(200);

  reportContentHeight(260);

  expect(getBottomInset()).toBe(200 + HANDLE_HEIGHT);
});

it('ignores the height of 0 that a hidden screen reports', () => {
  renderLayout();
  reportContentHeight(200);

  reportContentHeight(0);

  expect(getBottomInset()).toBe(200 + HANDLE_HEIGHT);
});

it('limits the sheet to maxSheetFraction of the window', () => {
  renderLayout({ maxSheetFraction: 0.5 });

  reportContentHeight(5000);

  expect(getBottomInset()).toBe(Dimensions.get('window').height / 2);
});
