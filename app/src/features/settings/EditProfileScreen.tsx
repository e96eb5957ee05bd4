// The user's picture, which is saved when picked, and their name, handle and bio.

import { limits, profileEditSchema, settingsApi } from '@travel-memory/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/pictures/Avatar';
import { Button } from '../../components/controls/Button';
import { toast } from '../../services/notices';
import { Screen } from '../../components/frame/Screen';
import { RestoredNotice } from '../../components/forms/RestoredNotice';
import { TextField } from '../../components/forms/TextField';
import { useForm } from '../../components/forms/useForm';
import { refreshAccount, showAccount, useSetAvatar } from '../../data/account';
import { requireOnline } from '../../data/action';
import { useGo } from '../../navigation/routes';
import { call, useAccount } from '../../services/api';
import { pickPicture } from '../uploads';
import { SubmitButton } from './SubmitButton';

function AvatarEditor() {
  const { t } = useTranslation();
  const account = useAccount();
  const { run, isPending } = useSetAvatar();
  const choose = async () => {
    const picked = requireOnline() && (await pickPicture());
    if (picked) await run(picked.form);
  };
  return (
    <View style={styles.picture}>
      <Avatar person={account} size={80} />
      <Button mode="outlined" loading={isPending} disabled={isPending} onPress={choose}>
        {t('settings.choosePicture')}
      </Button>
      {!!account.avatarUrl && (
        <Button disabled={isPending} onPress={() => run(null)}>
          {t('settings.removePicture')}
        </Button>
      )}
    </View>
  );
}

export function EditProfileScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const { displayName, handle, bio } = useAccount();
  // The session's copy may be older than a change made on another device.
  useEffect(() => void refreshAccount(), []);
  const form = useForm({
    schema: profileEditSchema,
    initialValues: { displayName, handle, bio },
    draft: 'profile',
    async onSubmit(_, body) {
      await showAccount(await call(settingsApi.editProfile, { body }));
      toast(t('settings.profileSaved'));
    },
    onDone: () => go.goBack(),
  });

  return (
    <Screen title={t('settings.editProfile')} scroll padded>
      {form.restored && <RestoredNotice onDiscard={form.resetForm} />}
      <AvatarEditor />
      <View>
        <TextField
          form={form}
          name="displayName"
          label={t('account.displayName')}
          limit={limits.displayNameMax}
          autoComplete="name"
          autoCapitalize="words"
        />
        <TextField
          form={form}
          name="handle"
          label={t('account.handle')}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
        <TextField
          form={form}
          name="bio"
          label={t('settings.bio')}
          limit={limits.bioMax}
          multiline
        />
      </View>
      <SubmitButton form={form}>{t('common.save')}</SubmitButton>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 12,
    marginBottom: 8,
  },
});
