export interface SmsSender {
  /** Rejects unless the gateway has accepted the message. `phone` is in E.164 form. */
  sendSms(phone: string, text: string): Promise<void>;
}
