import type { OperatorWebhook } from '../../backend/src/adapters/operatorWebhook';
import type { SmsSender } from '../../backend/src/adapters/smsSender';

export const consoleSmsSender: SmsSender = {
  async sendSms(phone, text) {
    console.log(`SMS ${phone} ${text}`);
  },
};

export const consoleOperatorWebhook: OperatorWebhook = {
  async postEvent(event) {
    console.log(`OPERATOR ${JSON.stringify(event)}`);
  },
};
