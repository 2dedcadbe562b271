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

function getArea(table: CityTable, rowIndex: number): CityArea {
  return getCell(table.areas, getCell(table.areaIndexes, rowIndex));
}

export function getCity(rowIndex: number): City {
  const table = cityData.loadTable();
  return {
    name: getCell(table.names, rowIndex),
    populationInThousands: getCell(table.populationsInThousands, rowIndex),
    ...getCoordinates(table, rowIndex),
    ...getArea(table, rowIndex),
  };
}

/** Skips the cities of other countries than `countryCode`, unless that is null. */
export function findNearestCity(coordinates: Coordinates, countryCode: string | null): City {
  const table = cityData.loadTable();
  let nearest = { rowIndex: 0, distanceKm: Infinity };
  for (const rowIndex of table.names.keys()) {
    const cityCountryCode = getArea(table, rowIndex).countryCode;
    if (countryCode && cityCountryCode && cityCountryCode !== countryCode) continue;
    const distanceKm = computeDistanceKm(coordinates, getCoordinates(table, rowIndex));
    if (distanceKm < nearest.distanceKm) nearest = { rowIndex, distanceKm };
  }
  return getCity(nearest.rowIndex);
}

export function listCountryTimeZones(countryCode: string | null): string[] {
  return cityData
    .loadTable()
    .areas.filter((area) => area.countryCode === countryCode)
    .map(({ timeZone }) => timeZone);
}

export function getCountryName(countryCode: string, language: Language): string {
  return cityData.loadCountryNames()[language]?.[countryCode] ?? countryCode;
}

/** Returns "Ontario, Canada" or "Egypt", or an empty string for a city without a country. */
export function formatCityArea({ region, countryCode }: CityArea, language: Language): string {
  const countryName = getCountryName(countryCode, language);
  return region ? `${region}, ${countryName}` : countryName;
}

/** Evaluates the city list ahead of the first search. */
export function preloadCities(): void {
  cityData.loadTable();
}
