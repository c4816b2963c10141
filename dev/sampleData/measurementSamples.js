export const measurementSamples = {};
