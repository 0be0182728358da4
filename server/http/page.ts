import { html, raw } from 'hono/html';

const PAGE_STYLE = `
  :root { color-scheme: light dark; --page: #f2f2f7; --card: #fff; --text: #1a1a1a; --muted: #666; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #121212; --card: #222; --text: #e8e8e8; --muted: #b8b8b8; }
  }
  body { margin: 0; background: var(--page); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; }
  header { padding: 13px 20px; background: #1a1a1a; color: #c9b486; font: 1.25rem/1.5 Georgia, serif; }
  main {
    box-sizing: border-box; width: min(26rem, 100% - 32px); margin: 32px auto; padding: 24px;
    background: var(--card); border: 1px solid #8883; border-radius: 12px;
  }
  h1 { margin: 0; font-size: 1.5rem; line-height: 1.25; }
  p { margin: 12px 0 0; color: var(--muted); }
  button {
    width: 100%; min-height: 48px; margin-top: 20px; padding: 12px 24px; border: 0; cursor: pointer;
    border-radius: 999px; background: #b09a6d; color: #1a1a1a; font: inherit; font-weight: 600;
  }
  button:active { opacity: 0.8; }
`;

/** Returns a standalone page in the app's look. It loads no other resource. */
export function renderPage(language: string, title: string, content: ReturnType<typeof html>) {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Descant</title>
        <link rel="icon" href="data:," />
        <style>${raw(PAGE_STYLE)}</style>
      </head>
      <body>
        <header>Descant</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
}
