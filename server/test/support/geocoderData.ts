import { loadAddresses } from '../../src/geocode/load/loadAddresses';
import { loadGazetteer } from '../../src/geocode/load/loadGazetteer';
import { loadPostalCodes } from '../../src/geocode/load/loadPostalCodes';
import { writeTemporaryFile } from './writeTemporaryFile';

// name, alternate names, lat, lng, country, GeoNames region[.subregion], population, feature code
const TOWNS = [
  ['Zürich', 'Zurigo,Цюрих,ZRH,zwrykh', 47.37, 8.55, 'CH', 'ZH', 340000],
  ['Rathaus', '', 47.372, 8.545, 'CH', 'ZH', 3000, 'PPLX'],
  ['Winterthur', '', 47.5, 8.72, 'CH', 'ZH', 90000],
  ['Sankt Gallen', '', 47.42, 9.37, 'CH', 'SG', 70000],
  ['Baden', '', 47.47, 8.31, 'CH', 'AG', 16000],
  ['Donat', '', 46.63, 9.43, 'CH', 'GR', 200],
  ['Baden', '', 48.01, 16.23, 'AT', '03', 26000],
  ['Vienna', 'Wien', 48.21, 16.37, 'AT', '09', 1700000],
  ['Munich', 'München', 48.14, 11.58, 'DE', '02', 1300000],
  ['Erlenbach', '', 49.17, 9.27, 'DE', '01', 4800],
  ['Erlenbach', '', 49.98, 9.64, 'DE', '02', 2400],
  ['Springfield', '', 39.8, -89.64, 'US', 'IL', 116000],
  ['Springfield', '', 37.22, -93.3, 'US', 'MO', 166000],
  ['Ontario', '', 34.06, -117.65, 'US', 'CA', 171000],
  ['Broadway', '', 38.61, -78.8, 'US', 'VA', 3800],
  ['London', '', 51.51, -0.13, 'GB', 'ENG', 8900000],
  ['London', '', 42.98, -81.23, 'CA', '08', 346000],
  ['On', '', 50.17, 5.29, 'BE', 'WAL', 1400],
  ['Usa', '', 33.53, 131.35, 'JP', '30', 55000],
  ['Madrid', '', 40.42, -3.7, 'ES', '29', 3200000],
  ['Alicante', '', 38.35, -0.48, 'ES', '60.A', 330000],
  ['Benidorm', '', 38.54, -0.13, 'ES', '60.A', 70000],
  ['Boalo', '', 40.72, -3.92, 'ES', '29', 5000],
  ['La Cabrera', '', 40.86, -3.61, 'ES', '29', 2600],
  ['Valdemorillo', '', 40.5, -4.07, 'ES', '29', 11000],
  ['Valdemorillo de la Sierra', 'Valdemorillo', 40.03, -1.78, 'ES', '54', 80],
];

// country, postal code, place name, lat, lng
const POSTAL_CODES = [
  ['CH', '8001', 'Zürich', 47.3721, 8.5417],
  ['CH', '8050', 'Zürich', 47.4108, 8.5446],
  ['CH', '1010', 'Lausanne', 46.53, 6.66],
  ['CH', '5017', 'Barmelweid', 47.42, 7.97],
  ['DE', '74235', 'Erlenbach', 49.1725, 9.2683],
  ['DE', '01945', 'Kroppen', 51.38, 13.8],
  ['DE', '01945', 'Guteborn', 51.42, 13.93],
  ['GB', 'SW1A', 'Westminster', 51.501, -0.142],
];

export const GAZETTEER_TEXT = TOWNS.map((town, index) => {
  const [name, alternateNames, lat, lng, country, region, population, featureCode = 'PPL'] = town;
  const [regionCode, subregionCode] = region.split('.');
  const identity = [index + 1, name, '', alternateNames, lat, lng, 'P', featureCode];
  const administration = [country, '', regionCode, subregionCode, '', ''];
  return [...identity, ...administration, population, '', 0, 'UTC', '2027-01-01'].join('\t');
}).join('\n');

export const POSTAL_CODES_TEXT = POSTAL_CODES.map(([country, postalCode, name, lat, lng]) =>
  [country, postalCode, name, '', '', '', '', '', '', lat, lng, 4].join('\t'),
).join('\n');

export const ADDRESSES_TEXT = `LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH
8.5391,47.3671,1,Bahnhofstrasse,,Zürich,,,8001,,
8.5392,47.3702,12a,Bahnhofstrasse,,Zürich,,,8001,,
8.5393,47.3753,90,Bahnhofstrasse,,Zürich,,,8001,,
8.5431,47.3731,3,Schulweg,,Zürich,,,8001,,
8.5432,47.4112,3,Schulweg,,Zürich,,,8050,,
11.5751,48.1371,8,Marienplatz,,München,,,80331,,
-89.6501,39.8001,100,Main Street,,,,,,,
`;

export function loadText(load, pool, text, options = {}) {
  return load(pool, { filePath: writeTemporaryFile(text), ...options });
}

export async function loadGeocoderData(pool) {
  await loadText(loadGazetteer, pool, GAZETTEER_TEXT);
  await loadText(loadPostalCodes, pool, POSTAL_CODES_TEXT);
  await loadText(loadAddresses, pool, ADDRESSES_TEXT);
}
