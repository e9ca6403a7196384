import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { AppRoot } from './src/app-root';
import { createNativeServices } from './src/native/create-native-services';
import { archiveUserDatabase } from './src/native/database/archive-user-database';
import { retainSplashScreen, systemUi } from './src/native/system-ui';
import { registerAndroidWidgetTask } from './src/native/widgets/android-widget-task';

function PhoneApp(): ReactElement {
  return createElement(AppRoot, { createServices: createNativeServices, archiveUserDatabase, systemUi });
}

retainSplashScreen();
registerRootComponent(PhoneApp);
registerAndroidWidgetTask();
