import { MINUTE } from '@jabita/core/time';
import type { Outcome } from '../types/failure';
import type { PickedFile } from '../types/picked-file';
import type { Http, Request } from './http';
import { attach } from './upload-part';

// A photo takes longer than any other call on mobile data in Cuba.
const TIMEOUT_MS = 2 * MINUTE;

interface Upload extends Pick<Request, 'url' | 'params'> {
  file?: PickedFile;
  fields?: Record<string, string>;
}

/** Posts a form with a file in it. For an endpoint's `queryFn`. */
export async function upload<Data>(
  http: Http,
  { file, fields = {}, ...request }: Upload,
): Promise<Outcome<Data>> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  try {
    if (file) await attach(form, file);
  } catch {
    // The file was changed or removed after it was picked.
    return { error: { code: 'bad_request' } };
  }
  return http<Data>({
    ...request,
    method: 'POST',
    data: form,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TIMEOUT_MS,
  });
}
