import { definitionOf, RECORD_KINDS, type RecordKind } from '@divit/domain/records/catalogue';
import { recordControllers } from '../controllers/records.controller';
import { synchronise } from '../controllers/sync.controller';
import { teacherRoute, type ApiRoute } from './route';

function routesOf(kind: RecordKind): ApiRoute[] {
  const { list, read, create, update, remove, put, clear } = recordControllers(kind);
  const listing = teacherRoute('get', `/${kind}`, `List ${kind}`, list);
  if (definitionOf(kind).cellKey) {
    return [
      listing,
      teacherRoute('put', `/${kind}`, `Set one cell of ${kind}`, put),
      teacherRoute('delete', `/${kind}`, `Clear one cell of ${kind}`, clear),
    ];
  }
  return [
    listing,
    teacherRoute('post', `/${kind}`, `Add to ${kind}`, create),
    teacherRoute('get', `/${kind}/:id`, `Read one of ${kind}`, read),
    teacherRoute('patch', `/${kind}/:id`, `Change one of ${kind}`, update),
    teacherRoute('delete', `/${kind}/:id`, `Delete one of ${kind}, with all under it`, remove),
  ];
}

export const recordRoutes = [
  teacherRoute(
    'post',
    '/sync',
    'Send queued changes and fetch the buckets that differ',
    synchronise,
  ),
  ...RECORD_KINDS.flatMap(routesOf),
];
