module.exports = config => config;
