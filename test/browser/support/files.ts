import { button } from './screen';

async function chooseFile(page, label, file) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await choosing).setFiles(file);
}

export const choosePhoto = (page, buffer, label = 'Elegir foto') =>
  chooseFile(page, label, { name: 'foto.jpg', mimeType: 'image/jpeg', buffer });

/** Answers the file picker with a CSV of these lines, or with these very bytes. */
export const chooseTable = (page, content) =>
  chooseFile(page, /^Elegir (otro )?archivo$/, {
    name: 'enero.csv',
    mimeType: 'text/csv',
    buffer: Buffer.isBuffer(content) ? content : Buffer.from(content.join('\r\n')),
  });
