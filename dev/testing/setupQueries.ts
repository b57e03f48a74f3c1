import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

// Query observers are notified from a timer, which React's test mode cannot see.
notifyManager.setNotifyFunction(notify => void act(notify));
