import type { OperatorWebhook } from '../../backend/src/adapters/operatorWebhook';

export interface RecordingOperatorWebhook extends OperatorWebhook {
  events: object[];
}

export function createRecordingOperatorWebhook(): RecordingOperatorWebhook {
  const events: object[] = [];
  return {
    events,
    async postEvent(event) {
      events.push(event);
    },
  };
}
