export const deviceSamples = {};
