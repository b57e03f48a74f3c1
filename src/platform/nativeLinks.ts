import * as Linking from 'expo-linking';
import type { LinkService } from './PlatformServices';

export const nativeLinks: LinkService = {
  addLinkListener: listener => {
    const launchUrl = Linking.getLinkingURL();
    if (launchUrl) {
      listener(launchUrl);
    }
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
