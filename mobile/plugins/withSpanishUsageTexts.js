/** Adds to the Spanish wording of iOS's permission prompts. */
exports.withSpanishUsageTexts = (config, texts) => {
    const spanish = config.locales?.es;
    const es = { ...spanish, ios: { ...spanish?.ios, ...texts } };
    return { ...config, locales: { ...config.locales, es } };
};
