import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { useServices } from '../services/ServicesContext';
import type { Clock } from '../services/types';

const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS_PT = 32;

/** Records a tap, and returns whether it repeats the previous one in time and position. */
type DoubleTapDetector = (event: GestureResponderEvent) => boolean;

function createDoubleTapDetector(clock: Clock): DoubleTapDetector {
  let previousTap = { timeMs: -Infinity, pageX: 0, pageY: 0 };

  // A screen reader or keyboard activation has no coordinates.
  return ({ nativeEvent: { pageX = 0, pageY = 0 } }) => {
    const timeMs = clock.getNowMs();
    const isDoubleTap =
      Math.abs(timeMs - previousTap.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
      Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) < DOUBLE_TAP_RADIUS_PT;
    if (!isDoubleTap) previousTap = { timeMs, pageX, pageY };
    return isDoubleTap;
  };
}

const DoubleTapContext = createContext<DoubleTapDetector>(() => false);

/** One detector serves the whole app, because the second tap often lands on the next screen. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const [detectDoubleTap] = useState(() => createDoubleTapDetector(clock));
  return <DoubleTapContext value={detectDoubleTap}>{children}</DoubleTapContext>;
}

export function useDoubleTapDetector(): DoubleTapDetector {
  return useContext(DoubleTapContext);
}
