import { join } from 'node:path';

import { phoneSchema, type Place } from '@jekpas/contracts';

import { expect, test as base } from '../../test/e2e/fixtures';
import { createCustomer, createPartner, type Customer } from '../../test/support/callers';
import { LANDMARKS } from '../sample-town/landmarks';
import { seedTestCustomer, TEST_CUSTOMER } from '../server/seed/seedTestCustomer';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../screenshots');
const TRANSITION_DURATION_MS = 450;

const USUAL_PROFILE = {
  insets: { top: 47, bottom: 34 },
  customerName: TEST_CUSTOMER.name,
  childNickname: 'Dika',
  partner: { name: 'Budi Santoso', plate: 'L 4821 AB' },
  landmarkNote: 'Next to the blue mosque',
  destinationLabel: LANDMARKS.market.label,
};

const LONG_NAME_PROFILE: typeof USUAL_PROFILE = {
  insets: { top: 24, bottom: 16 },
  customerName: 'Raden Roro Sekar Ayu Kusumawardhani Prawirodirdjo',
  childNickname: 'Muhammad Abdurrahman',
  partner: { name: 'Mochammad Syaifuddin Wirjoatmodjo', plate: 'AG 4821 WMB' },
  landmarkNote:
    'Pagar hijau di sebelah masjid berkubah biru, masuk gang kedua setelah warung Bu Tini',
  destinationLabel: 'Pasar Tradisional Wage Wonoasri Pintu Gerbang Selatan',
};

interface Fixtures {
  profile: typeof USUAL_PROFILE;
  /** The test customer, who has addresses, a child and an order history. */
  seededCustomer: Customer;
  trip: { pickup: Place; dropoff: Place };
  /** Waits for maps and transitions, then writes `<name>.png`. */
  captureScreen: (name: string) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  profile: ({ locale }, use) => use(locale === 'id-ID' ? LONG_NAME_PROFILE : USUAL_PROFILE),
  trip: ({ profile }, use) =>
    use({
      pickup: { ...LANDMARKS.home, landmarkNote: profile.landmarkNote },
      dropoff: { ...LANDMARKS.market, label: profile.destinationLabel },
    }),
  async partner({ server, profile }, use) {
    const partner = await createPartner(server, profile.partner);
    await server.database.query(
      'UPDATE partners SET rating_count = 100, star_total = 490 WHERE id = $1',
      [partner.id],
    );
    await use(partner);
  },
  async seededCustomer({ server, profile, trip }, use) {
    await seedTestCustomer(server, { ...LANDMARKS, market: trip.dropoff });
    const customer = await createCustomer(server, phoneSchema.parse(TEST_CUSTOMER.phone));
    await customer.patch('/me', { name: profile.customerName }).expect(200);
    await server.database.query('UPDATE children SET nickname = $1', [profile.childNickname]);
    await use(customer);
  },
  async captureScreen({ page, context, profile }, use, { project }) {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: profile.insets });
    // The browser has no text size setting, so the style sheet's sizes are scaled instead.
    await page.route('**/css/web-*.css', async (route) => {
      const css = await (await route.fetch()).text();
      const body = css.replace(/(?<=font-size:|line-height:)\d+(?=px)/g, (size) =>
        String(Number(size) * (project.metadata.fontScale ?? 1)),
      );
      await route.fulfill({ body, contentType: 'text/css' });
    });
    await use(async (name) => {
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await expect(
        page.locator('.maplibregl-map[aria-busy=true]').filter({ visible: true }),
      ).toHaveCount(0);
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
    });
  },
});
