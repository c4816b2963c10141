export const lookupResponder = {};
