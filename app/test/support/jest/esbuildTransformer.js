// For packages that Node cannot run as they are, but that hold no Flow. Babel would take a minute over them.
const {transformSync} = require('esbuild');

exports.process = (source, sourcefile) =>
    transformSync(source, {
        sourcefile,
        loader: /\.tsx?$/.test(sourcefile) ? sourcefile.split('.').pop() : 'jsx',
        jsx: 'automatic',
        format: 'cjs',
    });
