import { App, type AppDependencies } from '@/App';
import { asyncStorageSavedStore } from '@/features/saved/asyncStorageSavedStore';
import { nativeServices } from '@/shared/platform/nativeServices';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { browserServices } from './browserServices';
import { createFakeRatesSource, parseResponseNames } from './fakeRatesSource';
import { installPreviewStyles } from './previewStyles';

const isBrowser = Platform.OS === 'web';
const queryResponses = isBrowser ? new URLSearchParams(window.location.search).get('rates') : null;
const responseList = queryResponses ?? process.env.EXPO_PUBLIC_FAKE_RATES ?? 'offline,published';

const dependencies: AppDependencies = {
  ...(isBrowser ? browserServices : nativeServices),
  ratesSource: createFakeRatesSource(parseResponseNames(responseList)),
  savedStore: asyncStorageSavedStore,
};

if (isBrowser) installPreviewStyles();
registerRootComponent(() => createElement(App, dependencies));
