import {transformAsync} from '@babel/core';

const ANIMATED = /from 'react-native-(reanimated|worklets|gesture-handler)'/;

/** Without Babel's worklets plugin, the app's animations freeze in a production build, with no error. */
export function worklets(sourceDirectory) {
    return {
        name: 'worklets',
        enforce: 'pre',
        async transform(code, filename) {
            if (!filename.startsWith(sourceDirectory) || !ANIMATED.test(code)) {
                return null;
            }
            const result = await transformAsync(code, {
                filename,
                configFile: false,
                sourceMaps: true,
                parserOpts: {plugins: ['typescript', 'jsx']},
                plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
            });
            return {code: result.code, map: result.map};
        },
    };
}
