import { type TCheck } from './check';
import { checkCertificate, checkKeyFiles, checkPublicAddress } from './ownChecks';
import { checkCrashReports, checkDatabase, checkGateway, checkMail, checkSms } from './peerChecks';
import { checkRelay } from './relayCheck';

/** By the names, and in the order, in which they are printed. */
export const checks: Record<string, TCheck> = {
    Certificate: checkCertificate,
    'Public address': checkPublicAddress,
    'Key files': checkKeyFiles,
    Database: checkDatabase,
    Mail: checkMail,
    SMS: checkSms,
    'Card gateway': checkGateway,
    'Crash reports': checkCrashReports,
    'Video relay': checkRelay,
};
