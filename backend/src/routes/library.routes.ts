import {
  fetchFile,
  relabelFile,
  searchFiles,
  searchShelved,
  shelveFile,
  unshelveFile,
} from '../controllers/library.controller';
import { adminRoute, teacherRoute } from './route';

export const libraryRoutes = [
  teacherRoute('get', '/library-files', 'Search the file library', searchFiles),
  teacherRoute('get', '/library-files/:id/file', 'Download a file, filled in for you', fetchFile),
  adminRoute('get', '/admin/library-files', 'Search the library in both languages', searchShelved),
  adminRoute('post', '/admin/library-files', 'Upload a file to the library', shelveFile),
  adminRoute('patch', '/admin/library-files/:id', 'Retitle, move or tag a file', relabelFile),
  adminRoute('delete', '/admin/library-files/:id', 'Remove a file from the library', unshelveFile),
];
