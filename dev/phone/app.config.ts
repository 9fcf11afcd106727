import { createAppConfig } from '@jekpas/client/app.base.config';

export default {
  ...createAppConfig({ name: 'Jekpas Dev', applicationId: 'id.jekpas.app.dev' }),
  extra: { apiPort: process.env.PORT || 4000 },
};
