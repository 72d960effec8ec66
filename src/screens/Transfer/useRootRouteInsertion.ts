import { CommonActions, useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRootNavigation } from '../../routes/navigation';
import { useAppSelector } from '../../store/hooks';
import { selectHasCompletedSetup } from '../../store/settingsSlice';

/**
 * Erasing, and restoring on first launch, replace the navigator's screen set and leave the current
 * screen alone in the stack. This inserts the new root below it, so that going back leads there.
 */
export function useRootRouteInsertion(): void {
  const navigation = useRootNavigation();
  const { key, name } = useRoute();
  const isBottomRoute = useNavigationState(({ routes }) => routes[0]?.key === key);
  const rootName = useAppSelector(selectHasCompletedSetup) ? 'Home' : 'FirstSetup';

  useEffect(() => {
    if (!isBottomRoute) return;
    navigation.dispatch(
      CommonActions.reset({ index: 1, routes: [{ name: rootName }, { key, name }] }),
    );
  }, [isBottomRoute, key, name, navigation, rootName]);
}
