import { useEffect, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../routes/types';
import { MAX_NOTE_LENGTH } from '../../storage/schemas/records';
import { selectRecord } from '../../store/history/historySelectors';
import { saveNote } from '../../store/history/historyThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { contentColumn, radii, spacing } from '../../theme/layout';
import { textStyles } from '../../theme/typography';

const SAVE_DELAY_MS = 600;

export function NoteScreen({ navigation, route }: ScreenProps<'Note'>): ReactElement {
  const { recordId } = route.params;
  const dispatch = useAppDispatch();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const savedNote = useAppSelector((state) => selectRecord(state, recordId)?.note ?? '');
  const [note, setNote] = useState(savedNote);
  const isFull = note.length >= MAX_NOTE_LENGTH;

  // The note is saved at each pause in typing and on leaving, so that no way out loses it.
  useEffect(() => {
    const saveCurrentNote = (): void => dispatch(saveNote(recordId, note));
    const timeoutId = setTimeout(saveCurrentNote, SAVE_DELAY_MS);
    const removeListener = navigation.addListener('beforeRemove', saveCurrentNote);
    return () => {
      clearTimeout(timeoutId);
      removeListener();
    };
  }, [dispatch, navigation, note, recordId]);

  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={frame.y - insets.bottom}
      style={styles.container}
    >
      <Screen
        header={<ScreenHeader title="Note" onBack={navigation.goBack} />}
        hasOwnLayout
        footer={
          <Row>
            <AppText
              variant="captionStrong"
              color={isFull ? 'high' : 'textSecondary'}
              isNumeric
              style={styles.counter}
            >
              {note.length} of {MAX_NOTE_LENGTH}
              {isFull && ' · full'}
            </AppText>
            <Button label="Done" flex={1} onPress={navigation.goBack} />
          </Row>
        }
      >
        <View style={styles.column}>
          <TextInput
            aria-label="Note"
            autoFocus
            multiline
            maxLength={MAX_NOTE_LENGTH}
            value={note}
            // An input method can exceed `maxLength` while it composes text.
            onChangeText={(text) => setNote(text.slice(0, MAX_NOTE_LENGTH))}
            placeholder="Cloudy water, a new filter, guests…"
            placeholderTextColor={colors.textSecondary}
            selectionColor={colors.accent}
            keyboardAppearance="dark"
            style={styles.input}
          />
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  column: { ...contentColumn, flex: 1 },
  counter: { flex: 1 },
  input: {
    ...textStyles.body,
    flex: 1,
    padding: spacing.lg,
    textAlignVertical: 'top',
    color: colors.textPrimary,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
});
