// Asks whether a spot where photos were hidden is the person's home. Until they answer, they stay hidden.

import type { HomeQuestion } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../components/controls/Button';
import { Picture } from '../../components/pictures/Picture';
import { requireOnline, useAction } from '../../data/action';
import { answerHomeQuestion } from '../../data/homes';
import { photoPath } from '../../data/pictures';
import { confirm, toast } from '../../services/notices';
import { useColors } from '../../theme';
import { townOf } from './words';

export function HomeQuestionCard({ question }: { question: HomeQuestion }) {
  const { t } = useTranslation();
  const colors = useColors();
  const color = colors.onTertiaryContainer;
  const { id, photoId, photoCount: count } = question;
  const { run: answer, isPending } = useAction({
    mutationFn: (isHome: boolean) => answerHomeQuestion(id, isHome),
    onSuccess: (_, isHome) =>
      toast(t(isHome ? 'homes.question.kept' : 'corrections.placeRevealed')),
  });

  async function reveal() {
    const sure =
      requireOnline() &&
      (await confirm({
        title: t('corrections.ask.revealPlace.title', { count }),
        message: t('homes.question.noMessage'),
        confirmLabel: t('corrections.ask.revealPlace.confirm'),
      }));
    if (sure) await answer(false);
  }

  return (
    <View
      role="group"
      aria-label={t('homes.question.title')}
      style={[styles.card, { backgroundColor: colors.tertiaryContainer }]}>
      <Picture path={photoPath(photoId, 'thumb')} style={styles.thumb} />
      <View style={styles.words}>
        <Text variant="titleSmall" style={{ color }}>
          {t('homes.question.title')}
        </Text>
        <Text variant="bodySmall" style={{ color }}>
          {t('homes.question.why', {
            count,
            name: townOf(question) || t('homes.question.somewhere'),
          })}
        </Text>
        <View style={styles.answers}>
          <Button compact disabled={isPending} onPress={reveal}>
            {t('homes.question.no')}
          </Button>
          <Button compact disabled={isPending} onPress={() => answer(true)}>
            {t('homes.question.yes')}
          </Button>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 12,
    marginHorizontal: 16,
    marginVertical: 6,
    padding: 12,
    paddingBottom: 0,
    borderRadius: 12,
  },
  thumb: { width: 52, height: 52, borderRadius: 10 },
  words: { flex: 1, gap: 2 },
  answers: { flexDirection: 'row', justifyContent: 'flex-end', gap: 8, marginRight: -6 },
});
