module.exports = function stopSharedServer() {
  globalThis.sharedServerProcess.disconnect();
};
