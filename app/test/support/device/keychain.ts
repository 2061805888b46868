import {controls, provide} from './device';

export const keychain = controls(() => ({secret: null as string | null}));

provide('react-native-keychain', {
    ACCESSIBLE: {},
    getGenericPassword: async () => keychain.secret !== null && {password: keychain.secret},
    setGenericPassword: async (_user, secret) => void (keychain.secret = secret),
    resetGenericPassword: async () => void (keychain.secret = null),
});
