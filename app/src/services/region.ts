// The country of the phone's locale, such as "GB".

import { getLocales } from 'expo-localization';

export const deviceRegion = (): string | undefined => getLocales()[0]?.regionCode ?? undefined;
