// Settings: plain rows, each with a title, a word of explanation and one icon.

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider, List } from 'react-native-paper';
import { Screen } from '../../components/frame/Screen';
import { useGo } from '../../navigation/routes';
import { useAccount } from '../../services/api';
import { setUnits, useUnits } from '../../services/units';
import { signOut } from '../account';
import { Row } from './Row';

export function SettingsScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const { email, handle } = useAccount();
  const units = useUnits();

  return (
    <Screen title={t('settings.title')} scroll>
      <List.Subheader role="heading">{t('settings.account')}</List.Subheader>
      <Row
        icon="account-edit-outline"
        title={t('settings.editProfile')}
        description={`@${handle}`}
        onPress={() => go.navigate('EditProfile')}
      />
      <Row
        icon="lock-outline"
        title={t('settings.changePassword')}
        description={email}
        onPress={() => go.navigate('ChangePassword')}
      />
      <Row
        icon="home-lock"
        title={t('homes.title')}
        description={t('homes.settingsHint')}
        onPress={() => go.navigate('Homes')}
      />
      <Row
        icon="cancel"
        title={t('settings.blocked')}
        description={t('settings.blockedHint')}
        onPress={() => go.navigate('BlockedUsers')}
      />
      <Divider style={styles.divider} />
      <List.Subheader role="heading">{t('settings.device')}</List.Subheader>
      <Row
        icon="ruler"
        title={t('settings.miles')}
        description={t(`settings.units.${units}`)}
        checked={units === 'mi'}
        onPress={() => setUnits(units === 'mi' ? 'km' : 'mi')}
      />
      <Row
        icon="cloud-upload-outline"
        title={t('settings.uploads')}
        description={t('settings.uploadsHint')}
        onPress={() => go.navigate('Uploads')}
      />
      <Divider style={styles.divider} />
      <Row
        icon="information-outline"
        title={t('settings.credits')}
        onPress={() => go.navigate('Credits')}
      />
      <Row icon="logout" title={t('account.signOut')} onPress={signOut} />
      <Row
        icon="delete-outline"
        title={t('settings.deleteAccount')}
        destructive
        onPress={() => go.navigate('DeleteAccount')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  divider: { marginVertical: 6 },
});
