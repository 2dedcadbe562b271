import type { School } from '@companion/contracts/school';

interface Manual {
  school: School;
  title: string;
}

/** The works that a position may cite, keyed by the name of their corpus file. */
export const MANUALS = {
  'hanafi-quduri': { school: 'hanafi', title: 'Mukhtasar al-Quduri' },
  'hanafi-hidaya': { school: 'hanafi', title: 'Al-Hidaya' },
  'hanafi-ikhtiyar': { school: 'hanafi', title: 'Al-Ikhtiyar' },
  'hanafi-nur-al-idah': { school: 'hanafi', title: 'Nur al-Idah' },
  'hanafi-maraqi-al-falah': { school: 'hanafi', title: 'Maraqi al-Falah' },
  'hanafi-durr-al-mukhtar': { school: 'hanafi', title: 'Al-Durr al-Mukhtar' },
  'maliki-risala': { school: 'maliki', title: 'Al-Risala of Ibn Abi Zayd' },
  'maliki-thamar-al-dani': { school: 'maliki', title: 'Al-Thamar al-Dani' },
  'maliki-khalil': { school: 'maliki', title: 'Mukhtasar Khalil' },
  'maliki-sharh-al-saghir': { school: 'maliki', title: 'Al-Sharh al-Saghir' },
  'maliki-qawanin-fiqhiyya': { school: 'maliki', title: 'Al-Qawanin al-Fiqhiyya' },
  'shafii-abu-shuja': { school: 'shafii', title: 'Matn Abi Shuja' },
  'shafii-minhaj-al-talibin': { school: 'shafii', title: 'Minhaj al-Talibin' },
  'shafii-umdat-al-salik': { school: 'shafii', title: 'Umdat al-Salik' },
  'shafii-kifayat-al-akhyar': { school: 'shafii', title: 'Kifayat al-Akhyar' },
  'shafii-iqna-shirbini': { school: 'shafii', title: 'Al-Iqna’ of al-Shirbini' },
  'shafii-fath-al-muin': { school: 'shafii', title: 'Fath al-Mu’in' },
  'hanbali-umdat-al-fiqh': { school: 'hanbali', title: 'Umdat al-Fiqh' },
  'hanbali-zad-al-mustaqni': { school: 'hanbali', title: 'Zad al-Mustaqni’' },
  'hanbali-iqna-hajjawi': { school: 'hanbali', title: 'Al-Iqna’ of al-Hajjawi' },
  'hanbali-rawd-al-murbi': { school: 'hanbali', title: 'Al-Rawd al-Murbi’' },
} as const satisfies Record<string, Manual>;

export type ManualId = keyof typeof MANUALS;
export const MANUAL_IDS = Object.keys(MANUALS) as ManualId[];

export function getManualTitle(manualId: ManualId): string {
  return MANUALS[manualId].title;
}
