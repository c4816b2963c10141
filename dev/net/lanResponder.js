export const lanResponder = {};
