import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParamList } from './types';

/** Navigates from components that are mounted outside the navigator. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
