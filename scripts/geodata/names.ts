// The names that a traveller would use, where GeoNames has an official's.

/** Words for "city", "ward" and the like that are no part of the name, by country. */
const ADMINISTRATIVE: Record<string, RegExp> = {
  AU: /^City of /,
  CH: /^Stadt /,
  CN: / (Chengguanzhen|Zhen|Shi|County|(Residential )?District)$/,
  GU: / Village$/,
  JP: /-(shi|ku|chō|machi|mura)$| City$/,
  KI: / Village$/,
  KP: /-(si|ŭp)$/,
  KR: /-(si|gun|gu|eup)$/,
  PH: /^City of /,
  TH: /^(Khwaeng|Amphoe) | Subdistrict$/,
  TV: / Village$/,
  US: /^City of | \((balance|historical)\)$/,
  VN: /^(Thành Phố|Thị Trấn|Thị Xã|Huyện) /i,
};

/** Scholars' marks on names from other scripts, as in "Wādī Mūsá", which no road sign has. */
const TRANSCRIBED = 'AE AF BD BH CY EG GR IL IN IQ IR JO KW LY NP OM PK PS QA SA SD SY YE'.split(
  ' ',
);
const unmarked = (name: string) => name.normalize('NFD').replace(/\p{M}/gu, '');

export function everydayName(name: string, countryCode: string): string {
  const pattern = ADMINISTRATIVE[countryCode];
  const plain = pattern ? name.replace(new RegExp(pattern, `${pattern.flags}g`), '') : name;
  if (TRANSCRIBED.includes(countryCode)) return unmarked(plain);
  // Swiss quarters come as "Horgen / Horgen (Dorfkern)" and "Zürich (Kreis 11) / Oerlikon".
  if (countryCode !== 'CH') return plain;
  return plain.replace(/^.+ \/ /, '').replace(/ \((Dorf|Dorfkern)\)$/, '');
}

/** Like "Marseille 15" and "Zürich (Kreis 11) / Oerlikon". */
export const isNumberedPartOf = (name: string, city: string) =>
  name.startsWith(city) && /^ (\(Kreis )?\d/.test(name.slice(city.length));

/** The city stands beside it, so "Paris 05 Panthéon" is "Panthéon". A bare number needs the city. */
export function nameWithin(name: string, city: string): string {
  if (!isNumberedPartOf(name, city)) return name;
  const rest = name.slice(city.length + 1).replace(/^\d+ |^\(|\)$/g, '');
  return /^\d+$/.test(rest) ? name : rest;
}

/** GeoNames mixes in airport codes, and spellings in lower case that a machine transliterated. */
export const isWrittenByPeople = (name: string) => !/^([A-Z]{3}|[a-z][ -~]*)?$/.test(name);
