import type { PlatformServices } from '../../src/platform/PlatformServices';
import { previewAudio } from './previewAudio';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { previewDialogs } from './PreviewDialogs';
import { PreviewMap } from './PreviewMap';
import { previewNotifications } from './previewNotifications';
import { PreviewSafeAreaProvider } from './PreviewSafeAreaProvider';
import { PREVIEW_KEYS, SECURE_STORAGE_PREFIX } from './previewSettings';

export const previewPlatformServices: PlatformServices = {
  MapView:
    localStorage.getItem(PREVIEW_KEYS.isMapMissing) === 'true'
      ? null
      : PreviewMap,
  DateTimePicker: PreviewDateTimePicker,
  SafeAreaProvider: PreviewSafeAreaProvider,
  notifications: previewNotifications,
  dialogs: previewDialogs,
  audio: previewAudio,
  secureStorage: {
    getItem: async key => localStorage.getItem(SECURE_STORAGE_PREFIX + key),
    setItem: async (key, value) =>
      localStorage.setItem(SECURE_STORAGE_PREFIX + key, value),
    removeItem: async key =>
      localStorage.removeItem(SECURE_STORAGE_PREFIX + key),
  },
  links: {
    /** `?link=kinbell://join/CODE` stands for the link that launched the app. */
    addLinkListener: listener => {
      const launchUrl = new URLSearchParams(location.search).get('link');
      if (launchUrl) {
        listener(launchUrl);
      }
      return () => undefined;
    },
  },
};
