import { AppState, type AppStateStatus } from 'react-native';
import { runSteps, type Steps } from '@/shared/lib/steps';
import { disableTimeSlicingInBackground } from './backgroundSteps';

let completedStepCount: number;

function* createLongSteps(): Steps<void> {
  for (completedStepCount = 1; completedStepCount < 3; completedStepCount++) {
    jest.advanceTimersByTime(1000);
    yield;
  }
}

function launchApp(appState: AppStateStatus) {
  AppState.currentState = appState;
  disableTimeSlicingInBackground();
}

function changeAppState(appState: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](appState);
}

// No timer fires during a pause, as in Android's background.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.runAllTimersAsync());

it('completes steps in a process that starts in the background', async () => {
  launchApp('background');

  await runSteps(createLongSteps());

  expect(completedStepCount).toBe(3);
});

it('completes paused steps when the app enters the background', async () => {
  launchApp('active');
  const completion = runSteps(createLongSteps());

  changeAppState('background');
  await completion;

  expect(completedStepCount).toBe(3);
});

it('pauses steps again in the foreground', () => {
  launchApp('background');
  changeAppState('active');

  void runSteps(createLongSteps());

  expect(jest.getTimerCount()).toBe(1);
});
