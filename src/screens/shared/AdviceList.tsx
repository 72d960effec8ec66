import type { ReactElement } from 'react';
import type { Advice } from '../../chemistry/advice';
import type { Settings } from '../../chemistry/settings';
import { Notice } from '../../components/Notice';
import { formatAdvice } from '../../formatting/advice';

/** Returns whether `advice` must be read before anything is applied. */
export function isUrgentAdvice({ kind }: Advice): boolean {
  return kind === 'stalled' || kind === 'readings_inconsistent';
}

export function AdviceList({
  advice,
  settings,
}: {
  advice: Advice[];
  settings: Settings;
}): ReactElement[] {
  return advice.map((item) => {
    const message = formatAdvice(item, settings);
    return isUrgentAdvice(item) ? (
      <Notice key={message.title} {...message} icon="warning" color="high" />
    ) : (
      <Notice key={message.title} {...message} />
    );
  });
}
