import { screen, waitFor } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { browserDocuments } from '@dev/browser/browserDocuments';
import { renderApp } from '@test/renderApp';
import { receiveUrl } from '@/shared/linking/incomingUrls';

const services = {
  documents: { ...browserDocuments, openDocument: () => new Promise<never>(() => {}) },
};

const listPresentations = () =>
  screen.UNSAFE_queryAllByType(ScreenStackItem).map(({ props }) => props.stackPresentation);

it('pushes the screen of an incoming file', async () => {
  await renderApp({ services });

  receiveUrl('file:///track.gpx');

  await waitFor(() => expect(listPresentations()).toEqual(['push', 'push']));
});

it('presents the screen of an incoming file as a contained modal above a modal', async () => {
  await renderApp({ services, page: { name: 'Paywall' } });

  receiveUrl('file:///track.gpx');

  await waitFor(() =>
    expect(listPresentations()).toEqual(['push', 'containedModal', 'containedModal'])
  );
});
