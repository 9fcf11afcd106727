import { replaceMapShapes } from '../../models/mapShapes';
import { countPlaces, replacePlaces, type PlaceCounts } from '../../models/placeImport';
import { upsertImportedSchools } from '../../models/schools';
import type { Transaction } from '../../models/transaction';
import type { OsmExtract } from '../osmExtract';
import { buildMapShape } from './mapShapes';
import { listFeatures } from './osmFeatures';
import { buildPlacePart, findCityName } from './placeParts';

/** Replaces the places, streets and tile shapes with those of `extract`, and updates the schools. */
export async function importPlaces(
  transaction: Transaction,
  extract: OsmExtract,
): Promise<PlaceCounts> {
  const features = [...listFeatures(extract)];
  const cityName = findCityName(features);
  const mapShapes = features.flatMap((feature) => buildMapShape(feature) ?? []);
  const placeParts = features.flatMap((feature) => buildPlacePart(feature, cityName) ?? []);

  await replaceMapShapes(transaction, mapShapes);
  await replacePlaces(transaction, placeParts);
  await upsertImportedSchools(transaction);
  return countPlaces(transaction);
}
