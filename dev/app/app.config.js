const config = require('@porchlight/mobile/app.config');

module.exports = { ...config, name: 'Porchlight Dev' };
