/** The origin in EXPO_PUBLIC_SERVER_URL, or null if it is not set. app.config.ts reads it too, so a bad one fails the build. */
export function readServerSetting(setting: string | undefined): string | null {
  const text = setting?.trim();
  if (!text) return null;
  const url = URL.canParse(text) ? new URL(text) : null;
  if (url && /^https?:$/.test(url.protocol) && url.href === `${url.origin}/`) return url.origin;
  throw new Error(
    'EXPO_PUBLIC_SERVER_URL must be the server’s address with no path, such as https://lists.example.org',
  );
}
