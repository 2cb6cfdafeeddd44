import { Readable } from 'node:stream';

import { type TUser } from '@leeward/core/accounts/schemas';
import { localeOf } from '@leeward/core/text/languages';
import { toIso } from '@leeward/core/time/units';
import { eq } from 'drizzle-orm';
import { ZipFile } from 'yazl';

import { readUser } from '@/accounts/readUser';
import { type IContext } from '@/platform/context';
import { type TCall } from '@/platform/http/call';
import { sendStream } from '@/platform/http/sendStream';
import { findUpload, openImage } from '@/uploads/images';
import { uploads } from '@/uploads/tables';

import { renderPage } from './page';
import { PERSONAL_SECTIONS } from './personalSections';
import { RECORD_SECTIONS } from './recordSections';
import { type IReader, type ISection } from './section';
import { downloadText } from './text';
import { THREAD_SECTIONS } from './threadSections';

interface IImageFile {
    id: string;
    file: string;
    uses: string[];
    createdAt: string;
}

function readerFor(user: TUser): IReader {
    const format = new Intl.DateTimeFormat(localeOf(user.language), {
        timeZone: user.timeZone,
        dateStyle: 'long',
        timeStyle: 'short',
    });
    return {
        user,
        say: (key, values) => downloadText(user.language, key, values),
        when: (instant) => format.format(Date.parse(instant)),
    };
}

async function listImages({ db }: IContext, clientId: string): Promise<IImageFile[]> {
    const { id, format, uses, createdAt } = uploads;
    const rows = await db
        .select({ id, format, uses, createdAt })
        .from(uploads)
        .where(eq(uploads.clientId, clientId))
        .orderBy(createdAt);
    return rows.map((row) => ({
        id: row.id,
        file: `images/${row.id}.${row.format}`,
        uses: row.uses,
        createdAt: toIso(row.createdAt),
    }));
}

async function* bytesOf(context: IContext, id: string): AsyncGenerator<Buffer> {
    const upload = await findUpload(context, id);
    if (upload) yield await openImage(context, upload);
}

export async function downloadMyData(call: TCall<'downloadMyData'>): Promise<void> {
    const reader = readerFor(await readUser(call, call.caller.id));
    const madeAt = toIso(call.clock.now());
    const images = await listImages(call, call.caller.id);
    const sections: ISection[] = [
        ...(await Promise.all(
            [...PERSONAL_SECTIONS, ...RECORD_SECTIONS, ...THREAD_SECTIONS].map((read) => read(call, reader)),
        )),
        {
            name: 'images',
            data: images,
            blocks: images.map(({ file, createdAt }) => ({ heading: reader.when(createdAt), imageFile: file })),
        },
    ];
    const data = { madeAt, ...Object.fromEntries(sections.map((section) => [section.name, section.data])) };

    const zip = new ZipFile();
    zip.addBuffer(Buffer.from(renderPage(reader, sections, madeAt)), 'index.html');
    zip.addBuffer(Buffer.from(JSON.stringify(data, null, 2)), 'data.json');
    // One image at a time is read and decrypted, as the download reaches it.
    for (const { id, file } of images) {
        zip.addReadStream(
            Readable.from(bytesOf(call, id)).on('error', (error) => call.response.destroy(error)),
            file,
            { compress: false },
        );
    }
    zip.end();
    await sendStream(call.response.attachment('leeward-data.zip'), zip.outputStream);
}
