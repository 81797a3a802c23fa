/**
 * Adds the settings that differ between developers to app.json. Expo also reads them from `.env.local`.
 *
 * @param {import('expo/config').ConfigContext} context
 */
module.exports = ({ config }) => ({
  ...config,
  ios: { ...config.ios, appleTeamId: process.env.APPLE_TEAM_ID },
});
