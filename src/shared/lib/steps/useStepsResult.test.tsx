import type { Steps } from '@dustbook/core/steps';
import { act, render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { Text } from 'react-native';
import { useStepsResult } from './useStepsResult';

function StepsText({ createSteps }: { createSteps: () => Steps<string> }) {
  return <Text>{useStepsResult(createSteps) ?? 'Pending'}</Text>;
}

function* computeText(): Steps<string> {
  yield;
  return 'Complete';
}

function* computeForever(): Steps<string> {
  for (;;) yield;
}

function* throwError(): Steps<string> {
  yield;
  throw new Error('The step failed');
}

afterEach(() => jest.useRealTimers());

it('returns null until the steps are complete', async () => {
  render(<StepsText createSteps={computeText} />);

  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(await screen.findByText('Complete')).toBeOnTheScreen();
});

it('returns the previous result while new steps run', async () => {
  render(<StepsText createSteps={computeText} />);
  await screen.findByText('Complete');

  screen.rerender(<StepsText createSteps={computeForever} />);

  expect(screen.getByText('Complete')).toBeOnTheScreen();
});

it('ignores the cancellation of replaced steps', async () => {
  jest.useFakeTimers({ doNotFake: ['performance'] });
  render(<StepsText createSteps={computeForever} />);

  screen.rerender(<StepsText createSteps={computeText} />);
  await act(() => jest.runOnlyPendingTimersAsync());

  expect(screen.getByText('Complete')).toBeOnTheScreen();
});

it('passes the error of a step to the error boundary', async () => {
  jest.spyOn(console, 'error').mockImplementation();

  render(
    <ErrorBoundary fallback={<Text>Failed</Text>}>
      <StepsText createSteps={throwError} />
    </ErrorBoundary>
  );

  expect(await screen.findByText('Failed')).toBeOnTheScreen();
});
