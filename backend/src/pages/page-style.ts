import { Html } from '@jabita/core/html';
import { PALETTES, type Palette } from '@jabita/core/palette';

function variables(palette: Palette): string {
  return Object.entries(palette)
    .map(([name, color]) => `--${name}:${color}`)
    .join(';');
}

function nunito(weight: number): string {
  return `@font-face{font-family:Nunito;font-weight:${weight};font-display:swap;
src:url(/assets/nunito-${weight}.woff2)}`;
}

export const PAGE_STYLE = new Html(`<style>
${nunito(500)}${nunito(800)}
:root{color-scheme:light dark;${variables(PALETTES.light)}}
@media (prefers-color-scheme:dark){:root{${variables(PALETTES.dark)}}}
*{box-sizing:border-box}
body{margin:0;background:var(--page);color:var(--text);overflow-wrap:anywhere;
font:500 1rem/1.45 Nunito,system-ui,sans-serif}
header{display:flex;flex-direction:column;align-items:center;gap:8px;padding:32px 16px 52px;
border-radius:0 0 28px 28px;color:var(--onFill);font-size:1.5rem;font-weight:800;
background:radial-gradient(circle at 96% 0,#ffffff14 120px,transparent 0),
radial-gradient(circle at 0 100%,#ffffff0f 70px,transparent 0),
linear-gradient(150deg,var(--heroFrom),var(--heroTo))}
header img{border:1px solid #ffffff59;border-radius:16px}
main{width:min(100% - 32px,30rem);margin:-28px auto 32px;padding:20px;background:var(--surface);
border:1px solid var(--border);border-radius:18px}
h1{margin:0;font-size:1.25rem}
h1,h2,b,label,button{font-weight:800}
p{margin:8px 0 16px;color:var(--textSoft)}
a{color:var(--link)}
label{display:block;margin-bottom:4px;font-size:.875rem}
input,button{width:100%;min-height:52px;border-radius:14px;font-family:inherit;font-size:1rem}
input{padding:0 16px;border:1px solid var(--textMuted);background:none;color:inherit}
input[name=code]{font-size:1.5rem;font-weight:800;letter-spacing:.3em;text-align:center}
input[aria-invalid=true]{border-color:var(--danger)}
:focus-visible{outline:2px solid var(--link);outline-offset:1px}
input:focus-visible{outline-offset:-1px}
input[aria-invalid=true]:focus-visible{outline-color:var(--danger)}
button{margin-top:12px;border:0;color:var(--onFill);cursor:pointer;
background:linear-gradient(90deg,var(--fill),var(--fillDeep))}
button:active{opacity:.8}
.quiet{display:block;min-height:44px;margin:4px 0 0;padding:10px;background:none;color:var(--link);
font-weight:800;text-align:center;text-decoration:none}
.problem,.small{margin:8px 0 0;font-size:.875rem}
.problem{color:var(--danger)}
.small{margin-top:16px;text-align:center}
form+.small a{padding:13px 4px}
article h2{margin:24px 0 0;font-size:1.0625rem}
article ul{margin:0;padding-left:20px;color:var(--textSoft)}
article li{margin-top:8px}
article a{display:inline-block;padding:11px 0}
article+nav{border-top:1px solid var(--border)}
</style>`);
