import {
  formatEditableScore,
  getWinningSide,
  isUsualScore,
  MAX_SCORE_LENGTH,
  orientScore,
  parseScore,
  swapSides,
} from '@tamis/domain';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { Field } from '../../components/form/Field';
import { TextField } from '../../components/form/TextField';
import { spacing } from '../../theme';
import { Scoreboard } from './Scoreboard';

// The keyboards that show digits first and still reach punctuation and letters.
const KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' });

/** Returns whether the side typed first won, or null when `score` is null or does not say. */
function proposeOutcome(score) {
  const side = score && getWinningSide(score);
  return side === null ? null : side === 0;
}

/** The fields `score` and `won`. The score proposes `won` until the user chooses it. */
export function ScoreFields({ playerName, autoFocus }) {
  const { t, i18n } = useTranslation('results');
  const { clearErrors, setValue, trigger } = useFormContext();
  // A form focuses its first error in registration order, so `score` must register before `won`.
  const text = useController({ name: 'score' }).field.value;
  const { field: wonField, fieldState, formState } = useController({ name: 'won' });
  const [isOutcomeChosen, setIsOutcomeChosen] = useState(false);
  const score = parseScore(text);
  const isUndecided = score !== null && proposeOutcome(score) === null;
  const isUnusual = score !== null && !isUsualScore(score);

  function changeScore(newText) {
    setValue('score', newText, { shouldDirty: true });
    clearErrors('score');
    if (!isOutcomeChosen) {
      wonField.onChange(proposeOutcome(parseScore(newText)) ?? formState.defaultValues.won);
    }
  }

  function chooseOutcome(won) {
    setIsOutcomeChosen(true);
    wonField.onChange(won);
  }

  function getOutcomeHint() {
    if (isUndecided) return t('form.outcomeUndecided');
    const isProposed = score && !isOutcomeChosen && text !== formState.defaultValues.score;
    return isProposed ? t('form.outcomeProposed') : undefined;
  }

  return (
    <>
      <View style={styles.score}>
        <TextField
          name="score"
          label={t('form.score')}
          hint={t(isUnusual ? 'form.scoreUnusual' : 'form.scoreHint')}
          hintTone={isUnusual ? 'warning' : 'secondary'}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          autoFocus={autoFocus}
          keyboardType={KEYBOARD_TYPE}
          maxLength={MAX_SCORE_LENGTH}
          onBlur={() => text && trigger('score')}
          onChangeText={changeScore}
        />
        <Scoreboard
          playerName={playerName}
          score={score && orientScore(score, wonField.value)}
          won={wonField.value}
        />
        {isUndecided && score.sets.length > 0 && (
          <Button
            variant="link"
            icon={ArrowUpDown}
            label={t('form.swapSides')}
            style={styles.swapButton}
            onPress={() => changeScore(formatEditableScore(swapSides(score), i18n.language))}
          />
        )}
      </View>
      <Field
        field={wonField}
        label={t('form.outcome')}
        hint={getOutcomeHint()}
        errorMessage={fieldState.error?.message}
      >
        <ChipGroup
          label={t('form.outcome')}
          options={[
            { value: true, label: t('outcomes.win') },
            { value: false, label: t('outcomes.loss') },
          ]}
          value={wonField.value}
          onChange={chooseOutcome}
        />
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  score: { gap: spacing.md },
  swapButton: { alignSelf: 'flex-end', marginVertical: -spacing.md },
});
