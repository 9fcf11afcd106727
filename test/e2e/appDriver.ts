import { createRequire } from 'node:module';

import type { Locator, Page } from '@playwright/test';

import type { en } from '../../client/src/locales/en';
import type { TestServer } from '../support/testServer';

// The client is a CommonJS package.
const require = createRequire(import.meta.url);

/** Operates the browser preview as a customer would, in either language. */
export interface AppDriver {
  texts: typeof en;
  /** Launches the app, signed in if `token` is given. `query` controls the location stand-in. */
  open(session?: { token: string }, query?: string): Promise<void>;
  /** Screens below the top one stay mounted, so these find only visible elements. `name` is a prefix. */
  getButton(name: string): Locator;
  getText(text: string | RegExp): Locator;
  pressButton(name: string): Promise<void>;
  selectOption(name: string): Promise<void>;
  openTab(name: keyof typeof en.common.tabs): Promise<void>;
  fillField(label: string, text: string): Promise<void>;
  requestCode(phone: string): Promise<void>;
  enterCode(code: string): Promise<void>;
  /** Moves the open picker's pin to the first search result that contains `name`. */
  searchPlace(name: string): Promise<void>;
  dragMap(deltaX: number, deltaY: number): Promise<void>;
  /** Goes from Home to the pickup picker. */
  chooseDestination(service: 'ride' | 'delivery', name: string): Promise<void>;
  /** Goes from Home to Booking, with the phone's position as the pickup. */
  planTrip(service: 'ride' | 'delivery', destinationName: string): Promise<void>;
  /** Presses the SOS sheet's hold button and does not release it. */
  startSosHold(): Promise<void>;
}

export function createAppDriver(page: Page, server: TestServer, language: 'en' | 'id'): AppDriver {
  const texts: typeof en = require(`../../client/src/locales/${language}`)[language];
  const app: AppDriver = {
    texts,
    async open(session, query = session ? 'location=granted' : '') {
      await page.goto(`${server.url}/health`);
      if (session)
        await page.evaluate(
          `localStorage.setItem('jekpas.token', ${JSON.stringify(session.token)})`,
        );
      await page.goto(`${server.url}/preview/?${query}`);
    },
    // The last match, because an open sheet follows its screen in the document.
    getButton: (name) => page.getByRole('button', { name: new RegExp(`^${name}`) }).last(),
    getText: (text) => page.getByText(text).filter({ visible: true }).first(),
    pressButton: (name) => app.getButton(name).click(),
    selectOption: (name) => page.getByRole('radio', { name }).click(),
    openTab: (name) => page.getByRole('tab', { name: texts.common.tabs[name] }).click(),
    fillField: (label, text) => page.getByRole('textbox', { name: label }).first().fill(text),
    async requestCode(phone) {
      await app.fillField(texts.signIn.phoneLabel, phone);
      await app.pressButton(texts.signIn.sendCode);
      await app.getText(texts.signIn.codeSentTo).waitFor();
    },
    enterCode: (code) => app.fillField(texts.signIn.codeLabel, code),
    async searchPlace(name) {
      await app.pressButton(texts.picker.searchPlaceholder);
      await page.getByRole('searchbox').fill(name);
      await app.pressButton(name);
    },
    async dragMap(deltaX, deltaY) {
      await page.locator('[data-testid=map][aria-busy=false]').filter({ visible: true }).waitFor();
      const start = { x: 24, y: 220 };
      await page.mouse.move(start.x, start.y);
      await page.mouse.down();
      await page.mouse.move(start.x + deltaX, start.y + deltaY, { steps: 5 });
      await page.mouse.up();
    },
    async chooseDestination(service, name) {
      await app.pressButton(texts.order.services[service]);
      await app.searchPlace(name);
      await app.pressButton(texts.picker.dropoff.confirm);
    },
    async planTrip(service, destinationName) {
      await app.chooseDestination(service, destinationName);
      await app.pressButton(texts.picker.pickup.confirm);
    },
    async startSosHold() {
      await app.getButton(texts.sos.send).hover();
      await page.mouse.down();
    },
  };
  return app;
}
