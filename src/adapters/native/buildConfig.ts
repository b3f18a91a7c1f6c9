import { Platform } from 'react-native';
import Config from 'react-native-config';

function readVariable(namePrefix: string): string | null {
  return Config[`${namePrefix}_${Platform.OS.toUpperCase()}`]?.trim() || null;
}

/** Returns the values of .env.example for the current platform, or null for one that the build lacks. */
export function getBuildConfig() {
  return {
    mapsApiKey: readVariable('GOOGLE_MAPS_API_KEY'),
    oauthClientId: readVariable('GOOGLE_OAUTH_CLIENT_ID'),
    oauthRedirectUri: readVariable('GOOGLE_OAUTH_REDIRECT_URI'),
  };
}
