import type { Controller } from '../controllers/controller';

export type Access = 'anyone' | 'teacher' | 'admin';
export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type ApiRoute = Controller & {
  access: Access;
  method: Method;
  path: string;
  summary: string;
};

const openTo =
  (access: Access) =>
  (method: Method, path: string, summary: string, controller: Controller): ApiRoute => ({
    ...controller,
    access,
    method,
    path,
    summary,
  });

export const openRoute = openTo('anyone');
export const teacherRoute = openTo('teacher');
export const adminRoute = openTo('admin');
