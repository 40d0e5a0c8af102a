import { Html } from '@jabita/core/html';

/** Turns the one card of the server's pages into several. */
export const CONSOLE_STYLE = new Html(`<style>
header{flex-direction:row;justify-content:center;gap:12px;padding:20px 16px 48px}
header::after{content:"Console";font-weight:500}
h1{position:absolute;clip-path:inset(50%)}
main{display:grid;gap:16px;align-items:start;width:min(100% - 32px,44rem);padding:0;border:0;
background:none}
section{min-width:0;padding:20px;background:var(--surface);border:1px solid var(--border);
border-radius:18px}
@media (min-width:56rem){
main:has(#failures){width:min(100% - 32px,68rem);grid-template:auto auto 1fr/23rem 1fr}
main:has(#failures) #mailbox{grid-area:1/2/4;align-self:stretch}}
@media (width < 56rem){main:has(#failures) ol{max-height:70vh;overflow:auto}}
h2{margin:0;font-size:1.125rem}
dl{margin:0 0 16px}
dt{margin-top:8px;font-weight:800;user-select:all}
dd,small{display:block;margin:0;color:var(--textSoft);font-size:.875rem}
.chips{display:flex;flex-wrap:wrap;gap:8px}
.chips>*{display:grid;place-items:center;width:auto;min-height:44px;margin:0;padding:0 16px;
border:1px solid var(--border);border-radius:14px;background:var(--surface);color:var(--link);
font-weight:800;text-decoration:none}
.chips>.main,.chips>[aria-pressed=true]{background:var(--fill);color:var(--onFill)}
#failures:not([data-failure=none]){border-color:var(--warning);background:var(--warningWash)}
ol{margin:8px 0 0;padding:0;list-style:none}
li{position:relative;border-top:1px solid var(--border)}
summary{display:block;padding:12px 0;cursor:pointer}
summary:hover b,[open] b{color:var(--link)}
li:has(output) summary{padding-right:112px}
output{position:absolute;top:14px;right:0;padding:6px 12px;border-radius:12px;
background:var(--tint);color:var(--link);font-size:1.125rem;font-weight:800;letter-spacing:.08em;
user-select:all}
iframe,pre{display:block;width:100%;margin:0 0 12px;border:0;border-radius:14px}
pre{padding:16px;background:var(--tint);font:inherit;white-space:pre-wrap}
.empty{margin:24px 0;text-align:center}
ol:has(li)+.empty{display:none}
</style>`);
