import { formWith, plainPicture, uploadPhoto } from '../../../support/images';
import { MARKER } from '../../../support/marker';
import { ANY_CLIENT, type TRouteCases } from '../routeCase';

export const cases: TRouteCases = {
    createUpload: {
        allowed: ANY_CLIENT,
        async arrange() {
            const photo = plainPicture().withExif({ IFD0: { ImageDescription: MARKER } });
            return { body: formWith(await photo.jpeg().toBuffer(), `${MARKER}.jpg`) };
        },
    },
    getUpload: {
        allowed: ['owner'],
        arrange: async ({ owner }) => ({ params: { id: (await uploadPhoto(owner)).id } }),
    },
};
