import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { PreviewFrame } from './panel/preview-frame';
import { archiveUserDatabase } from './stand-ins/browser-sqlite-driver';
import { browserSystemUi, createPreviewServices } from './stand-ins/preview-services';
import { AppRoot } from '../src/app-root';

function PreviewApp(): ReactElement {
  return (
    <PreviewFrame>
      <AppRoot
        createServices={createPreviewServices}
        archiveUserDatabase={archiveUserDatabase}
        systemUi={browserSystemUi}
      />
    </PreviewFrame>
  );
}

registerRootComponent(PreviewApp);
