import Config from 'react-native-config';

export const SERVER_URL = (Config.SERVER_URL ?? 'http://localhost:8080').replace(/\/$/, '');
