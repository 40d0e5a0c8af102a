const { WebSocket } = require('undici');

const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

module.exports = class extends ReactNativeEnvironment {
  timers = [];
  isOver = false;

  async setup() {
    await super.setup();
    // React Native's own take over these globals.
    this.global.node = { fetch, Blob, FormData, URLSearchParams, WebSocket };
    // A phone ends a closed app's timers. Here its animations and caches would keep jest running.
    this.global.setTimeout = (...args) => {
      if (this.isOver) return undefined;
      this.timers.push(setTimeout(...args));
      return this.timers.at(-1);
    };
  }

  async teardown() {
    this.isOver = true;
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
