export const pupilForms = {};
