import { LIMITS } from '@jabita/core/limits';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import type { Outcome } from '../types/failure';
import type { PickedFile } from '../types/picked-file';

const LIMIT = { limit: LIMITS.tableBytes / 2 ** 20, unit: 'MB' };

/** Any file can be chosen: phones give a CSV many types, and the server goes by its content. */
export async function pickTable(): Promise<Outcome<PickedFile | undefined>> {
  try {
    const picked = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!picked) return { data: undefined };
    const { name, size = 0, mimeType } = picked;
    if (size > LIMITS.tableBytes) return { error: { code: 'too_large', details: LIMIT } };
    return { data: { uri: await copyOf(picked), name, type: mimeType || 'text/csv' } };
  } catch {
    return { error: { code: 'unsupported_type' } };
  }
}

/** What was reviewed is what gets applied, even if the file is saved again. Phones copy it anyway. */
async function copyOf({ file, uri }: DocumentPickerAsset): Promise<string> {
  return file ? URL.createObjectURL(new Blob([await file.arrayBuffer()])) : uri;
}
