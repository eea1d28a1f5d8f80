export const STYLESHEET = `
@font-face { font-family: Inter; font-weight: 100 900; font-display: swap; src: url(inter.woff2); }

:root {
  --primary: #1747e6;
  --primary-tint: #eef2ff;
  --text: #16181d;
  --secondary: #5b6270;
  --border: #e4e7ec;
  --outline: #8a909c;
  --danger: #c81e1e;
  --margin: max(1rem, 50% - 26rem);
}
.neutral { color: #474d59; background: #eceef2; }
.good { color: #13753b; background: #edf9f1; }
.warning { color: #9a4a06; background: #fff6e5; }
.danger { color: var(--danger); background: #fdf0f0; }

* { box-sizing: border-box; min-width: 0; margin: 0; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
body { color: var(--text); background: #f6f7f9; overflow-wrap: anywhere; }
body { font: 0.875rem/1.45 Inter, system-ui, sans-serif; }
h1 { font-size: clamp(1.125rem, 5.5vw, 1.5rem); line-height: 1.3; }
h2 { font-size: 1rem; font-weight: 600; }
small { font-size: 0.75rem; }
small, dt, hgroup p, .empty { color: var(--secondary); }
a { color: var(--primary); font-weight: 600; }

header, main { padding-inline: var(--margin); }
header { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; }
header { background: white; border-bottom: 1px solid var(--border); }
.brand { font-size: 1.125rem; line-height: 3.25rem; color: var(--secondary); }
.brand strong { color: var(--primary); }
nav { display: flex; flex-wrap: wrap; column-gap: 1.5rem; width: 100%; }
nav a { padding-block: 0.75rem; color: var(--secondary); text-decoration: none; }
nav a:hover, nav [aria-current='page'] { color: var(--primary); }
nav [aria-current='page'] { box-shadow: inset 0 -2px; }
main { padding-block: 1rem; }
main, .card, .stack, label { display: flex; flex-direction: column; gap: 0.75rem; }
#signed-out:empty { display: contents; }
.narrow main { --margin: max(1rem, 50% - 13rem); padding-top: 10vh; }
.full-height { display: flex; flex-direction: column; min-height: 100dvh; }
.full-height main { flex: 1; }

.card { padding: 1rem; background: white; border: 1px solid var(--border); border-radius: 12px; }
.empty { padding-block: 2.5rem; text-align: center; }
.row, .spread { display: flex; flex-wrap: wrap; gap: 0.5rem 0.75rem; align-items: end; }
.spread { align-items: center; justify-content: space-between; row-gap: 0.25rem; }
.grow { flex: 1 1 14rem; align-self: center; }
.badge { padding: 0.2rem 0.5rem; border-radius: 6px; font-size: 0.75rem; font-weight: 600; }
.banner { padding: 0.65rem 0.9rem; border: 1px solid #0000001a; border-radius: 12px; }
dl { display: grid; grid-template-columns: clamp(5rem, 22%, 8rem) 1fr; gap: 0.25rem 0.75rem; }
dl:not(:last-child) { padding-bottom: 0.75rem; border-bottom: 1px solid var(--border); }

label { gap: 0.35rem; font-size: 0.75rem; font-weight: 600; color: var(--secondary); }
input, select, textarea, button, .button { min-height: 2.75rem; border-radius: 12px; }
input, select, textarea { width: 100%; padding: 0.6rem 0.75rem; border: 1px solid var(--outline); }
input, select, textarea { font: 400 1rem/1.35 Inter, sans-serif; background: white; }
textarea { resize: vertical; }
button, .button { padding: 0.7rem 1.1rem; font: inherit; font-weight: 600; cursor: pointer; }
button { color: white; background: var(--primary); border: 1px solid transparent; }
button:hover, .button:hover { filter: brightness(0.94); }
.secondary, .button { color: var(--primary); background: white; border: 1px solid var(--border); }
.button { align-self: center; text-decoration: none; }
.destructive { background: var(--danger); }
.link { padding-right: 0; color: var(--primary); background: none; }
summary { padding-block: 0.75rem; color: var(--primary); font-weight: 600; cursor: pointer; }
details { margin-top: -0.75rem; }
details:not([open]) { margin-bottom: -1rem; }

.list { gap: 0; padding: 0; overflow: hidden; }
.list a { display: grid; gap: 0.15rem; padding: 0.75rem 1rem; outline-offset: -2px; }
.list a { color: inherit; font-weight: 400; text-decoration: none; }
.list a + a { border-top: 1px solid var(--border); }
.list a:hover { background: var(--primary-tint); }
.excerpt { overflow: hidden; color: var(--secondary); text-overflow: ellipsis; white-space: nowrap; }

/* A reversed column starts at its bottom and stays there as messages come. */
.thread { flex: 1 0 16rem; flex-direction: column-reverse; overflow-y: auto; }
.message { align-self: start; max-width: 85%; }
.message.agent { align-self: end; display: grid; justify-items: end; }
.bubble { display: block; width: fit-content; padding: 0.5rem 0.75rem; border-radius: 12px; }
.bubble { overflow: hidden; background: #eceef2; white-space: pre-wrap; }
.agent .bubble { color: white; background: var(--primary); }

@media (width < 36rem) {
  .account small { display: none; }
}
`;
