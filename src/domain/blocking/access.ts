/**
 * iOS has one Screen Time request and a system app picker. Android has two
 * permissions in Settings, and the app draws its own list.
 */
export type BlockingPlatform = 'ios' | 'android';

export type AccessStatus =
  'granted' | 'notDetermined' | 'denied' | 'needsUsageAccess' | 'needsOverlay';
