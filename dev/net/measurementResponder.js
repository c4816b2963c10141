export const measurementResponder = {};
