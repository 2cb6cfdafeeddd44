import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

/** Blanks the app among recent apps, which on Android stops screenshots too. Returns the function that undoes it. */
export function coverInSwitcher(): () => void {
    void preventScreenCaptureAsync();
    return () => void allowScreenCaptureAsync();
}
