import { MINUTE } from '@jabita/core/time';

export function saveFile(name: string, type: string, bytes: ArrayBuffer): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type }));
  link.download = name;
  link.click();
  // Safari asks before it starts a download.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
  return Promise.resolve();
}
