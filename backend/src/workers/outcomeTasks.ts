export const outcomeTasks = {};
