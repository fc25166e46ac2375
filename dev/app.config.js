const { expo } = require('../client/app.json');

module.exports = expo;
