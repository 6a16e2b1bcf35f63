import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { App, type AppDependencies } from '@/App';
import { createHttpRatesSource } from '@/features/rates/createHttpRatesSource';
import { asyncStorageSavedStore } from '@/features/saved/asyncStorageSavedStore';
import { nativeServices } from '@/shared/platform/nativeServices';

const dependencies: AppDependencies = {
  ...nativeServices,
  ratesSource: createHttpRatesSource(Constants.expoConfig?.extra?.ratesUrl),
  savedStore: asyncStorageSavedStore,
};

registerRootComponent(() => createElement(App, dependencies));
