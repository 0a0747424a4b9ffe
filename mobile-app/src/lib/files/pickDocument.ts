import { getDocumentAsync } from 'expo-document-picker';
import type { PickFile } from './pickedFile';

// No type filter: files from chat apps often carry a wrong one, and would be greyed out.
export const pickDocument: PickFile = async () => {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return null;
  const { name, uri, size = 0, mimeType = 'application/octet-stream', file } = asset;
  return { name, size, part: file ?? { uri, name, type: mimeType } };
};
