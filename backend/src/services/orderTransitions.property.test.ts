import { MINUTE_MS, SECOND_MS } from '@jekpas/contracts';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  createCustomer,
  createPartner,
  type Caller,
  type Customer,
} from '../../../test/support/callers';
import {
  createUnpaidOrder,
  getOrder,
  getStatusHistory,
  type QrisOrder,
} from '../../../test/support/orders';
import { setUpServer } from '../../../test/support/setUpServer';

const server = await setUpServer();
const { acquirer, clock } = server;

interface Scenario {
  customer: Customer;
  partner: Caller;
  order: QrisOrder;
}

/** A partner gets 404 for an order that is unpaid or not assigned to them. */
async function expectSuccessOrRefusal(request: Promise<{ status: number }>) {
  expect((await request).status).toBeOneOf([200, 404, 409]);
}

function postPartnerAction({ partner, order }: Scenario, action: string) {
  return expectSuccessOrRefusal(partner.post(`/partner/orders/${order.id}/${action}`));
}

const ACTIONS = {
  async pay({ order }) {
    expect((await acquirer.confirmPayment(order.qrContent)).status).toBe(200);
  },
  payWithoutNotification({ order }) {
    const { status } = acquirer.getTransaction(order.qrContent);
    if (status === 'pending') acquirer.recordPayment(order.qrContent);
  },
  accept: (scenario) => postPartnerAction(scenario, 'accept'),
  pickUp: (scenario) => postPartnerAction(scenario, 'pick-up'),
  complete: (scenario) => postPartnerAction(scenario, 'complete'),
  cancel: ({ customer, order }) =>
    expectSuccessOrRefusal(customer.post(`/orders/${order.id}/cancel`)),
  passSearchTimeout: () => clock.advanceBy(3 * MINUTE_MS),
  passPaymentTimeout: () => clock.advanceBy(10 * MINUTE_MS),
  runJobs: () => server.runJobsAfter(10 * SECOND_MS),
  startAcquirerOutage() {
    acquirer.setFault('query', 'serverError');
    acquirer.setFault('refund', 'lostResponse');
  },
  endAcquirerOutage: () => acquirer.reset(),
} satisfies Record<string, (scenario: Scenario) => unknown>;
type ActionName = keyof typeof ACTIONS;

/** The actions of one step run concurrently. */
const stepsArbitrary = fc.array(
  fc.array(fc.constantFrom(...(Object.keys(ACTIONS) as ActionName[])), {
    minLength: 1,
    maxLength: 3,
  }),
  { minLength: 2, maxLength: 8 },
);

const PAID_HISTORY = 'awaiting_payment > searching';
const REFUNDED = { payStatus: 'refunded', transfers: [13000, -13000] };

/** `transfers` are the amounts that the acquirer moved: the payment, then each refund. */
const VALID_OUTCOMES = [
  { history: 'awaiting_payment > cancelled', payStatus: 'failed', transfers: [] },
  { history: 'awaiting_payment > cancelled', ...REFUNDED },
  { history: `${PAID_HISTORY} > no_partner`, ...REFUNDED },
  { history: `${PAID_HISTORY} > cancelled`, ...REFUNDED },
  { history: `${PAID_HISTORY} > accepted > cancelled`, ...REFUNDED },
  {
    history: `${PAID_HISTORY} > accepted > picked_up > completed`,
    payStatus: 'paid',
    transfers: [13000],
  },
];

/** Restores the acquirer, finishes an accepted trip, and passes every deadline and retry delay. */
async function finishScenario(scenario: Scenario) {
  acquirer.reset();
  await ACTIONS.pickUp(scenario);
  await ACTIONS.complete(scenario);
  await server.runJobsAfter(30 * MINUTE_MS);
}

async function getOutcome({ customer, order }: Scenario) {
  const { paidAt, amount, refunds } = acquirer.getTransaction(order.qrContent);
  const payments = paidAt ? [amount] : [];
  return {
    history: (await getStatusHistory(customer, order.id)).join(' > '),
    payStatus: (await getOrder(customer, order.id)).payStatus,
    transfers: [...payments, ...refunds.map((refund) => -refund.amount)],
  };
}

async function runScenario(steps: ActionName[][]) {
  const customer = await createCustomer(server);
  const partner = await createPartner(server);
  const scenario = { customer, partner, order: await createUnpaidOrder(customer) };
  for (const step of steps) await Promise.all(step.map((name) => ACTIONS[name](scenario)));
  await finishScenario(scenario);
  return getOutcome(scenario);
}

it.each<[string, ActionName[][]]>([
  ['awaiting_payment', []],
  ['searching', [['pay']]],
  ['accepted', [['pay'], ['accept']]],
])(
  'ends the order with no payment or refund lost or doubled, after any actions from %s',
  async (_status, initialSteps) => {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      expect(VALID_OUTCOMES).toContainEqual(await runScenario([...initialSteps, ...steps]));
    });

    await fc.assert(property, { seed: 20270108, numRuns: 50 });
  },
);
