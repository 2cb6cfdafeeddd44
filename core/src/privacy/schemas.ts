import { z } from 'zod';

import { ROLES } from '../accounts/schemas';
import { id, instant } from '../api/fields';

export const DELETION_STATUSES = ['received', 'processing', 'done'] as const;

export const deletionRequestSchema = z
    .object({ id, userId: id, status: z.enum(DELETION_STATUSES), createdAt: instant })
    .meta({ id: 'DeletionRequest' });

export const openDeletionSchema = deletionRequestSchema.extend({
    role: z.enum(ROLES),
    displayName: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
});

export type TDeletionRequest = z.infer<typeof deletionRequestSchema>;
export type TOpenDeletion = z.infer<typeof openDeletionSchema>;
