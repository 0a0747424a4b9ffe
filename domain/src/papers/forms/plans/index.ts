export const planForms = {};
