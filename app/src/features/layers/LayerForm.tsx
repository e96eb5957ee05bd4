// The form for a layer: cover, title, description, and for a trail who can see it.

import { limits } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../components/controls/Button';
import { confirm } from '../../services/notices';
import { Screen } from '../../components/frame/Screen';
import { RestoredNotice } from '../../components/forms/RestoredNotice';
import { TextField } from '../../components/forms/TextField';
import { FooterButton, VisibilityPicker } from '../sharing';
import { CoverField } from './CoverField';
import { useLayerForm, type Subject } from './useLayerForm';

type Props = Subject & { title: string };

export function LayerForm({ title, ...subject }: Props) {
  const { t } = useTranslation();
  const { kind, layer, parent } = subject;
  const { form, picture, changed, restored, chooseCover, discard } = useLayerForm(subject);

  async function askToDiscard() {
    const confirmLabel = t('layers.form.discard');
    if (await confirm({ title: t('layers.form.discardTitle'), confirmLabel, destructive: true }))
      discard();
  }

  return (
    <Screen
      title={title}
      subtitle={parent && t('layers.form.inside', { title: parent.title })}
      scroll
      padded
      actions={
        changed &&
        !restored && (
          <Button disabled={form.isSubmitting} onPress={askToDiscard}>
            {t('layers.form.discard')}
          </Button>
        )
      }
      footer={
        <FooterButton busy={form.isSubmitting} onPress={form.submitForm}>
          {layer ? t('common.save') : t(`layers.create.${kind}`)}
        </FooterButton>
      }>
      {restored && <RestoredNotice onDiscard={discard} />}
      <View style={styles.words}>
        <TextField
          form={form}
          name="title"
          label={t('layers.form.title')}
          hint={t(`layers.form.hints.${kind}`)}
          limit={limits.titleMax}
          returnKeyType="done"
        />
        <TextField
          form={form}
          name="description"
          label={t('layers.form.description')}
          hint={t('layers.form.optional')}
          limit={limits.descriptionMax}
          multiline
        />
      </View>
      <CoverField
        kind={kind}
        layer={layer}
        picture={picture}
        photoId={form.values.coverPhotoId}
        onChoose={chooseCover}
      />
      {kind === 'trail' && (
        <>
          <Text role="heading" variant="titleMedium" style={styles.heading}>
            {t('sharing.whoCanSee')}
          </Text>
          <VisibilityPicker
            trailId={layer?.id}
            value={form.values.audience}
            onChange={(audience) => form.setFieldValue('audience', audience)}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  words: { gap: 6 },
  heading: { marginTop: 8, marginBottom: -4 },
});
