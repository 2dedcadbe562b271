import { assessLabel, type Label, type LabelAssessment } from '@companion/halal/assess-label';
import { correctModelReading } from '@companion/halal/correct-model-reading';
import type { HalalStatus } from '@companion/halal/rule-schema';
import { storedHalalResultSchema, type Scan, type StoredHalalResult } from '../history';

interface SourcedLabel extends Label {
  source: 'photo' | 'typed' | 'online';
  isCorrected?: boolean;
}

export interface HalalResult extends LabelAssessment {
  label: SourcedLabel;
  verdict: HalalStatus;
  /** The user's own note. It has no effect on `verdict`. */
  manufacturerAnswer?: string;
}

/** Drops the fields that `storedHalalResultSchema` lacks. */
function mapToStoredHalalResult(result: HalalResult): StoredHalalResult {
  return storedHalalResultSchema.parse(result satisfies StoredHalalResult);
}

/** A field that `HalalResult` requires and older stored results lack gets its default here. */
export function mapFromStoredHalalResult(storedResult: StoredHalalResult): HalalResult {
  return storedResult;
}

/** Returns undefined when `label` is too incomplete for a verdict. */
export function createHalalResult(label: SourcedLabel): HalalResult | undefined {
  const { verdict, ...findings } = assessLabel(label);
  return verdict && { label, verdict, ...findings };
}

export function createScanContent(
  result: HalalResult,
): Pick<Scan, 'sourceText' | 'resultText' | 'verdict'> & { details: StoredHalalResult } {
  const { label, verdict } = result;
  return {
    sourceText: label.text,
    resultText: verdict,
    verdict,
    details: mapToStoredHalalResult(result),
  };
}

export function isPartialReading({ modelReading }: SourcedLabel): boolean {
  return modelReading !== undefined && !(modelReading.isComplete && modelReading.isLegible);
}

/** A partial reading stays partial unless the user confirms that `text` is the whole list. */
export function correctLabel(
  label: SourcedLabel,
  text: string,
  isWholeList: boolean,
): SourcedLabel {
  const correctedLabel = { ...label, text, isCorrected: label.isCorrected || text !== label.text };
  if (!label.modelReading) return correctedLabel;

  const isComplete = isWholeList || !isPartialReading(label);
  return {
    ...correctedLabel,
    modelReading: {
      ...correctModelReading(label.modelReading, label.text, text),
      isComplete,
      isLegible: isComplete,
    },
  };
}
