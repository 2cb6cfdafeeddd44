/** A working week reads from Monday. 0 is Sunday. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0] as const;
