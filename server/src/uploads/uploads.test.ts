import { randomBytes, randomUUID } from 'node:crypto';
import { crc32 } from 'node:zlib';

import { DAY, HOUR } from '@leeward/core/time/units';
import { MAX_IMAGE_BYTES, MAX_UPLOADS_KEPT, MAX_UPLOADS_PER_DAY } from '@leeward/core/uploads/policy';
import { outcomeOf } from '@leeward/test/support/api';
import { openClinic, START } from '@leeward/test/support/clinic';
import { formWith, plainPicture, uploadPhoto } from '@leeward/test/support/images';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { clientKeys } from '@/platform/keys/tables';
import { inTransaction } from '@/platform/transaction';

import { attachUpload } from './attach';
import { uploads } from './tables';

const clinic = await openClinic();
const { db } = clinic.context;

const noise = sharp(randomBytes(200 * 200 * 3), { raw: { width: 200, height: 200, channels: 3 } });
const JPEG = await noise.clone().jpeg().toBuffer();
const PNG = await noise.clone().png().toBuffer();

const send = (client, file, ...naming) => client.createUpload({ body: formWith(file, ...naming) });
const download = (caller, { url }) => caller.http.get(url, { responseType: 'arraybuffer' });
const statusFor = async (caller, upload) => (await download(caller, upload)).status;
const padded = (length) => Buffer.concat([JPEG], length);

function pngClaiming(side) {
    const file = Buffer.from(PNG);
    file.writeUInt32BE(side, 16);
    file.writeUInt32BE(side, 20);
    file.writeUInt32BE(crc32(file.subarray(12, 29)), 29);
    return file;
}

function fill(client, count, createdAt) {
    const row = () => ({
        id: randomUUID(),
        clientId: client.id,
        format: 'png',
        image: Buffer.alloc(1),
        uses: ['message'],
        createdAt,
    });
    return db.insert(uploads).values(Array.from({ length: count }, row));
}

test('a photo taken sideways comes back upright and smaller, without its place, camera or appended bytes', async () => {
    const client = await clinic.client();
    const redOnTheLeft = plainPicture(3000, 1500, 'blue').extend({ left: 1096, background: 'red' });
    const photo = await redOnTheLeft
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD0: { Make: 'Telltale' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 44/1 54/1' } })
        .jpeg()
        .toBuffer();
    expect(photo.includes('Telltale')).toBe(true);

    const { data, headers } = await download(
        client,
        await send(client, Buffer.concat([photo, Buffer.from('Telltale')])),
    );

    const { width, height, exif, icc, xmp, orientation } = await sharp(data).metadata();
    expect({ width, height, exif, icc, xmp, orientation }).toEqual({ width: 750, height: 2048 });
    const [red, , blue] = await sharp(data).extract({ left: 740, top: 5, width: 1, height: 1 }).raw().toBuffer();
    expect(red - blue).toBeGreaterThan(200);
    expect(data.includes('Telltale')).toBe(false);
    expect(headers).toMatchObject({ 'content-type': 'image/jpeg', 'cache-control': 'no-store' });
});

test('the real type counts, whatever the file is called', async () => {
    const client = await clinic.client();
    const upload = await send(client, PNG, '../card.pdf', 'application/pdf');
    expect((await download(client, upload)).headers['content-type']).toBe('image/png');
});

test.each([
    ['text renamed to .jpg', () => Buffer.from('Dear clinic'), '415 image_wrong_type'],
    ['an SVG renamed to .jpg', () => Buffer.from('<svg width="9" height="9"/>'), '415 image_wrong_type'],
    ['a GIF renamed to .jpg', () => plainPicture().gif().toBuffer(), '415 image_wrong_type'],
    ['an empty file', () => Buffer.alloc(0), '415 image_wrong_type'],
    ['a JPEG cut off in its header', () => JPEG.subarray(0, 20), '422 image_damaged'],
    ['a JPEG cut off half way', () => JPEG.subarray(0, JPEG.length / 2), '422 image_damaged'],
    ['a PNG cut off half way', () => PNG.subarray(0, PNG.length / 2), '422 image_damaged'],
    ['a small file of 2,500 megapixels', () => pngClaiming(50_000), '413 image_too_many_pixels'],
    ['exactly 10 MB', () => padded(MAX_IMAGE_BYTES), 'ok'],
    ['a byte over 10 MB', () => padded(MAX_IMAGE_BYTES + 1), '413 image_too_large'],
    ['12 MB', () => padded(12 * 1024 * 1024), '413 image_too_large'],
])('%s', async (_, makeFile, expected) => {
    const client = await clinic.client();
    expect(await outcomeOf(send(client, await makeFile()))).toBe(expected);
    expect(await db.$count(uploads, eq(uploads.clientId, client.id))).toBe(expected === 'ok' ? 1 : 0);
});

test('a request without its one file says where the file belongs', async () => {
    const client = await clinic.client();
    const misnamed = new FormData();
    misnamed.append('photo', new Blob([JPEG]), 'photo.jpg');
    const cutOff = {
        body: '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nab',
        headers: { 'Content-Type': 'multipart/form-data; boundary=x' },
    };

    for (const request of [{}, { body: { file: 'photo' } }, { body: misnamed }, cutOff])
        expect(await outcomeOf(client.createUpload(request))).toBe('400 image_missing');
});

test('only its owner sees a photo, and the operator once it is an insurance card', async () => {
    const provider = await clinic.provider();
    const client = await clinic.client(provider);
    const callers = [client, clinic.operator, provider, await clinic.client(provider), clinic.anyone];
    const upload = await uploadPhoto(client);
    const statuses = () => Promise.all(callers.map((caller) => statusFor(caller, upload)));

    expect(await statuses()).toEqual([200, 404, 404, 404, 401]);
    await client.saveCardSide({ body: { side: 'front', uploadId: upload.id } });
    expect(await statuses()).toEqual([200, 200, 404, 404, 401]);
});

test('a photo is stored sealed, and is gone with the personal key', async () => {
    const client = await clinic.client();
    const upload = await send(client, PNG);

    const [{ image }] = await db.select().from(uploads).where(eq(uploads.id, upload.id));
    expect(Buffer.from(image).includes(PNG.subarray(0, 16))).toBe(false);
    await db.update(clientKeys).set({ personal: null }).where(eq(clientKeys.clientId, client.id));
    expect(await statusFor(client, upload)).toBe(404);
});

test('a repeat with the same key keeps one photo, and that key with another photo is refused', async () => {
    const client = await clinic.client();
    const sendWithKey = (file) => client.createUpload({ body: formWith(file), key: 'once' });

    const [first, second] = await Promise.all([sendWithKey(JPEG), sendWithKey(JPEG)]);

    expect(second).toEqual(first);
    expect(await outcomeOf(sendWithKey(PNG))).toBe('422 idempotency_key_reused');
    expect(await db.$count(uploads, eq(uploads.clientId, client.id))).toBe(1);
});

test('the daily quota holds in a race and clears after a day, and the total one stays', async () => {
    const client = await clinic.client();
    await fill(client, MAX_UPLOADS_PER_DAY - 1, START);

    const outcomes = await Promise.all([1, 2, 3].map(() => outcomeOf(uploadPhoto(client))));
    expect(outcomes.sort()).toEqual(['429 too_many_uploads', '429 too_many_uploads', 'ok']);

    await clinic.advance(DAY);
    await fill(client, MAX_UPLOADS_KEPT - MAX_UPLOADS_PER_DAY - 1, START);
    expect(await outcomeOf(uploadPhoto(client))).toBe('ok');
    expect(await outcomeOf(uploadPhoto(client))).toBe('409 uploads_full');
});

test('after a day, tidying removes the photos that nothing shows', async () => {
    const client = await clinic.client();
    const photos = await Promise.all([1, 2, 3, 4].map(() => uploadPhoto(client)));
    const [, replaced, replacedButInThread, present] = photos;
    await inTransaction(clinic.context, (tx) => attachUpload(tx, client.id, replacedButInThread.id, 'message'));
    for (const { id } of [replaced, replacedButInThread, present])
        await client.saveCardSide({ body: { side: 'front', uploadId: id } });
    const statusesAfter = async (time) => {
        await clinic.advance(time);
        await clinic.standIn.server.tidy();
        return Promise.all(photos.map((photo) => statusFor(client, photo)));
    };

    expect(await statusesAfter(23 * HOUR)).toEqual([200, 200, 200, 200]);
    expect(await statusesAfter(HOUR)).toEqual([404, 404, 200, 200]);
});
