import { JPEG_QUALITY, MAX_IMAGE_EDGE } from '@leeward/core/uploads/policy';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { discardPhoto } from './photoFiles';

export type TPhotoSource = 'camera' | 'library';

/** The library needs no permission: the phone's own picker hands over the one chosen photo. */
export async function askToUse(source: TPhotoSource): Promise<boolean> {
    return source === 'library' || (await requestCameraPermissionsAsync()).granted;
}

/** The address of the app's copy of the photo, or nothing when the user backed out. */
export async function choosePhoto(source: TPhotoSource): Promise<string | undefined> {
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launch({ mediaTypes: ['images'], quality: 1 });
    return assets?.[0]?.uri;
}

/** Replaces a photo in any format that the phone reads, HEIC included, with a JPEG small enough to send. */
export async function shrinkPhoto(uri: string): Promise<string> {
    const context = ImageManipulator.manipulate(uri);
    try {
        // The picker's own figures can be those of the sensor, from before the photo was turned upright.
        const original = await context.renderAsync();
        const { width, height } = original;
        if (Math.max(width, height) > MAX_IMAGE_EDGE)
            context.resize(width > height ? { width: MAX_IMAGE_EDGE } : { height: MAX_IMAGE_EDGE });
        const image = await context.renderAsync();
        const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY / 100 });
        original.release();
        image.release();
        return saved.uri;
    } finally {
        context.release();
        discardPhoto(uri);
    }
}
