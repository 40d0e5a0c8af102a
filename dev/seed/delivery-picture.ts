import sharp from 'sharp';

function repeated(times: number, draw: (index: number) => string): string {
  return Array.from({ length: times }, (_, index) => draw(index)).join('');
}

const PORCH = `<rect width="1200" height="900" fill="#F3CF7A"/>
<rect y="500" width="1200" height="170" fill="#E2A95A"/><rect y="492" width="1200" height="14" fill="#FFF4DC"/>
<rect y="660" width="1200" height="240" fill="#EADFCB"/>
${repeated(33, (tile) => `<path transform="translate(${(tile % 11) * 120} ${660 + Math.floor(tile / 11) * 80})" d="M0 4l54 36-54 36-54-36z" fill="#C4704F" opacity=".55"/>`)}`;

const DOOR = `<path d="M390 660V170a210 150 0 0 1 420 0v490z" fill="#FFF4DC"/>
<path d="M420 170a180 122 0 0 1 360 0z" fill="#2E9C7A"/><path d="M600 170L510 64a180 122 0 0 1 180 0z" fill="#E0533D"/>
${repeated(
  2,
  (
    leaf,
  ) => `<g transform="translate(${420 + leaf * 182} 184)"><rect width="178" height="476" fill="#1F6FC4"/>
<rect x="28" y="32" width="122" height="190" rx="6" fill="#17589E"/><rect x="28" y="262" width="122" height="180" rx="6" fill="#17589E"/></g>`,
)}
<circle cx="616" cy="426" r="10" fill="#F7D774"/><rect x="360" y="648" width="480" height="36" rx="4" fill="#CFC6B8"/>`;

const WINDOW = `<rect x="70" y="120" width="220" height="320" fill="#FFF4DC"/><rect x="88" y="138" width="184" height="284" fill="#17589E"/>
${repeated(9, (slat) => `<rect x="96" y="${146 + slat * 31}" width="168" height="20" rx="3" fill="#3E8BDD"/>`)}`;

const PLANT = `<g transform="translate(1030 570)">
${repeated(7, (leaf) => `<path transform="rotate(${leaf * 17 - 51})" d="M0 0q-46-150 0-270q46 120 0 270" fill="${leaf % 2 ? '#2F8F52' : '#226F40'}"/>`)}
<path d="M-70-10h140l-20 150h-100z" fill="#B9562F"/><rect x="-80" y="-22" width="160" height="32" rx="6" fill="#CF6A40"/></g>`;

const DRY_GOODS = `<rect x="-86" y="-290" width="92" height="130" rx="12" fill="#FAFAF5" transform="rotate(-5)"/>
<rect x="-86" y="-262" width="92" height="32" fill="#D23B3B" transform="rotate(-5)"/>
<path d="M22-180v-90l18-30v-22h24v22l18 30v90z" fill="#F4C62B"/><rect x="37" y="-336" width="30" height="18" rx="4" fill="#2E9C7A"/>`;

const FRESH_GOODS = `<rect x="-36" y="-350" width="58" height="200" rx="29" fill="#D99A4E" transform="rotate(-11)"/>
${repeated(3, (plantain) => `<path transform="translate(${plantain * 26} -180)" d="M0 0q-14-90 36-130q14 70-6 130z" fill="${plantain % 2 ? '#8DBE45' : '#6FA534'}"/>`)}`;

function bag(x: number, y: number, color: string, goods: string): string {
  return `<g transform="translate(${x} ${y})"><ellipse rx="140" ry="20" opacity=".18"/>${goods}
<path d="M-104-200h208l16 184q0 16-16 16h-208q-16 0-16-16z" fill="${color}"/>
<path d="M-48-160a48 62 0 0 0 96 0" fill="none" stroke="#0A3272" stroke-width="12" stroke-linecap="round"/></g>`;
}

/** Two bags of groceries at a front door, in place of the courier's photo. */
export function drawDeliveryPicture(): Promise<Buffer> {
  const bags = bag(480, 730, '#F9922B', DRY_GOODS) + bag(725, 750, '#FFFFFF', FRESH_GOODS);
  const scene = PORCH + DOOR + WINDOW + PLANT + bags;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">${scene}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}
