import { Platform } from 'react-native';
import Config from 'react-native-config';

/** A value is null when the build was made without it. */
export interface BuildConfig {
  mapsApiKey: string | null;
  oauthClientId: string | null;
  oauthRedirectUri: string | null;
}

function readVariable(namePrefix: string): string | null {
  return Config[`${namePrefix}_${Platform.OS.toUpperCase()}`]?.trim() || null;
}

/** Returns the values of .env.example for the current platform. */
export function getBuildConfig(): BuildConfig {
  return {
    mapsApiKey: readVariable('GOOGLE_MAPS_API_KEY'),
    oauthClientId: readVariable('GOOGLE_OAUTH_CLIENT_ID'),
    oauthRedirectUri: readVariable('GOOGLE_OAUTH_REDIRECT_URI'),
  };
}
