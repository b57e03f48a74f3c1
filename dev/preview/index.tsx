import { registerRootComponent } from 'expo';
import { useSyncExternalStore } from 'react';
import { enableScreens } from 'react-native-screens';
import { App } from '../../src/App';
import { ThemeProvider } from '../../src/theme';
import { PreviewDialogHost } from './PreviewDialogs';
import { previewPlatformServices } from './previewPlatformServices';
import { PreviewPushBanner } from './PreviewPushBanner';
import { FONT_SCALE_EVENT, PREVIEW_KEYS } from './previewSettings';

function subscribeToFontScale(listener: () => void) {
  window.addEventListener(FONT_SCALE_EVENT, listener);
  return () => window.removeEventListener(FONT_SCALE_EVENT, listener);
}

function getFontScale() {
  return Number(localStorage.getItem(PREVIEW_KEYS.fontScale) ?? 1);
}

function Preview() {
  const fontScale = useSyncExternalStore(subscribeToFontScale, getFontScale);
  return (
    <>
      <App platformServices={previewPlatformServices} fontScale={fontScale} />
      <ThemeProvider>
        {localStorage.getItem(PREVIEW_KEYS.arePushesHidden) !== 'true' && (
          <PreviewPushBanner />
        )}
        <PreviewDialogHost />
      </ThemeProvider>
    </>
  );
}

// On by default on phones. In a browser it hides inactive tabs.
enableScreens();

registerRootComponent(Preview);
