import { LIBRARY_CATEGORIES } from '@divit/domain/library/libraryFile';

/** Puts a small file into the library for each title, in one statement. */
export async function shelveMany(server, titles) {
  await server.query(
    `insert into library_files
       (id, title, title_en, description, description_en, category, tags, tags_en, extension, size_bytes, personalised, content)
     select gen_random_uuid(), title, '', title || ' için hazırlanmış, okul yönetimine sunulacak belge.', '',
       ($2::text[])[1 + place % cardinality($2::text[])], '{örnek,belge}', '{}', 'pdf', 4, false, '%PDF'
     from unnest($1::text[]) with ordinality as given(title, place)`,
    [titles, LIBRARY_CATEGORIES],
  );
  await server.query('update library_revision set tag = gen_random_uuid()');
}
