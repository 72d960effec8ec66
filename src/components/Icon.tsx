import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, type ColorName } from '../theme/colors';

function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

/** Stroked paths on a 24 pt grid. */
const ICON_PATHS = {
  back: 'M15 5l-7 7 7 7',
  bell: 'M6 10a6 6 0 0 1 12 0v4l2 3.5H4L6 14zM10 21h4',
  bubbles:
    createCirclePath(8, 16, 3.5) + createCirclePath(17, 11, 2.8) + createCirclePath(9.5, 6, 1.9),
  chart: 'M4 4v16h16M8 14l3.5-4.5 3 3L20 6.5',
  check: 'M5 12.5l4.5 4.5L19 7',
  close: 'M6 6l12 12M18 6L6 18',
  download: 'M12 4v11M7.5 11l4.5 4.5 4.5-4.5M5 20h14',
  drop: 'M12 3.5c2.8 3.7 6.5 7.2 6.5 10.8a6.5 6.4 0 0 1-13 0C5.5 10.7 9.2 7.2 12 3.5z',
  edit: 'M4 20l1-4.5L16 4.5a2 2 0 0 1 3.5 3.5L8.5 19zM14 6.5l3.5 3.5',
  file: 'M6 3h8l5 5v13H6zM13.5 3.5V8.5h5M9.5 13h6M9.5 17h6',
  forward: 'M9 5l7 7-7 7',
  help:
    createCirclePath(12, 12, 9.5) + 'M9.3 9.5a2.7 2.7 0 1 1 4 2.4c-.9.5-1.3 1-1.3 1.8M12 17v.01',
  history: createCirclePath(12, 12, 9) + 'M12 7v5l3.2 2',
  home: 'M4 11l8-7.5 8 7.5v9.5h-5.5v-6h-5v6H4z',
  info: createCirclePath(12, 12, 9.5) + 'M12 11v5.5M12 7.5v.01',
  lock: 'M5.5 11h13v9.5h-13zM8 11V8a4 4 0 0 1 8 0v3',
  minus: 'M5 12h14',
  plus: 'M5 12h14M12 5v14',
  share: 'M12 15V3.5M8 7l4-4 4 4M7.5 11H5v9.5h14V11h-2.5',
  skip: 'M6 6l7 6-7 6M17.5 6v12',
  sliders: 'M4 8h9M17 8h3M17 5v6M4 16h3M11 16h9M7 13v6',
  spoon: 'M21.5 13H3a6 5.5 0 0 0 12 0M5.5 9.5q3.5-6 7 0',
  timer: createCirclePath(12, 13.5, 7.5) + 'M12 9.5v4l2.5 1.5M9.5 2.5h5',
  trash: 'M4.5 7h15M9.5 7V4h5v3M6.5 7l1 13h9l1-13',
  undo: 'M8.5 5L4 9.5 8.5 14M4 9.5h10.5a5 5 0 0 1 0 10H11',
  upload: 'M12 16V4.5M7.5 8.5L12 4l4.5 4.5M5 20h14',
  warning: 'M12 3.5L21.5 20h-19zM12 10v4M12 17v.01',
  waves: 'M3 9c3-3.5 6 3.5 9 0s6 3.5 9 0M3 15.5c3-3.5 6 3.5 9 0s6 3.5 9 0',
} as const;

export type IconName = keyof typeof ICON_PATHS;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'textPrimary', size = 24 }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={ICON_PATHS[name]}
          fill="none"
          stroke={colors[color]}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
