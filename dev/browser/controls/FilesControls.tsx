import { Asset } from 'expo-asset';
import type { ReactElement } from 'react';
import { receiveUrl } from '@/shared/linking/incomingUrls';
import sampleFile from '../../samples/tamrout-valley-ride.gpx';
import { CONTENT_URL_PREFIX } from '../browserDocuments';

function openSampleFile(): void {
  receiveUrl(CONTENT_URL_PREFIX + Asset.fromModule(sampleFile).uri);
}

export default function FilesControls(): ReactElement {
  return (
    <>
      <h2>Files</h2>
      <button onClick={openSampleFile}>Open the sample GPX with Dustbook</button>
    </>
  );
}
