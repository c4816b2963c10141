export const diagnosisResponder = {};
