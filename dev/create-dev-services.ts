import { isRunningInExpoGo } from 'expo';
import { Platform, Share } from 'react-native';
import { createDeviceServices } from '@/src/lib/services/device/create-device-services';
import { createHttpTranslatorApi } from '@/src/lib/services/http-translator-api';
import type { Services, TextSharer } from '@/src/lib/services/services';
import { browserServices, createBrowserFilePart } from './browser/browser-services';
import { getDevServerUrl } from './server-url';

const IS_BROWSER = Platform.OS === 'web';

const textSharer: TextSharer = {
  async shareText(text) {
    // react-native-share throws on import in Expo Go and in the browser.
    if (IS_BROWSER || isRunningInExpoGo()) return void (await Share.share({ message: text }));
    const { deviceTextSharer } = await import('@/src/lib/services/device/text-sharer');
    await deviceTextSharer.shareText(text);
  },
};

/** The real services and the real server, with stand-ins only for what this runtime lacks. */
export function createDevServices(): Services {
  return {
    ...createDeviceServices(),
    translatorApi: createHttpTranslatorApi(
      getDevServerUrl(),
      IS_BROWSER ? createBrowserFilePart : undefined,
    ),
    textSharer,
    ...(IS_BROWSER && browserServices),
  };
}
