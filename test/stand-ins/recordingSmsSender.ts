import type { SmsSender } from '../../backend/src/adapters/smsSender';

export interface RecordingSmsSender extends SmsSender {
  messages: { phone: string; text: string }[];
  getLastCode(phone: string): string;
}

export function createRecordingSmsSender(): RecordingSmsSender {
  const messages: RecordingSmsSender['messages'] = [];
  return {
    messages,
    async sendSms(phone, text) {
      messages.push({ phone, text });
    },
    getLastCode(phone) {
      const code = messages.findLast((message) => message.phone === phone)?.text.match(/\d{6}/);
      if (!code) throw new Error(`No code was sent to phone ${phone}`);
      return code[0];
    },
  };
}
