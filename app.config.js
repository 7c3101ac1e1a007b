/** Adds the API's address to app.json. A release build fails here unless it is an HTTPS URL. */
module.exports = function configureApp({ config }) {
  const apiUrl = process.env.FERMATA_API_URL;
  const isRequired = process.env.NODE_ENV === 'production' || Boolean(apiUrl);
  if (isRequired && !(URL.canParse(apiUrl) && new URL(apiUrl).protocol === 'https:')) {
    throw new Error(`FERMATA_API_URL must be an https:// URL; got ${apiUrl}`);
  }
  return { ...config, extra: { apiUrl } };
};
