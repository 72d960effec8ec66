import {
  CommonActions,
  useFocusEffect,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import { useCallback } from 'react';
import type { RootNavigation, RootStackParamList } from './types';

export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}

/** Opens a screen directly above Home, so that going back never returns to a finished flow. */
export function openAboveHome<Name extends keyof RootStackParamList>(
  navigation: Pick<RootNavigation, 'dispatch'>,
  name: Name,
  params?: RootStackParamList[Name],
): void {
  navigation.dispatch(({ routes }: NavigationState) =>
    CommonActions.reset({
      index: 1,
      routes: [
        { key: routes[0]?.key, name: 'Home' },
        { name, params },
      ],
    }),
  );
}

/** Closes the current screen once it is focused and its subject, such as a record, is gone. */
export function useCloseWhenMissing(isMissing: boolean): void {
  const navigation = useRootNavigation();
  useFocusEffect(
    useCallback(() => {
      if (isMissing) navigation.goBack();
    }, [isMissing, navigation]),
  );
}
