export const journalRefusals = { entry_deleted: 410 } as const;
