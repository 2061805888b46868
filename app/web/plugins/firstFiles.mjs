import {transformAsync} from '@babel/core';
import importEachPart from 'babel-plugin-react-native-web';

const APP_CHUNK = 'app';

function staticImportsOf(entry, context) {
    const ids = new Set([entry]);
    ids.forEach(id => context.getModuleInfo(id)?.importedIds.forEach(imported => ids.add(imported)));
    return ids;
}

/**
 * On a slow network, each file before the first screen costs a round trip, and compresses less well alone. So there are
 * two, which the page asks for together: its own script, and all that `appEntry` imports.
 */
export function firstFiles(appEntry) {
    let appModules;
    const groups = [
        {name: 'start', tags: ['$initial']},
        {
            debugName: APP_CHUNK,
            name: (id, context) => ((appModules ??= staticImportsOf(appEntry, context)).has(id) ? APP_CHUNK : null),
        },
    ];
    return {
        name: 'firstFiles',
        config: () => ({build: {rolldownOptions: {output: {codeSplitting: {groups}}}}}),
        // Through the library's index, every part that some screen uses would count as imported by the first.
        async transform(code, filename) {
            if (!/from ['"]react-native['"]/.test(code)) {
                return null;
            }
            const result = await transformAsync(code, {
                filename,
                configFile: false,
                sourceMaps: true,
                plugins: [importEachPart],
            });
            return {code: result.code, map: result.map};
        },
        transformIndexHtml: {
            order: 'post',
            handler(_html, {bundle}) {
                const {fileName} = Object.values(bundle).find(({name}) => name === APP_CHUNK);
                const attrs = {rel: 'modulepreload', crossorigin: true, fetchpriority: 'low', href: `/app/${fileName}`};
                return [{tag: 'link', attrs, injectTo: 'head'}];
            },
        },
    };
}
