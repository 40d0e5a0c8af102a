import type { Html } from '@jabita/core/html';
import { MINUTE } from '@jabita/core/time';

/** From a hidden frame: in a browser, expo-print would print the app's own screen. */
export async function print({ markup }: Html): Promise<void> {
  const frame = document.createElement('iframe');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; visibility: hidden';
  frame.srcdoc = markup;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  // A phone's browser says that it is done while it is still reading the frame.
  frame.contentWindow?.addEventListener('afterprint', () =>
    setTimeout(() => frame.remove(), MINUTE),
  );
  frame.contentWindow?.print();
}
