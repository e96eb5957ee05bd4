// Whose data and drawings the app is built on. Each row opens its source.

import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Screen } from '../../components/frame/Screen';
import { Row } from './Row';

const sources = [
  { key: 'places', icon: 'map-marker-outline', url: 'https://www.geonames.org' },
  { key: 'shapes', icon: 'earth', url: 'https://www.naturalearthdata.com' },
  {
    key: 'zones',
    icon: 'clock-outline',
    url: 'https://github.com/evansiroky/timezone-boundary-builder',
  },
  { key: 'streets', icon: 'map-outline', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'icons', icon: 'shape-outline', url: 'https://pictogrammers.com/library/mdi/' },
  { key: 'font', icon: 'format-font', url: 'https://fonts.google.com/specimen/Roboto' },
] as const;

export function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.credits')} scroll>
      {sources.map(({ key, icon, url }) => (
        <Row
          key={key}
          icon={icon}
          title={t(`settings.sources.${key}.name`)}
          description={t(`settings.sources.${key}.use`)}
          onPress={() => Linking.openURL(url)}
        />
      ))}
    </Screen>
  );
}
