import { Platform } from 'react-native';
import { getBuildConfig } from './buildConfig';

jest.mock('react-native-config', () => ({
  GOOGLE_MAPS_API_KEY_ANDROID: 'key',
  GOOGLE_MAPS_API_KEY_IOS: '',
  GOOGLE_OAUTH_CLIENT_ID_IOS: 'client',
  GOOGLE_OAUTH_REDIRECT_URI_IOS: 'app:/redirect',
}));

it.each([
  [
    'android',
    { mapsApiKey: 'key', oauthClientId: null, oauthRedirectUri: null },
  ],
  [
    'ios',
    {
      mapsApiKey: null,
      oauthClientId: 'client',
      oauthRedirectUri: 'app:/redirect',
    },
  ],
])(
  'returns the %s values, with null for empty and missing ones',
  (platform, expectedConfig) => {
    Platform.OS = platform;
    expect(getBuildConfig()).toEqual(expectedConfig);
  },
);
