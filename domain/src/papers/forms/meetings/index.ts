export const meetingForms = {};
