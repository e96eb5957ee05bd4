// Before all tests: starts the server, and tells the app where it is.

const { fork } = require('node:child_process');

module.exports = async () => {
  const server = fork(require.resolve('./serverProcess.mts'), { execArgv: ['--import', 'tsx'] });
  globalThis.serverProcess = server;
  const settings = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', () => reject(new Error('The test server did not start')));
  });
  Object.assign(process.env, settings);
};
