import { z } from 'zod';
import additiveNames from '../content/vocabulary/additive-names.json';
import alcohol from '../content/vocabulary/alcohol.json';
import animalDerivatives from '../content/vocabulary/animal-derivatives.json';
import blood from '../content/vocabulary/blood.json';
import descriptors from '../content/vocabulary/descriptors.json';
import fish from '../content/vocabulary/fish.json';
import flavourings from '../content/vocabulary/flavourings.json';
import grammar from '../content/vocabulary/grammar.json';
import insectsAndSeafood from '../content/vocabulary/insects-and-seafood.json';
import meat from '../content/vocabulary/meat.json';
import pig from '../content/vocabulary/pig.json';
import produce from '../content/vocabulary/produce.json';
import qualifiers from '../content/vocabulary/qualifiers.json';
import staples from '../content/vocabulary/staples.json';
import { termGroupSchema, type TermGroup } from './vocabulary-schema';

export function loadTermGroups(): TermGroup[] {
  return z
    .array(termGroupSchema)
    .parse([
      ...additiveNames,
      ...alcohol,
      ...animalDerivatives,
      ...blood,
      ...descriptors,
      ...fish,
      ...flavourings,
      ...grammar,
      ...insectsAndSeafood,
      ...meat,
      ...pig,
      ...produce,
      ...qualifiers,
      ...staples,
    ]);
}
