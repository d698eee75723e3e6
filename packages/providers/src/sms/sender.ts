export interface SmsSender {
  /** `to` is in E.164 form. Rejects unless the service took the message. */
  send(message: { to: string; text: string }): Promise<void>;
}
