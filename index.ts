import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { AppRoot } from './src/app-root';
import { createDeviceServices } from './src/lib/services/device/create-device-services';
import { deviceTextSharer } from './src/lib/services/device/text-sharer';
import { createHttpTranslatorApi } from './src/lib/services/http-translator-api';
import type { Services } from './src/lib/services/services';

const apiUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const services: Services = {
  ...createDeviceServices(),
  translatorApi: createHttpTranslatorApi(apiUrl),
  textSharer: deviceTextSharer,
};

registerRootComponent(() => createElement(AppRoot, { services }));
