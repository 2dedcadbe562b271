import { affirmationSchema, EMOTIONS, type Affirmation, type Emotion } from './affirmation-schema';
import anger from './content/anger.json';
import gratitude from './content/gratitude.json';
import grief from './content/grief.json';
import hope from './content/hope.json';
import patience from './content/patience.json';
import strength from './content/strength.json';

const affirmationsByEmotion: Partial<Record<Emotion, Affirmation[]>> = {};

export function listAffirmations(emotion: Emotion): readonly Affirmation[] {
  const content = { patience, anger, grief, gratitude, hope, strength }[emotion];
  affirmationsByEmotion[emotion] ??= affirmationSchema.array().parse(content);
  return affirmationsByEmotion[emotion];
}

export function listAllAffirmations(): Affirmation[] {
  return EMOTIONS.flatMap(listAffirmations);
}

export function findAffirmation(id: string): Affirmation | undefined {
  return listAllAffirmations().find((affirmation) => affirmation.id === id);
}
