export const scoringForms = {};
