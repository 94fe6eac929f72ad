import type { ConfigContext, ExpoConfig } from 'expo/config';

/** app.json, and for the web build alone a base URL: see tools/web/relocate.ts. */
export default ({ config }: ConfigContext): Partial<ExpoConfig> => ({
  ...config,
  experiments: { ...config.experiments, baseUrl: process.env.WEB_BASE_URL },
});
