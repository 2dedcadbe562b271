import { z } from 'zod';
import divorce from './content/divorce.json';
import dress from './content/dress.json';
import fasting from './content/fasting.json';
import food from './content/food.json';
import funerals from './content/funerals.json';
import hajj from './content/hajj.json';
import marriage from './content/marriage.json';
import menstruation from './content/menstruation.json';
import oaths from './content/oaths.json';
import prayer from './content/prayer.json';
import purification from './content/purification.json';
import trade from './content/trade.json';
import travel from './content/travel.json';
import zakat from './content/zakat.json';
import { fiqhTopicSchema, type FiqhTopic } from './fiqh-topic';

const CONTENT_FILES: unknown[][] = [
  divorce,
  dress,
  fasting,
  food,
  funerals,
  hajj,
  marriage,
  menstruation,
  oaths,
  prayer,
  purification,
  trade,
  travel,
  zakat,
];

/** Model-written from the cited manuals. No scholar has reviewed them. */
export const FIQH_TOPICS: FiqhTopic[] = z.array(fiqhTopicSchema).parse(CONTENT_FILES.flat());
