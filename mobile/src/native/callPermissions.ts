import { Camera } from 'expo-camera';

/** Asks for the camera and the microphone, and says whether both were given. */
export async function askForCallPermissions(): Promise<boolean> {
    const camera = await Camera.requestCameraPermissionsAsync();
    const microphone = await Camera.requestMicrophonePermissionsAsync();
    return camera.granted && microphone.granted;
}

/** Never prompts. */
export async function hasCallPermissions(): Promise<boolean> {
    const answers = await Promise.all([Camera.getCameraPermissionsAsync(), Camera.getMicrophonePermissionsAsync()]);
    return answers.every(({ granted }) => granted);
}
