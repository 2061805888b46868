// The cast comes first: it keeps the real fetch, which the network mock then replaces.
export * from '../../../server/test/support/cast';
import './device/maps';
import './device/timers';
import './device/views';

export * from './app';
export * from './device/appState';
export * from './device/backButton';
export * from './device/backgroundFetch';
export * from './device/config';
export * from './device/crashlytics';
export * from './device/geolocation';
export * from './device/imagePicker';
export * from './device/keychain';
export * from './device/linking';
export * from './device/locale';
export * from './device/network';
export * from './device/notifee';
export * from './device/passkey';
export * from './device/share';
export * from './device/storage';
export * from './device/unifiedPush';
export * from './server';
export * from './user';
