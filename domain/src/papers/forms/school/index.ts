export const schoolForms = {};
