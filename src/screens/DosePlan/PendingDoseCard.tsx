import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card, cardStyles } from '../../components/Card';
import { Countdown } from '../../components/Countdown';
import { DoseHeader } from '../../components/DoseHeader';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { formatPrimaryAmount, formatSecondaryAmount } from '../../formatting/amounts';
import { CHEMICAL_NAMES, HANDLING_INSTRUCTIONS } from '../../formatting/chemicals';
import { formatDoseTarget } from '../../formatting/doses';
import { formatJetsInstruction } from '../../formatting/jets';
import { formatPercent } from '../../formatting/numbers';
import { lowercaseFirst } from '../../formatting/text';
import type { Dose } from '../../storage/schemas/dose';
import type { PlanRecord } from '../../storage/schemas/records';
import { useDoseAvailability } from '../../store/plan/useDoseAvailability';
import type { ColorName } from '../../theme/colors';
import { useIsCompact } from '../../theme/layout';
import { AmountPanel } from './AmountPanel';
import { DoseActions, type DosePhase } from './DoseActions';
import { DoseDetails } from './DoseDetails';
import { MeasureIllustration } from './MeasureIllustration';

interface Props {
  dose: Dose;
  record: PlanRecord;
  stepNumber: number;
  /** The pending dose that this one is queued behind. */
  precedingDose: Dose | undefined;
}

export function PendingDoseCard({ dose, record, stepNumber, precedingDose }: Props): ReactElement {
  const { availableAtMs, isAvailable } = useDoseAvailability(dose, record);
  const { volumeUnit } = record.settingsSnapshot;
  const name = CHEMICAL_NAMES[dose.chemical];
  const shareText = formatPercent(dose.stagedAmountBase / dose.fullAmountBase);
  // On a small screen the details follow the buttons, which they would push out of view.
  const isCompact = useIsCompact();
  const details = <DoseDetails dose={dose} record={record} />;

  let phase: DosePhase = isAvailable ? 'active' : 'waiting';
  if (precedingDose) phase = 'queued';
  const isActive = phase === 'active';

  return (
    <Card role="group" aria-label={name} style={isActive && cardStyles.highlighted}>
      <DoseHeader
        marker={<AppText variant="bodyStrong">{stepNumber}</AppText>}
        title={name}
        detail={formatDoseTarget(dose)}
        badge={
          dose.isRequired ? (
            <Badge label="Required" color="danger" />
          ) : (
            !isActive && <Badge label="Next" color="textSecondary" />
          )
        }
      />
      {precedingDose && (
        <IconLine icon="timer" color="high">
          {dose.isSecondHalf
            ? 'Wait until 45 minutes after the first half'
            : `Wait until 10 minutes after the ${lowercaseFirst(CHEMICAL_NAMES[precedingDose.chemical])}`}
        </IconLine>
      )}
      {phase === 'waiting' && (
        <Row gap="sm">
          <Icon name="timer" color="high" />
          <AppText variant="heading" color="high">
            Wait <Countdown deadlineMs={availableAtMs} /> to add this
          </AppText>
        </Row>
      )}
      <AmountPanel
        label={`Add ${isActive ? 'now' : 'after the wait'} (${shareText})`}
        amount={formatPrimaryAmount(dose.displayUnits, volumeUnit)}
        detail={formatSecondaryAmount(dose.displayUnits, volumeUnit)}
        illustration={<MeasureIllustration units={dose.displayUnits} volumeUnit={volumeUnit} />}
        isMuted={!isActive}
      />
      {!isCompact && details}
      {isActive && (
        <>
          <AppText>{HANDLING_INSTRUCTIONS[dose.chemical]}</AppText>
          <IconLine icon="bubbles" color="accent">
            {formatJetsInstruction(record).title}
          </IconLine>
        </>
      )}
      <DoseActions dose={dose} phase={phase} />
      {isCompact && details}
    </Card>
  );
}

function IconLine({
  icon,
  color,
  children,
}: {
  icon: IconName;
  color: ColorName;
  children: ReactNode;
}): ReactElement {
  return (
    <Row gap="sm">
      <Icon name={icon} color={color} size={20} />
      <AppText variant="captionStrong" color={color}>
        {children}
      </AppText>
    </Row>
  );
}
