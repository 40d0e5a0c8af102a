import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

/** The share sheet is where a phone saves a file, mails it or opens it in a spreadsheet. */
export async function saveFile(name: string, type: string, bytes: ArrayBuffer): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await Share.open({ url: file.uri, type, failOnCancel: false });
}
