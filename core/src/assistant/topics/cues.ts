/** How much each kind of cue says about a topic. Each kind counts once. */
export const WEIGHTS = [
    // Settles it even when another topic is named: "the fee to cancel" is not about prices.
    ['decisive', 8],
    // Names the topic.
    ['clear', 4],
    // Enough only when nothing clearer was said.
    ['hint', 2],
    // Manners, which give way to any question.
    ['courtesy', 1],
] as const;

export type TCues = Partial<Record<(typeof WEIGHTS)[number][0], string>>;
