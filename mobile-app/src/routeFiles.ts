// Alone in this file, because only Metro has `require.context` and tests must replace it.
export const routeFiles = require.context('../app', true, /\.tsx$/);
