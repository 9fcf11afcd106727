import { describe, expect, it } from 'vitest';

import { createCustomer, createHttpClient } from '../../../test/support/callers';
import { setUpServer } from '../../../test/support/setUpServer';
import { getPosition, writeTinyMap } from '../../../test/support/tinyMaps';
import { importMap } from '../map-import/importMap';

const server = await setUpServer();
const customer = await createCustomer(server);
const directories = await writeTinyMap({
  nodes: {
    A: [0, 0],
    B: [400, 0],
    C: [800, 0],
    D: [800, 400],
    E: [400, 400],
    m: [100, 20, { amenity: 'marketplace', name: 'Pasar Kembang Baru' }],
    h: [300, 20, { amenity: 'hospital', name: 'Rumah Sakit Dr. Soetomo' }],
    s: [500, 20, { amenity: 'school', name: 'SMP Negeri 1' }],
    t: [600, 20, { amenity: 'school', name: 'SMP Negeri 11' }],
    u: [700, 20, { amenity: 'school', name: 'SD Negeri Kembang IV' }],
    x: [0, 3000, { amenity: 'pharmacy', name: 'Apotek Sehat' }],
    y: [3000, 0, { amenity: 'pharmacy', name: 'Apotek Waras' }],
  },
  ways: {
    AB: { name: 'Jalan Diponegoro' },
    BC: { name: 'Jalan Diponegoro' },
    CD: { name: 'Gang Mawar II' },
    BE: { name: 'Gang Mawar I' },
  },
});
await importMap({ ...server, ...directories });

async function searchLabels(q, position) {
  const response = await customer
    .get('/places')
    .query({ q, ...position })
    .expect(200);
  return response.body.items.map(({ label }) => label);
}

describe('GET /places', () => {
  it.each([
    ['pasar kem', 'Pasar Kembang Baru'],
    ['pasr kembnag', 'Pasar Kembang Baru'],
    ['  KEMBANG   pasar ', 'Pasar Kembang Baru'],
    ['jl.diponegoro no. 12', 'Jalan Diponegoro'],
    ['Gg. Mawar I No.3, Kec. Kembang, Kota Baru 60281', 'Gang Mawar I'],
    ['gg mawar 2', 'Gang Mawar II'],
    ['rs sutomo', 'Rumah Sakit Dr. Soetomo'],
    ['smpn1', 'SMP Negeri 1'],
    ['SMP N 01', 'SMP Negeri 1'],
    ['smp negeri I', 'SMP Negeri 1'],
    ['smpn 11', 'SMP Negeri 11'],
    ['sdn kembang 4', 'SD Negeri Kembang IV'],
    ['apotik waras', 'Apotek Waras'],
  ])('ranks first for %j: %s', async (query, expectedLabel) => {
    expect((await searchLabels(query))[0]).toBe(expectedLabel);
  });

  it.each([
    [getPosition(0, 2500), ['Apotek Sehat', 'Apotek Waras']],
    [getPosition(2500, 0), ['Apotek Waras', 'Apotek Sehat']],
  ])('ranks the nearer place first from %j', async (position, expectedLabels) => {
    expect(await searchLabels('apotek', position)).toEqual(expectedLabels);
  });

  it('lists a street of several ways once', async () => {
    expect(await searchLabels('diponegoro')).toEqual(['Jalan Diponegoro']);
  });

  it.each(['xqzwv', "'&|!:*%_\\", '🛵'])('finds nothing for %j', async (query) => {
    expect(await searchLabels(query)).toEqual([]);
  });
});

it('GET /schools finds only schools, with their chat disabled', async () => {
  const response = await customer.get('/schools?q=kembang');

  expect(response.body.items).toMatchObject([{ name: 'SD Negeri Kembang IV', chatEnabled: false }]);
});

describe('GET /places/nearby', () => {
  const getNearby = async (position) => (await customer.get('/places/nearby').query(position)).body;

  it('lists the places within reach, nearest first', async () => {
    const { items } = await getNearby(getPosition(-200, 0));

    expect(items.map(({ label }) => label)).toEqual([
      'Pasar Kembang Baru',
      'Rumah Sakit Dr. Soetomo',
    ]);
  });

  it('names the street under the pin', async () => {
    expect((await getNearby(getPosition(405, 200))).streetName).toBe('Gang Mawar I');
  });

  it.each([
    [getPosition(0, 0), true],
    [getPosition(50_000, 0), false],
  ])('reports whether %j is in a service area', async (position, isInServiceArea) => {
    expect(await getNearby(position)).toMatchObject({ isInServiceArea });
  });
});

describe('GET /tiles/:z/:x/:y', () => {
  const viewer = createHttpClient(server);

  it('returns the streets and their names without a token', async () => {
    const response = await viewer.get('/tiles/15/26332/16374').responseType('blob');

    expect(String(response.body)).toContain('Jalan Diponegoro');
  });

  it.each(['1/2/0', '40/0/0', 'a/b/c'])('refuses tile %s', async (tilePath) => {
    expect((await viewer.get(`/tiles/${tilePath}`)).status).toBe(400);
  });
});
