const OFFICE = 'application/vnd.openxmlformats-officedocument';

const MEDIA_TYPES = new Map([
  ['docx', `${OFFICE}.wordprocessingml.document`],
  ['xlsx', `${OFFICE}.spreadsheetml.sheet`],
  ['pptx', `${OFFICE}.presentationml.presentation`],
  ['doc', 'application/msword'],
  ['xls', 'application/vnd.ms-excel'],
  ['odt', 'application/vnd.oasis.opendocument.text'],
  ['pdf', 'application/pdf'],
  ['zip', 'application/zip'],
  ['png', 'image/png'],
  ['jpg', 'image/jpeg'],
  ['jpeg', 'image/jpeg'],
]);

/** Text files go as plain bytes too: mail may rewrite the line ends of a `text/*` part. */
export const mediaTypeOf = (extension: string): string =>
  MEDIA_TYPES.get(extension) ?? 'application/octet-stream';
