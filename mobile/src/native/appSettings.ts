import { Linking } from 'react-native';

/** Opens Leeward's page in the phone's Settings. Undefined in a browser, whose settings no page can open. */
export const openAppSettings: (() => void) | undefined = () => void Linking.openSettings();
