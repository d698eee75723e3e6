export interface Mail {
  to: string;
  subject: string;
  text: string;
  replyTo?: string;
  attachments?: { filename: string; contentType: string; content: string }[];
}

export interface Mailer {
  /** Rejects unless the mail server took the message. */
  send(mail: Mail): Promise<void>;
}
