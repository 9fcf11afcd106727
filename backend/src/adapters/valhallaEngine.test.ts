import { describe, expect, it } from 'vitest';

import { setUpServer } from '../../../test/support/setUpServer';
import { getPosition, writeTinyMap } from '../../../test/support/tinyMaps';
import { importMap } from '../map-import/importMap';
import { createValhallaEngine } from './valhallaEngine';

const server = await setUpServer();

// From W to E is 600 m along AMB, and 1,200 m around the block.
//       C-------D
//       |       |
//   W---A---M---B---E
const NODES = {
  W: [-100, 0],
  A: [0, 0],
  M: [200, 0],
  B: [400, 0],
  E: [500, 0],
  C: [0, 300],
  D: [400, 300],
};
const WAYS = { WA: {}, AMB: {}, BE: {}, ACDB: {} };
const DIRECT_METERS = 600;
const DETOUR_METERS = 1200;

async function findRoute({ nodes, ways, restriction }, from = NODES.W, to = NODES.E) {
  const map = { nodes: { ...NODES, ...nodes }, ways: { ...WAYS, ...ways }, restriction };
  const { graphDirectory } = await importMap({ ...server, ...(await writeTinyMap(map)) });
  const engine = await createValhallaEngine(graphDirectory);
  return engine.findRoute(getPosition(...from), getPosition(...to));
}

/** Returns the route's length to the nearest 10 m. */
async function measureRoute(...routeArguments) {
  const { routeMeters } = await findRoute(...routeArguments);
  return Math.round(routeMeters / 10) * 10;
}

describe('roads', () => {
  it.each([
    { highway: 'living_street' },
    { highway: 'service', service: 'alley' },
    { highway: 'path', motorcycle: 'yes' },
    { motorcar: 'no' },
    { motor_vehicle: 'no', motorcycle: 'designated' },
    { access: 'no', motor_vehicle: 'yes' },
    { oneway: 'yes' },
    { oneway: '-1', 'oneway:motorcycle': 'no' },
  ])('takes a shortcut tagged %j', async (tags) => {
    expect(await measureRoute({ ways: { AMB: tags, ACDB: { highway: 'primary' } } })).toBe(
      DIRECT_METERS,
    );
  });

  it.each([
    { highway: 'motorway' },
    { highway: 'motorway_link' },
    { highway: 'trunk', toll: 'yes' },
    { highway: 'footway' },
    { motorcycle: 'no' },
    { access: 'private' },
    { oneway: '-1' },
  ])('avoids a shortcut tagged %j', async (tags) => {
    expect(await measureRoute({ ways: { AMB: tags } })).toBe(DETOUR_METERS);
  });

  it('names the roads in travel order', async () => {
    const { viaRoads } = await findRoute({
      ways: { WA: { name: 'Gang Satu' }, AMB: { name: 'Jalan Raya' } },
    });

    expect(viaRoads).toEqual(['Gang Satu', 'Jalan Raya']);
  });
});

describe('gates and turns', () => {
  it.each([
    [{ barrier: 'gate' }, DIRECT_METERS],
    [{ barrier: 'gate', access: 'private' }, DETOUR_METERS],
    [{ barrier: 'bollard' }, DIRECT_METERS],
    [{ barrier: 'motorcycle_barrier' }, DETOUR_METERS],
  ])('with %j on the shortcut, travels %d m', async (tags, expectedMeters) => {
    expect(await measureRoute({ nodes: { M: [200, 0, tags] } })).toBe(expectedMeters);
  });

  it('passes a private gate to reach a dropoff behind it', async () => {
    const nodes = { E: [500, 0, { barrier: 'gate', access: 'private' }], F: [1500, 0] };

    expect(await measureRoute({ nodes, ways: { EF: {} } }, NODES.W, nodes.F)).toBe(1600);
  });

  it.each([
    [{ restriction: 'no_straight_on' }, DETOUR_METERS],
    [{ restriction: 'no_straight_on', except: 'motorcycle' }, DIRECT_METERS],
  ])('with %j onto the shortcut, travels %d m', async (tags, expectedMeters) => {
    expect(await measureRoute({ restriction: { from: 'WA', via: 'A', to: 'AMB', tags } })).toBe(
      expectedMeters,
    );
  });
});

describe('pins', () => {
  it('measures from the middle of a street, not from a junction', async () => {
    expect(await measureRoute({}, [130, 10], [310, -10])).toBe(180);
  });

  it('goes around the block to a dropoff 100 m behind on a one-way street', async () => {
    expect(await measureRoute({ ways: { AMB: { oneway: 'yes' } } }, [250, 0], [150, 0])).toBe(1300);
  });

  it('starts from a connected street 20 m away, not from an isolated stub 5 m away', async () => {
    const map = { nodes: { S: [180, -25], T: [220, -25] }, ways: { ST: {} } };

    expect(await measureRoute(map, [200, -20])).toBe(300);
  });

  it.each([
    ['pickup', [200, -350], NODES.E],
    ['dropoff', NODES.W, [200, -350]],
  ])('names the %s when it is over 300 m from a road', async (point, from, to) => {
    await expect(findRoute({}, from, to)).rejects.toMatchObject({
      code: 'no_road_nearby',
      details: { point },
    });
  });

  it('fails between two networks that no road connects', async () => {
    const map = { nodes: { S: [0, -2000], T: [2000, -2000] }, ways: { ST: {} } };

    await expect(findRoute(map, NODES.W, map.nodes.T)).rejects.toMatchObject({
      status: 502,
      code: 'routing_failed',
    });
  });
});
