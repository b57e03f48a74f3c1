import { Linking } from 'react-native';

import { buildCallUrl, buildDirectionsUrl } from '../utils/externalLinks';
import { formatCoordinates, type Coordinates } from '../utils/location';
import { formatPhone } from '../utils/phone';
import { useToast } from './Toast';

interface ExternalLinks {
  callPhone: (phone: string) => void;
  openDirections: (destination: Coordinates) => void;
}

/** Opens the dialer or the map app. When neither exists, a toast gives the number or the position. */
export function useExternalLinks(): ExternalLinks {
  const showToast = useToast();

  function openUrl(url: string, failureMessage: string) {
    Linking.openURL(url).catch(() => showToast(failureMessage, 'error'));
  }

  return {
    callPhone: phone =>
      openUrl(
        buildCallUrl(phone),
        `This device can’t make calls. Dial ${formatPhone(phone)}.`,
      ),
    openDirections: destination =>
      openUrl(
        buildDirectionsUrl(destination),
        `No map app opened. The position is ${formatCoordinates(destination)}.`,
      ),
  };
}
