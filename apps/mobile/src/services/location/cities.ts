import type { Language } from '@companion/contracts/language';
import { computeDistanceKm, type Coordinates } from '@companion/prayer/geodesy';
import { COORDINATE_SCALE, type CityArea, type CityTable } from './city-data-format';
import cityData from './generated/city-data.cjs';

export interface City extends Coordinates, CityArea {
  name: string;
  populationInThousands: number;
}

function getCell<Value>(column: Value[], index: number): Value {
  const value = column[index];
  if (value === undefined)
    throw new RangeError(`index must be below ${column.length}, received ${index}`);
  return value;
}

function getCoordinates(table: CityTable, rowIndex: number): Coordinates {
  return {
    latitude: getCell(table.latitudes, rowIndex) / COORDINATE_SCALE,
    longitude: getCell(table.longitudes, rowIndex) / COORDINATE_SCALE,
  };
}

export function getCity(rowIndex: number): City {
  const table = cityData.loadTable();
  return {
    name: getCell(table.names, rowIndex),
    populationInThousands: getCell(table.populationsInThousands, rowIndex),
    ...getCoordinates(table, rowIndex),
    ...getCell(table.areas, getCell(table.areaIndexes, rowIndex)),
  };
}

export function findNearestCity(coordinates: Coordinates): City {
  const table = cityData.loadTable();
  let nearest = { rowIndex: 0, distanceKm: Infinity };
  for (const rowIndex of table.names.keys()) {
    const distanceKm = computeDistanceKm(coordinates, getCoordinates(table, rowIndex));
    if (distanceKm < nearest.distanceKm) nearest = { rowIndex, distanceKm };
  }
  return getCity(nearest.rowIndex);
}

export function getCountryName(countryCode: string, language: Language): string {
  return cityData.loadCountryNames()[language]?.[countryCode] ?? countryCode;
}

/** Returns "Ontario, Canada" or "Egypt". */
export function formatCityArea({ region, countryCode }: CityArea, language: Language): string {
  const countryName = getCountryName(countryCode, language);
  return region ? `${region}, ${countryName}` : countryName;
}

/** Evaluates the city list ahead of the first search. */
export function preloadCities(): void {
  cityData.loadTable();
}
