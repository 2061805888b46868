// Metro's own transformer, except that it compiles a file once for both platforms where the result must be the same:
// Metro uses the platform only to inline Platform.OS and Platform.select, and to find an asset's files.
const os = require('node:os');
const path = require('node:path');
const {FileStore, stableHash} = require('metro-cache');
const worker = require('metro-transform-worker');

const store = new FileStore({root: path.join(os.tmpdir(), 'metro-cache')});
let toolsKey;

const mayReadPlatform = code => /\bPlatform\b/.test(code) && /\b(OS|select)\b/.test(code);

async function transform(config, projectRoot, filename, source, options) {
    const compile = () => worker.transform(config, projectRoot, filename, source, options);
    if (options.type === 'asset' || mayReadPlatform(source.toString())) {
        return compile();
    }
    toolsKey ??= worker.getCacheKey(config, {projectRoot});
    const key = stableHash([toolsKey, filename, source.toString(), {...options, platform: null}]);
    const shared = await store.get(key);
    if (shared) {
        return shared;
    }
    const result = await compile();
    await store.set(key, result);
    return result;
}

module.exports = {getCacheKey: worker.getCacheKey, transform};
