import type { ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { LoadProblem } from '../../storage/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { saveState } from '../../store/persistence';
import { loadProblemsDismissed } from '../../store/storageStatusSlice';
import { colors } from '../../theme/colors';
import { contentColumn, spacing } from '../../theme/layout';
import { maxFontScales } from '../../theme/typography';

const SAVE_FAILED_MESSAGE = "Couldn't save – try again";

const LOAD_PROBLEM_MESSAGES: Record<LoadProblem, string> = {
  read_failed:
    "Some saved data couldn't be read. It hasn't been erased: reopen Dropwise to try again.",
  corrupt: "Some saved data couldn't be read. Everything else is here, and a copy has been kept.",
  newer_version: 'Some saved data is from a newer Dropwise. Update the app to see it.',
};

/** Reports a failed save or unreadable data, above whichever screen is open. */
export function StorageBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { hasSaveFailed, loadProblems } = useAppSelector((state) => state.storageStatus);
  useAnnouncement(hasSaveFailed ? SAVE_FAILED_MESSAGE : null);

  const [loadProblem] = loadProblems;
  if (!hasSaveFailed && !loadProblem) return null;
  return (
    <View
      role="alert"
      style={{
        paddingTop: insets.top,
        backgroundColor: hasSaveFailed ? colors.danger : colors.high,
      }}
    >
      <StatusBar barStyle="dark-content" />
      {hasSaveFailed && (
        <BannerRow
          message={SAVE_FAILED_MESSAGE}
          actionLabel="Retry"
          onPress={() => void dispatch(saveState())}
        />
      )}
      {loadProblem && (
        <BannerRow
          message={LOAD_PROBLEM_MESSAGES[loadProblem]}
          actionLabel="OK"
          onPress={() => dispatch(loadProblemsDismissed())}
        />
      )}
    </View>
  );
}

interface BannerRowProps {
  message: string;
  actionLabel: string;
  onPress: () => void;
}

function BannerRow({ message, actionLabel, onPress }: BannerRowProps): ReactElement {
  return (
    <Row gap="sm" style={styles.row}>
      <Icon name="warning" color="textOnAccent" />
      <AppText
        variant="captionStrong"
        color="textOnAccent"
        maxFontSizeMultiplier={maxFontScales.control}
        style={styles.message}
      >
        {message}
      </AppText>
      <Touchable onPress={onPress} style={styles.action}>
        <AppText
          variant="button"
          color="textOnAccent"
          maxFontSizeMultiplier={maxFontScales.control}
        >
          {actionLabel}
        </AppText>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: contentColumn,
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
