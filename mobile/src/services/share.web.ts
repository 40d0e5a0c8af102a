/** False in a browser that has no share sheet, or refuses it. Closing the sheet is no failure. */
export async function openShareSheet(message: string): Promise<boolean> {
  try {
    await navigator.share({ text: message });
    return true;
  } catch (thrown) {
    return thrown instanceof DOMException && thrown.name === 'AbortError';
  }
}
