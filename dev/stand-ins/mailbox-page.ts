import type { Message } from "./mailbox";

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui }
  body { max-width: 40rem; margin: 2rem auto; padding: 0 1rem; overflow-wrap: anywhere }
  article { border: 1px solid #8885; border-radius: 18px; padding: 1rem 1.25rem; margin: 1rem 0 }
  h2 { font-size: 1.1rem; margin: 0 }
  p { white-space: pre-wrap; margin: .75rem 0 0 }`;

function escaped(text: string): string {
  return text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

function article({ to, subject, text, attachments, sentAt }: Message): string {
  const details = [`To ${to}`, sentAt, ...attachments.map(({ filename }) => filename)].join(" · ");
  return `<article><h2>${escaped(subject)}</h2><small>${escaped(details)}</small><p>${escaped(text)}</p></article>`;
}

export function mailboxPage(messages: Message[]): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width"><link rel="icon" href="data:,">
    <title>Mailbox</title><style>${STYLE}</style>
    <main><h1>Mailbox</h1>Mail and texts that Fingerpost sent. Reload to see new ones.
    ${messages.map(article).join("")}</main>`;
}
