import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { setUpServer } from '../../../test/support/setUpServer';
import { buildServiceAreas, writeTinyMap } from '../../../test/support/tinyMaps';
import { importMap } from './importMap';

const server = await setUpServer();

function writeMap({ schoolNode = 'S', schoolName = 'SD Negeri 4' } = {}) {
  return writeTinyMap({
    nodes: {
      A: [0, 0],
      B: [400, 0],
      [schoolNode]: [100, 20, { amenity: 'school', name: schoolName }],
    },
    ways: { AB: {} },
  });
}

const runImport = (directories) => importMap({ ...server, ...directories });
const selectRows = async (table) => (await server.database.query(`SELECT * FROM ${table}`)).rows;

async function importEditedMap(fileName, editContent) {
  const directories = await writeMap();
  const path = join(directories.mapDataDirectory, fileName);
  await writeFile(path, editContent(await readFile(path)));
  return runImport(directories);
}

it('leaves the rows alone when the input is unchanged', async () => {
  const directories = await writeMap();
  await runImport(directories);
  const areas = await selectRows('service_areas');

  await runImport(directories);

  expect(await selectRows('service_areas')).toEqual(areas);
});

it('gives two instances that start at once the same graph', async () => {
  const directories = await writeMap();

  const [first, second] = await Promise.all([runImport(directories), runImport(directories)]);

  expect(first).toEqual(second);
});

it.each([{ schoolName: 'SD Negeri 4 Melati' }, { schoolNode: 'T' }])(
  "keeps a school's id after the change %j",
  async (change) => {
    await runImport(await writeMap());
    const [{ id }] = await selectRows('schools');

    await runImport(await writeMap(change));

    expect(await selectRows('schools')).toMatchObject([{ id }]);
  },
);

describe('map.osm.pbf', () => {
  it.each([
    [
      'truncated',
      (content) => content.subarray(0, -20),
      /is corrupt, truncated or not an OSM PBF file/,
    ],
    [
      'an HTML error page',
      () => '<html>404 Not Found</html>',
      /is corrupt, truncated or not an OSM PBF file/,
    ],
    ['empty', () => '', /map.osm.pbf/],
  ])('is refused when it is %s', async (_name, editContent, expectedMessage) => {
    await expect(importEditedMap('map.osm.pbf', editContent)).rejects.toThrow(expectedMessage);
  });

  it('leaves the previous map in place when it is corrupt', async () => {
    await runImport(await writeMap());
    const places = await selectRows('places');

    await importEditedMap('map.osm.pbf', () => 'corrupt').catch(() => undefined);

    expect(await selectRows('places')).toEqual(places);
  });
});

describe('service-areas.geojson', () => {
  it.each([
    ['a byte order mark', `\ufeff${buildServiceAreas({ cashAllowed: false, maxKm: 15 })}`],
    [
      'column names and text values from a GIS export',
      buildServiceAreas({ CASH_ALLOWED: 'False', MAX_KM: '15' }),
    ],
    ['no maxKm', buildServiceAreas({ cashAllowed: false })],
  ])('is read with %s', async (_name, content) => {
    await importEditedMap('service-areas.geojson', () => content);

    expect(await selectRows('service_areas')).toMatchObject([{ cash_allowed: false, max_km: 15 }]);
  });

  it.each([
    ['no cashAllowed', buildServiceAreas({}), 'features[0].properties.cashAllowed'],
    [
      'swapped coordinates',
      buildServiceAreas().replaceAll('[109.2,0]', '[0,109.2]'),
      'Expected [longitude, latitude]',
    ],
    [
      'an area that the extract does not cover',
      buildServiceAreas().replaceAll('109.', '110.'),
      'no motorcycle road in the service areas',
    ],
  ])('is refused with %s', async (_name, content, expectedMessage) => {
    await expect(importEditedMap('service-areas.geojson', () => content)).rejects.toThrow(
      expectedMessage,
    );
  });
});
