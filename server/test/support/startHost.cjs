// The global set-up of Jest and Playwright. Loading the server's code for each test would cost more than most tests do.
const {fork} = require('node:child_process');
const {join} = require('node:path');

module.exports = async function startHost() {
    const host = fork(join(__dirname, 'hostMain.ts'), {execArgv: ['--import', 'tsx']});
    process.env.TEST_SERVER_HOST = await new Promise((resolve, reject) => {
        host.on('message', resolve).on('exit', () => reject(new Error('The host of the test servers exited')));
    });
    // It ends by itself when this process does.
    host.unref();
    host.channel.unref();
};
