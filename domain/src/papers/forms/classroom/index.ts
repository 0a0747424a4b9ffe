export const classroomForms = {};
