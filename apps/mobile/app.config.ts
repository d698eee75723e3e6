import type { ConfigContext, ExpoConfig } from "expo/config";

export default function withSettings({ config }: ConfigContext): Partial<ExpoConfig> {
  const { API_URL, EAS_BUILD, WEB_BASE_URL } = process.env;
  if (EAS_BUILD && !API_URL) {
    throw new Error("Set API_URL to your server's address, such as https://links.example.com.");
  }
  return {
    ...config,
    extra: { ...config.extra, apiUrl: API_URL },
    // Only the browser build has a base: in a phone build it would misplace the assets.
    experiments: { baseUrl: WEB_BASE_URL },
  };
}
