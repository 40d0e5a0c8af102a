// Cuts the Ionicons font down to the icons that the app's source names: `npm run icons`.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import allGlyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import subsetFont from 'subset-font';

const WHOLE_FONT = import.meta.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
const SOURCE = new URL('../mobile/src/', import.meta.url);
const FONTS = new URL('../mobile/assets/fonts/', import.meta.url);

const files = (await readdir(SOURCE, { recursive: true })).filter((file) =>
  /(?<!\.test)\.tsx?$/.test(file),
);
const source = (await Promise.all(files.map((file) => readFile(new URL(file, SOURCE))))).join();
const named = Object.entries(allGlyphs).filter(
  ([name]) => source.includes(`'${name}'`) || source.includes(`"${name}"`),
);

const characters = String.fromCodePoint(...named.map(([, codePoint]) => codePoint));
const font = await subsetFont(await readFile(new URL(WHOLE_FONT)), characters);
await writeFile(new URL('Icons.ttf', FONTS), font);
await writeFile(
  new URL('Icons.json', FONTS),
  `${JSON.stringify(Object.fromEntries(named), null, 2)}\n`,
);
console.log(`${named.length} icons, ${font.length} bytes`);
