import type { FeedbackInput } from '@jekpas/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { sendJson } from './client';

export function useSendFeedback(): UseMutationResult<undefined, Error, FeedbackInput> {
  return useMutation({ mutationFn: (input) => sendJson('POST', '/feedback', input) });
}
