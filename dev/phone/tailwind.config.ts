export { default } from '@jekpas/client/tailwind.config';
