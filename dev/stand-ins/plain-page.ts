import type { FastifyReply } from "fastify";

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui }
  body { max-width: 40rem; margin: 2rem auto; padding: 0 1rem; overflow-wrap: anywhere }
  article { border: 1px solid #8885; border-radius: 18px; padding: 1rem 1.25rem; margin: 1rem 0 }
  h2 { font-size: 1.1rem; margin: 0 }
  p { white-space: pre-wrap; margin: .75rem 0 0 }
  input, button { font: inherit; padding: .5rem .75rem }`;

export function escaped(text: string): string {
  return text.replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

/** A stand-in's page. `content` is HTML. */
export function sendPage(reply: FastifyReply, title: string, content: string): FastifyReply {
  return reply.type("text/html; charset=utf-8").send(`<!doctype html><html lang="en">
    <meta name="viewport" content="width=device-width"><link rel="icon" href="data:,">
    <title>${title}</title><style>${STYLE}</style><main><h1>${title}</h1>${content}</main>`);
}
