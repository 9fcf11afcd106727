import type { OsmTags } from '../../backend/src/map-import/osmExtract';

function splitNames(text: string): string[] {
  return text.split(/,\s+/);
}

function combineNames(prefixes: string[], suffixes: string[], separator = ' '): string[] {
  return prefixes.flatMap((prefix) => suffixes.map((suffix) => prefix + separator + suffix));
}

export const NEIGHBORHOOD_NAMES = combineNames(
  splitNames('Karang, Kedung, Sido, Tambak, Banyu, Tegal, Sumber, Marga, Jati, Mojo, Purwo, Giri'),
  splitNames('rejo, sari, mulyo, agung, wangi, kerto, luhur, harjo, mukti, dadi, arum, waru'),
  '',
);

const HISTORIC_NAMES = splitNames(`Kartini, Pattimura, Imam Bonjol, Teuku Umar, Veteran,
  Cut Nyak Dien, Hasanuddin, Dewi Sartika, Hayam Wuruk, Ronggowarsito, Sultan Agung, Trunojoyo,
  Wahid Hasyim, Ahmad Dahlan, Yos Sudarso, Supriyadi, Airlangga, Brawijaya, Majapahit, Mataram,
  Sriwijaya, Singosari, Pajajaran, Merapi, Merbabu, Semeru, Lawu, Bromo, Kelud, Muria, Sindoro,
  Rinjani, Ciremai, Slamet Riyadi, Gatot Subroto, Urip Sumoharjo, Agus Salim, Cokroaminoto,
  Sunan Kalijaga, Sunan Giri, Sunan Ampel, Pramuka, Kusuma Bangsa, Tentara Pelajar, Adisucipto`);

export const COMMON_NAMES = splitNames(`Melati, Mawar, Kenanga, Cempaka, Anggrek, Dahlia, Kamboja,
  Flamboyan, Teratai, Seruni, Kemuning, Menur, Kantil, Mangga, Rambutan, Nangka, Sawo, Duku,
  Manggis, Belimbing, Delima, Salak, Jambu, Cemara, Beringin, Trembesi, Mahoni, Randu, Merpati,
  Kutilang, Gelatik, Kepodang, Perkutut, Merak, Nuri, Arjuna, Bima, Nakula, Sadewa, Srikandi,
  Kresna, Abimanyu, Gatotkaca, Semar, Serayu, Brantas, Progo, Cimanuk, Kawung, Truntum`);

const NAME_SUFFIXES = splitNames(`Indah, Asri, Sari, Baru, Jaya, Permai, Utara, Selatan, Timur,
  Barat, Tengah, Dalam, Lor, Kidul, Wetan, Kulon`);
const LOCAL_NAMES = [...COMMON_NAMES, ...combineNames(COMMON_NAMES, NAME_SUFFIXES)];

export const ROAD_NAMES = {
  collector: combineNames(['Jalan'], HISTORIC_NAMES),
  throughStreet: COMMON_NAMES.map((name) => `Jalan ${name} Raya`),
  street: combineNames(['Jalan'], LOCAL_NAMES),
  alley: combineNames(['Gang'], LOCAL_NAMES),
};

export const ALLEY_NUMERALS = splitNames('I, II, III, IV, V, VI, VII, VIII, IX, X, XI, XII');

const MOSQUE_NAMES = splitNames(`Al-Ikhlas, An-Nur, At-Taqwa, Al-Hidayah, Nurul Huda, Al-Falah,
  Darussalam, Al-Amin, Miftahul Jannah, Nurul Iman, Al-Barokah, Ar-Rahman, Baitul Makmur`);
const OWNER_NAMES = splitNames(`Bu Sri, Pak Slamet, Mbok Darmi, Cak Man, Bu Tini, Pak Kumis,
  Mas Joko, Yu Parmi, Mbah Karto, Bu Endang, Pak Darto, Mbak Yuni`);
const BUSINESS_NAMES = splitNames(`Sumber Rejeki, Makmur, Sinar Jaya, Barokah, Sentosa, Lestari,
  Rahayu, Mitra, Sejahtera, Anugerah, Mulia, Harapan`);

export interface PlaceType {
  prefixes: string[];
  /** Without it, the place is named after its neighborhood. */
  names?: string[];
  tags: OsmTags;
  /** The probability that a neighborhood has one. */
  probability: number;
}

function definePlaceType(
  probability: number,
  prefixes: string,
  tags: OsmTags,
  names?: string[],
): PlaceType {
  return { probability, prefixes: splitNames(prefixes), tags, names };
}

export const MOSQUE_TAGS = { amenity: 'place_of_worship', religion: 'muslim' };

export const PLACE_TYPES = [
  definePlaceType(1, 'Masjid, Masjid, Musholla', MOSQUE_TAGS, MOSQUE_NAMES),
  definePlaceType(1, 'Warung, Soto, Bakso, Sate, Pecel', { amenity: 'restaurant' }, OWNER_NAMES),
  definePlaceType(0.8, 'Toko, Swalayan', { shop: 'convenience' }, BUSINESS_NAMES),
  definePlaceType(0.6, 'SD Negeri, SD Negeri, MI, TK Pertiwi', { amenity: 'school' }),
  definePlaceType(0.25, 'SMP Negeri 1, SMP Negeri 2, SMA Negeri 1, SMK', { amenity: 'school' }),
  definePlaceType(0.4, 'Kantor Kelurahan, Balai Warga', { office: 'government' }),
  definePlaceType(0.3, 'Apotek', { amenity: 'pharmacy' }, BUSINESS_NAMES),
  definePlaceType(0.25, 'Puskesmas, Klinik', { amenity: 'clinic' }),
  definePlaceType(0.15, 'Pasar', { amenity: 'marketplace' }),
  definePlaceType(0.1, 'Gereja', { amenity: 'place_of_worship', religion: 'christian' }),
  definePlaceType(0.1, 'Hotel, Wisma', { tourism: 'hotel' }, BUSINESS_NAMES),
  definePlaceType(0.1, 'SPBU', { amenity: 'fuel' }),
];
