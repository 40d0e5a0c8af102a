import { Html } from '@jabita/core/html';
import { PALETTES, type Palette } from '@jabita/core/palette';

const RULES = `
body{margin:0;background:var(--page);color:var(--text);font:1.06rem/1.4 system-ui,sans-serif;
overflow-wrap:anywhere}
header{padding:24px 20px 48px;border-radius:0 0 28px 28px;color:var(--onFill);
background:radial-gradient(circle at 96% 0,#ffffff14 110px,#0000 0),
linear-gradient(150deg,var(--heroFrom),var(--heroTo))}
header>*{max-width:28rem;margin:4px auto}
main{box-sizing:border-box;width:calc(100% - 32px);max-width:30rem;margin:-28px auto 24px;
padding:20px;border:1px solid var(--border);border-radius:18px;background:var(--surface)}
main>:first-child{margin-top:0}
main p{margin-bottom:0}
h1{line-height:1.2}
h2{margin:20px 0 4px;font-size:1em}
ul{margin:0;padding:0;list-style:none}
li{padding:10px 0 10px 2.8em;border-bottom:1px solid var(--border)}
li:last-child{border:0}
li b{float:left;margin-left:-2.8em;color:var(--link)}
i,main p{color:var(--textSoft);font-style:normal}
i{display:inline-block}
div{display:flex;margin:-2px}
hr{flex:1;margin:2px;border:3px solid var(--border);border-radius:3px}
.done{border-color:var(--link)}`;

function usedColors(palette: Palette): string {
  return Object.entries(palette)
    .filter(([name]) => RULES.includes(`(--${name})`))
    .map(([name, color]) => `--${name}:${color}`)
    .join(';');
}

/** The app's look in about a kilobyte, with the phone's own typeface. */
export const TRACKING_STYLE = new Html(
  `<style>:root{${usedColors(PALETTES.light)}}
@media(prefers-color-scheme:dark){:root{${usedColors(PALETTES.dark)}}}
${RULES}</style>`.replaceAll('\n', ''),
);
