import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

export async function readSecret(key: string): Promise<string | null> {
  try {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  } catch {
    // Android can lose the keystore key that encrypted the item.
    return null;
  }
}

export async function writeSecret(key: string, value: string): Promise<void> {
  const result = await setGenericPassword(key, value, {
    service: key,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  if (!result) {
    throw new Error(`The keychain rejected key ${key}`);
  }
}

export async function removeSecret(key: string): Promise<void> {
  await resetGenericPassword({ service: key });
}
