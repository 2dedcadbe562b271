import type { School } from '@companion/contracts/school';

interface Manual {
  school: School;
  title: string;
}

/** The manuals that a position may cite, keyed by the name of their corpus file. */
export const MANUALS = {
  'hanafi-quduri': { school: 'hanafi', title: 'Mukhtasar al-Quduri' },
  'hanafi-hidaya': { school: 'hanafi', title: 'Al-Hidaya' },
  'hanafi-nur-al-idah': { school: 'hanafi', title: 'Nur al-Idah' },
  'maliki-khalil': { school: 'maliki', title: 'Mukhtasar Khalil' },
  'maliki-risala': { school: 'maliki', title: 'Al-Risala of Ibn Abi Zayd' },
  'maliki-qawanin-fiqhiyya': { school: 'maliki', title: 'Al-Qawanin al-Fiqhiyya' },
  'shafii-minhaj-al-talibin': { school: 'shafii', title: 'Minhaj al-Talibin' },
  'shafii-umdat-al-salik': { school: 'shafii', title: 'Umdat al-Salik' },
  'shafii-abu-shuja': { school: 'shafii', title: 'Matn Abi Shuja' },
  'hanbali-zad-al-mustaqni': { school: 'hanbali', title: 'Zad al-Mustaqni’' },
  'hanbali-umdat-al-fiqh': { school: 'hanbali', title: 'Umdat al-Fiqh' },
} as const satisfies Record<string, Manual>;

export type ManualId = keyof typeof MANUALS;

export const MANUAL_IDS = Object.keys(MANUALS) as ManualId[];

export function getManualTitle(manualId: ManualId): string {
  return MANUALS[manualId].title;
}
