import type { PickedFile } from '../types/picked-file';

export async function attach(form: FormData, file: PickedFile): Promise<void> {
  const picked = await fetch(file.uri);
  form.append('file', await picked.blob(), file.name);
}
