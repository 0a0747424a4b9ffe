export const rosterForms = {};
