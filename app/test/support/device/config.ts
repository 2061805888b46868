import {controls, provide} from './device';

/** The build's settings. `startApp` fills in SERVER_URL. */
export const config = controls(() => ({SERVER_URL: '', GOOGLE_MAPS_API_KEY: '', PUSH_GATEWAY: 'server'}));

provide('react-native-config', {default: config, Config: config});
