import { formatsFor } from '@divit/domain/requests/letter';
import type { RequestType } from '@divit/domain/requests/request';
import { asciiFileName, fileNamer, inAscii, splitFileName } from '@divit/domain/text/fileNames';
import type { Backend } from '../backend';
import { mediaTypeOf } from '../files/mediaTypes';
import { attachLibraryFiles, type LibraryAttachment } from '../services/libraryParcel.service';

async function libraryAttachments(backend: Backend, contents: string) {
  // Two titles may differ only in letters that ASCII lacks.
  const nameOf = fileNamer(inAscii);
  return (await attachLibraryFiles(backend, JSON.parse(contents))).map((file) => {
    const { stem, extension } = splitFileName(file.filename);
    return { ...file, filename: nameOf(stem, extension) };
  });
}

export function attachmentsOf(
  backend: Backend,
  type: RequestType,
  title: string,
  contents: string,
): Promise<LibraryAttachment[]> {
  if (type === 'libraryFiles') return libraryAttachments(backend, contents);
  return Promise.all(
    formatsFor(type).map(async (format) => ({
      filename: asciiFileName(title, format),
      contentType: mediaTypeOf(format),
      content: Buffer.from(await backend.workers.paper.run('renderPacked', { contents, format })),
    })),
  );
}
