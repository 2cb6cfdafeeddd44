import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

import { Button } from '@/components/ui';
import { usePhotoUpload } from '@/hooks/photos/usePhotoUpload';

import { PhotoStatus } from './PhotoStatus';
import { PrivateImage } from './PrivateImage';
import { fakeApi, noReply, refusal, renderSignedIn } from '../../../../test/app/renderSignedIn';

const mockCache = new Set();

jest.mock('expo-image-picker', () => ({
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
    File: jest.fn((uri) => ({ exists: mockCache.has(uri), delete: () => mockCache.delete(uri) })),
}));

const UPLOAD = { id: 'photo-1', url: '/uploads/photo-1' };
const onUploaded = jest.fn();
const resize = jest.fn();

function cached(name) {
    mockCache.add(`file:///cache/${name}`);
    return { uri: `file:///cache/${name}` };
}
const saveAsync = jest.fn(async () => cached('small.jpg'));

function Sender() {
    const photo = usePhotoUpload({ onUploaded });
    return (
        <>
            <Button label="Camera" onPress={() => photo.pick('camera')} />
            <PhotoStatus photo={photo} />
        </>
    );
}

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));

async function takePhoto(createUpload = () => UPLOAD) {
    const api = fakeApi({ createUpload });
    await renderSignedIn(Sender);
    await press('Camera');
    return api;
}

beforeEach(() => {
    jest.clearAllMocks();
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    for (const launch of [launchCameraAsync, launchImageLibraryAsync])
        launch.mockImplementation(async () => ({ assets: [cached('IMG_1.HEIC')] }));
    const release = jest.fn();
    const renderAsync = async () => ({ width: 3024, height: 4032, saveAsync, release });
    ImageManipulator.manipulate.mockReturnValue({ resize, renderAsync, release });
});

it('sends a large HEIC photo as a small JPEG, and leaves neither on the phone', async () => {
    await takePhoto();

    await waitFor(() => expect(onUploaded).toHaveBeenCalledWith(UPLOAD));
    expect(resize).toHaveBeenCalledWith({ height: 2048 });
    expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
    await waitFor(() => expect([...mockCache]).toEqual([]));
});

it('keeps a photo whose reply was lost, and sends it again under the same key', async () => {
    const api = await takePhoto(jest.fn(() => UPLOAD).mockImplementationOnce(noReply));
    await screen.findByText('Your photo wasn’t sent');
    expect([...mockCache]).toEqual(['file:///cache/small.jpg']);

    await press('Retry');

    await waitFor(() => expect(onUploaded).toHaveBeenCalledTimes(1));
    const [first, second] = api.calls('createUpload').map(({ headers }) => headers['Idempotency-Key']);
    expect([first, second]).toEqual([expect.any(String), first]);
});

it('gives the reason for a refusal, and no Retry', async () => {
    await takePhoto(() => refusal('image_damaged', 'That photo is damaged.'));
    expect(await screen.findByText('That photo is damaged.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('explains a refused camera, with the way to Settings and to the library', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await takePhoto();

    await press('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    await press('Use a saved photo');
    await waitFor(() => expect(onUploaded).toHaveBeenCalled());
    expect(launchCameraAsync).not.toHaveBeenCalled();
});

it('fetches an image with the user’s token, and shows it from memory alone', async () => {
    const api = fakeApi({ getUpload: () => new Uint8Array([0xff, 0xd8, 0xff]).buffer });
    await renderSignedIn(() => <PrivateImage url={UPLOAD.url} label="Card" />);

    await screen.findByLabelText('Card');
    expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
        source: { uri: 'data:image/jpeg;base64,/9j/' },
        cachePolicy: 'none',
    });
    expect(api.calls('getUpload')).toMatchObject([
        { params: { id: 'photo-1' }, headers: { Authorization: 'Bearer access-1' } },
    ]);
});
