export const diagnosisScreens = {};
