import {controls, provide} from './device';

export const locale = controls(() => ({language: 'en'}));

provide('react-native-localize', {getLocales: () => [{languageCode: locale.language}]});
