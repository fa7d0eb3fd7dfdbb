const { createAppConfig } = require('./nativeConfig');

const apiUrl = process.env.DUSTBOOK_API_URL;
if (!apiUrl?.startsWith('https://')) {
  throw new Error(
    `Set DUSTBOOK_API_URL to the https:// address of the Dustbook server. Its value is ${apiUrl}.`
  );
}

module.exports = createAppConfig(apiUrl.replace(/\/$/, ''));
