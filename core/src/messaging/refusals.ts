export const messagingRefusals = { thread_closed: 409, photo_not_accepted: 400 } as const;
