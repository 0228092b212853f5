const appConfig = require('@bluehour/mobile/app.config');

module.exports = (context) => {
  const config = appConfig(context);
  return { ...config, extra: { ...config.extra, devServicesUrl: process.env.DEV_SERVICES_URL } };
};
