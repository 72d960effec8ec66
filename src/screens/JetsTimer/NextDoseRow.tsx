import type { ReactElement } from 'react';
import { Countdown } from '../../components/Countdown';
import { ListRow } from '../../components/ListRow';
import { useAnnouncement } from '../../components/useAnnouncement';
import { CHEMICAL_NAMES } from '../../formatting/chemicals';
import { formatTime } from '../../formatting/dates';
import { lowercaseFirst } from '../../formatting/text';
import { useRootNavigation } from '../../routes/navigation';
import type { Dose } from '../../storage/schemas/dose';
import type { PlanRecord } from '../../storage/schemas/records';
import { useDoseAvailability } from '../../store/plan/useDoseAvailability';

export function NextDoseRow({ dose, record }: { dose: Dose; record: PlanRecord }): ReactElement {
  const navigation = useRootNavigation();
  const { availableAtMs, isAvailable } = useDoseAvailability(dose, record);
  const name = dose.isSecondHalf ? 'second half' : lowercaseFirst(CHEMICAL_NAMES[dose.chemical]);
  useAnnouncement(isAvailable ? `You can add the ${name} now.` : null);

  const countdown = (
    <>
      Wait <Countdown deadlineMs={availableAtMs} />, until {formatTime(availableAtMs)}
    </>
  );
  return (
    <ListRow
      icon={isAvailable ? 'drop' : 'timer'}
      iconColor={isAvailable ? 'accent' : 'high'}
      title={`Next: ${name}`}
      subtitle={isAvailable ? 'You can add it now' : countdown}
      isHighlighted={isAvailable}
      onPress={() => navigation.popTo('DosePlan', { recordId: record.id })}
    />
  );
}
