import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withAndroidManifest, withInfoPlist } from 'expo/config-plugins';

/** Runs only as a native project is made. Both systems keep a released app from plain HTTP. */
function checkServerAddress<Mod>(mod: Mod): Mod {
  if (!/^https:\/\/[^\s/]+\/?$/.test(process.env.EXPO_PUBLIC_SERVER_URL ?? ''))
    throw new Error('Set EXPO_PUBLIC_SERVER_URL to the server’s address, such as https://talaan.example.');
  return mod;
}

export default ({ config }: ConfigContext) => {
  // The phone app drops an offline copy that another build stored.
  const stamped = { ...(config as ExpoConfig), extra: { builtAt: new Date().toISOString() } };
  return withInfoPlist(withAndroidManifest(stamped, checkServerAddress), checkServerAddress);
};
