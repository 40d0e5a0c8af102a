import { button } from './screen';

/** Answers the file picker with a CSV of these lines, or with these very bytes. */
export async function chooseTable(page, content) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, /^(Elegir (otro )?archivo|Choose a(nother)? file)$/).click();
  const buffer = Buffer.isBuffer(content) ? content : Buffer.from(content.join('\r\n'));
  await (await choosing).setFiles({ name: 'enero.csv', mimeType: 'text/csv', buffer });
}
