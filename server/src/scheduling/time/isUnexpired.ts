import { gt, isNull, or } from 'drizzle-orm';

import { instantPlaceholder } from '@/platform/database/queries';
import { timeClaims } from '@/scheduling/tables';

/** A proposal's claim stops counting when it expires, however late the job that removes it. */
export const isUnexpired = or(isNull(timeClaims.expiresAt), gt(timeClaims.expiresAt, instantPlaceholder('now')));
