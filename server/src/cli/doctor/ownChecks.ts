/** Checks of the installation itself. */

import { createHash, type X509Certificate } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';

import { routes } from '@leeward/core/api/routes';

import { readKeyFile } from '@/platform/keys/keyFile';
import { certificateFor, expiryOf, publicHostOf, readIdentity } from '@/platform/tls/certificate';
import { isIssuedTo } from '@/platform/tls/localAuthority';
import { createHttpsClient, createTrust } from '@/platform/tls/outgoing';

import { type IFinding, type IInstallation } from './check';

const OPEN_TO_ALL = 0o007;

function pinOf({ publicKey }: X509Certificate): string {
    return createHash('sha256')
        .update(publicKey.export({ type: 'spki', format: 'der' }))
        .digest('base64');
}

export async function checkCertificate({ settings }: IInstallation): Promise<IFinding> {
    const { certificate } = readIdentity(await certificateFor(settings));
    const { daysLeft, isNear } = expiryOf(certificate);
    const host = publicHostOf(settings);

    if (!settings.certificate) {
        const detail =
            'It is Leeward’s own, which phones do not trust. Set LEEWARD_TLS_CERT_FILE and LEEWARD_TLS_KEY_FILE.';
        return { verdict: 'warning', detail };
    }
    if (daysLeft < 0) return { verdict: 'FAILED', detail: `It expired on ${certificate.validTo}. Renew it.` };
    if (isNear) return { verdict: 'warning', detail: `It expires on ${certificate.validTo}. Renew it.` };
    if (host && !isIssuedTo(certificate, host))
        return {
            verdict: 'warning',
            detail: `It is not for ${host}. Get one that is, unless a proxy serves that name.`,
        };
    return { verdict: 'ok', detail: `Valid until ${certificate.validTo}. Its key’s pin is ${pinOf(certificate)}` };
}

export async function checkPublicAddress({ settings }: IInstallation): Promise<IFinding> {
    const { publicUrl, extraCaFile } = settings;
    if (!publicUrl) return { verdict: 'warning', detail: 'Links will point at localhost. Set LEEWARD_PUBLIC_URL.' };

    const https = createHttpsClient(createTrust(extraCaFile, (await certificateFor(settings)).caFile));
    const { status, data } = await https.get<unknown>(publicUrl + routes.getHealth.path, { validateStatus: null });
    return routes.getHealth.reply.safeParse(data).success
        ? { verdict: 'ok', detail: `Leeward answers at ${publicUrl}.` }
        : {
              verdict: 'FAILED',
              detail: `Something else answers, with ${status}. Check LEEWARD_PUBLIC_URL and any proxy.`,
          };
}

export function checkKeyFiles({ settings: { masterKeyFile, operatorKeyFile, certificate } }: IInstallation): IFinding {
    if (!existsSync(masterKeyFile))
        return { verdict: 'warning', detail: `${masterKeyFile} is missing. Unless the database is new, put it back.` };

    const keyFiles = [masterKeyFile, operatorKeyFile].filter(existsSync);
    for (const file of keyFiles) readKeyFile(file);
    const exposed = keyFiles.concat(certificate?.keyFile ?? []).filter((file) => statSync(file).mode & OPEN_TO_ALL);
    return exposed.length > 0
        ? { verdict: 'warning', detail: `Other users of this machine have access. Run: chmod o= ${exposed.join(' ')}` }
        : { verdict: 'ok', detail: 'Well formed, and closed to other users.' };
}
