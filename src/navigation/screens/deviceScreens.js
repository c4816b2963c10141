export const deviceScreens = {};
