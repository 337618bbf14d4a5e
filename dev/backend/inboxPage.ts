import { once } from 'node:events';
import { createServer } from 'node:http';
import escapeHtml from 'escape-html';
import type { Delivery, Inbox } from './inbox';

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { max-width: 36rem; margin: 2rem auto; padding: 0 1rem; overflow-wrap: anywhere }
  article { border-top: 1px solid #8886; padding: 1rem 0 }
  code { display: block; font-size: 2rem; font-weight: 700; letter-spacing: 0.15em; user-select: all }`;

function entry({ channel, to, code, receivedAt }: Delivery): string {
  return `<article>${channel} to ${escapeHtml(to)} at ${receivedAt.toLocaleTimeString()}<code>${code}</code></article>`;
}

function page(deliveries: readonly Delivery[]): string {
  return `<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta http-equiv="refresh" content="5">
    <title>Paintjar dev inbox</title>
    <style>${STYLE}</style>
    <h1>Paintjar dev inbox</h1>
    ${deliveries.map(entry).join('') || '<p>Ask for a code in the app, and it appears here.</p>'}`;
}

/** Serves the codes to this machine alone, and returns the page's address. */
export async function serveInbox(inbox: Inbox, port: number): Promise<string> {
  const server = createServer(({ headers }, response) => {
    // Another site can point its own name at 127.0.0.1, but its requests then carry that name.
    if (!/^(localhost|127\.0\.0\.1)(:\d+)?$/.test(headers.host ?? '')) {
      response.writeHead(403).end();
      return;
    }
    response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8', 'Cache-Control': 'no-store' });
    response.end(page(inbox.deliveries));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${port}`;
}
