import { z } from 'zod';
import acidsAndAntioxidants from '../content/additives/acids-and-antioxidants.json';
import colours from '../content/additives/colours.json';
import enzymesStarchesAndCarriers from '../content/additives/enzymes-starches-and-carriers.json';
import flavourEnhancers from '../content/additives/flavour-enhancers.json';
import glazesGasesAndSweeteners from '../content/additives/glazes-gases-and-sweeteners.json';
import mineralSalts from '../content/additives/mineral-salts.json';
import preservatives from '../content/additives/preservatives.json';
import thickenersAndEmulsifiers from '../content/additives/thickeners-and-emulsifiers.json';
import { additiveSchema, type Additive, type TermDefinition } from './vocabulary-schema';

const RULE_ID_BY_ORIGIN: Record<Additive['origin'], string> = {
  plant: 'permitted',
  mineral: 'permitted',
  synthetic: 'permitted',
  microbial: 'permitted',
  'animal-product': 'permitted',
  mixed: 'mixed-origin',
  animal: 'animal-derivative',
  insect: 'insect',
  alcohol: 'carrier-alcohol',
};

const MIXED_ORIGIN_OVERRIDES: TermDefinition['overrides'] = {
  plant: 'stated-source',
  crop: 'stated-source',
  microbial: 'stated-source',
  halal: 'declared-halal',
};

export function loadAdditives(): Additive[] {
  return z
    .array(additiveSchema)
    .parse([
      ...colours,
      ...preservatives,
      ...acidsAndAntioxidants,
      ...thickenersAndEmulsifiers,
      ...mineralSalts,
      ...flavourEnhancers,
      ...glazesGasesAndSweeteners,
      ...enzymesStarchesAndCarriers,
    ]);
}

export function createAdditiveDefinition(additive: Additive): TermDefinition {
  return {
    role: 'substance',
    ruleId: additive.ruleId ?? RULE_ID_BY_ORIGIN[additive.origin],
    overrides: additive.origin === 'mixed' ? MIXED_ORIGIN_OVERRIDES : undefined,
    additive,
  };
}
