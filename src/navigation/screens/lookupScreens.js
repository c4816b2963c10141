export const lookupScreens = {};
