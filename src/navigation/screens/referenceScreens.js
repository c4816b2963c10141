export const referenceScreens = {};
