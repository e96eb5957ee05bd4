// After all tests: lets the server go.

module.exports = async () => globalThis.serverProcess.disconnect();
