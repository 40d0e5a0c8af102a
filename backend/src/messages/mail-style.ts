import { html, Html } from '@jabita/core/html';
import { PALETTES, type Palette } from '@jabita/core/palette';

const SHAPES = {
  body: "margin:0;padding:16px;font:16px/1.45 Nunito,ui-rounded,'Segoe UI',Roboto,Arial,sans-serif",
  card: 'max-width:520px;margin:auto;overflow:hidden;overflow-wrap:break-word;border:1px solid;border-radius:18px',
  hero: 'padding:20px 20px 24px',
  code: 'margin:16px 0;padding:16px 0 16px 8px;border-radius:14px;font-size:32px;font-weight:800;letter-spacing:8px;text-align:center',
  quote: 'padding:12px 16px;border-radius:14px;white-space:pre-line',
  label: 'padding:10px 12px 10px 0;border-top:1px solid;vertical-align:top',
  value:
    'padding:10px 0;border-top:1px solid;vertical-align:top;text-align:right;font-weight:800;min-width:5.5em;word-break:break-word',
  button:
    'display:block;margin-top:16px;padding:14px;border-radius:14px;font-weight:800;text-align:center;text-decoration:none',
  footer: 'font-size:13px;text-align:center',
};

type Part = keyof typeof SHAPES;

function colorsIn(color: Palette): Record<Part, string> {
  const circles =
    'radial-gradient(circle at 96% 0,#ffffff14 110px,transparent 0),radial-gradient(circle at 0 100%,#ffffff0f 60px,transparent 0)';
  return {
    body: `background:${color.page};color:${color.text}`,
    card: `background:${color.surface};border-color:${color.border}`,
    hero: `color:${color.onFill};background-color:${color.heroFrom};background-image:${circles},linear-gradient(150deg,${color.heroFrom},${color.heroTo})`,
    code: `background:${color.tint};color:${color.link}`,
    quote: `background:${color.warningWash}`,
    label: `border-color:${color.border}`,
    value: `border-color:${color.border}`,
    button: `color:${color.onFill};background-color:${color.fill};background-image:linear-gradient(90deg,${color.fill},${color.fillDeep})`,
    footer: `color:${color.textMuted}`,
  };
}

const LIGHT_COLORS = colorsIn(PALETTES.light);

/** Many mail programs drop style sheets, so every element carries its own style. */
export function styledAs(part: Part): Html {
  return html`class="${part}" style="${SHAPES[part]};${LIGHT_COLORS[part]}"`;
}

const darkRules = Object.entries(colorsIn(PALETTES.dark)).map(
  ([part, colors]) => `.${part}{${colors.replace(/;|$/g, '!important;')}}`,
);

export const DARK_STYLE = new Html(
  `<style>@media (prefers-color-scheme:dark){${darkRules.join('')}}</style>`,
);
