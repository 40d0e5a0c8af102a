import type { PickedFile } from '../types/picked-file';

/** React Native's forms take a file's address in place of its bytes. */
export function attach(form: FormData, file: PickedFile): Promise<void> {
  form.append('file', file as unknown as Blob);
  return Promise.resolve();
}
