const createMetroConfig = require('@porchlight/mobile/createMetroConfig');

module.exports = createMetroConfig(__dirname);
