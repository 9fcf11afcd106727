import { describe, expect, it, vi } from 'vitest';

import { queryMaintenanceDatabase } from '../../../test/support/databases';
import { setUpServer } from '../../../test/support/setUpServer';
import { openOrderSocket } from '../../../test/support/sockets';
import { pickUpOrder, startTrip } from '../../../test/support/trips';

const server = await setUpServer();
const databaseName = new URL(server.settings.databaseUrl).pathname.slice(1);

async function dropListenConnection() {
  await queryMaintenanceDatabase(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = $1 AND application_name = 'jekpas-listener'`,
    [databaseName],
  );
}

async function setConnectionsAllowed(isAllowed) {
  await queryMaintenanceDatabase(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${isAllowed}`);
}

function openSocketWithRetry({ customer, orderId }) {
  return vi.waitFor(() => openOrderSocket(server, customer, orderId), { timeout: 30_000 });
}

describe('when the LISTEN connection drops', () => {
  it('closes the sockets, so that clients refetch', async () => {
    const socket = await openSocketWithRetry(await startTrip(server));

    await dropListenConnection();

    expect(await socket.waitForClose()).toBe(1013);
  });

  it('refuses new sockets until it has reconnected', async ({ onTestFinished }) => {
    const trip = await startTrip(server);
    const socket = await openSocketWithRetry(trip);
    await setConnectionsAllowed(false);
    onTestFinished(() => setConnectionsAllowed(true));

    await dropListenConnection();
    await socket.waitForClose();

    await expect(openOrderSocket(server, trip.customer, trip.orderId)).rejects.toThrow('code 1013');
  });

  it('delivers events again after it has reconnected', async () => {
    const trip = await startTrip(server);
    const oldSocket = await openSocketWithRetry(trip);
    await dropListenConnection();
    await oldSocket.waitForClose();
    const newSocket = await openSocketWithRetry(trip);

    await pickUpOrder(trip.partner, trip.orderId);

    expect((await newSocket.waitForEvent('order.status')).status).toBe('picked_up');
  });
});
