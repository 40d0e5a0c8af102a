const { fork } = require('node:child_process');

/** One practice shop for the whole run. It stops by itself when jest does. */
module.exports = async function startShop() {
  const shop = fork(require.resolve('./shop-process.mts'), { execArgv: ['--import', 'tsx'] });
  process.env.PRACTICE_SHOP = await new Promise((resolve, reject) => {
    shop.once('message', resolve);
    shop.once('exit', () => reject(new Error('The practice shop did not start.')));
  });
  shop.unref();
  shop.channel.unref();
};
