/** Without these, Expo calls home, advertises itself over Bonjour and downloads a DevTools binary. */
const offline = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
  EXPO_NO_WEB_SETUP: '0',
  BROWSER: 'none',
};

/** The arguments for `spawn` or `execFile` that run Expo's CLI on this folder. */
export function expoCommand(args: string[], env: Record<string, string> = {}) {
  const options = { cwd: __dirname, env: { ...process.env, ...offline, ...env } };
  return [process.execPath, [require.resolve('expo/bin/cli'), ...args], options] as const;
}
