import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFullDisplayUnits } from '../../chemistry/dose';
import { isAcid } from '../../chemistry/rateTable';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card, cardStyles } from '../../components/Card';
import { Countdown } from '../../components/Countdown';
import { DoseHeader } from '../../components/DoseHeader';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import {
  formatDualAmount,
  formatPrimaryAmount,
  formatSecondaryAmount,
} from '../../formatting/amounts';
import { CHEMICAL_NAMES, formatStrength, HANDLING_INSTRUCTIONS } from '../../formatting/chemicals';
import { formatDoseLimit, formatDoseTarget, formatExpectedReading } from '../../formatting/doses';
import { formatJetsInstruction } from '../../formatting/jets';
import { formatFixed, formatPercent } from '../../formatting/numbers';
import { formatVolume } from '../../formatting/readings';
import { lowercaseFirst } from '../../formatting/text';
import type { Dose } from '../../storage/schemas/dose';
import type { PlanRecord } from '../../storage/schemas/records';
import { useDoseAvailability } from '../../store/plan/useDoseAvailability';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { AmountPanel } from './AmountPanel';
import { DoseActions, type DosePhase } from './DoseActions';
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
  const limitText = formatDoseLimit(dose, volumeUnit);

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
      <View style={styles.figures}>
        <Row isSpread>
          <AppText variant="caption">
            Full {formatDualAmount(getFullDisplayUnits(dose), volumeUnit)}
          </AppText>
          <AppText variant="caption">{formatExpectedReading(dose)}</AppText>
        </Row>
        <AppText variant="caption">{formatAssumptions(dose, record)}</AppText>
        {limitText !== null && <AppText variant="caption">{limitText}</AppText>}
      </View>
      {isActive && (
        <>
          <AppText>{HANDLING_INSTRUCTIONS[dose.chemical]}</AppText>
          <IconLine icon="bubbles" color="accent">
            {formatJetsInstruction(record).title}
          </IconLine>
        </>
      )}
      <DoseActions dose={dose} phase={phase} />
    </Card>
  );
}

/** States what the amount relies on, so that the owner can spot a wrong setting or reading. */
function formatAssumptions({ chemical }: Dose, record: PlanRecord): string {
  const settings = record.settingsSnapshot;
  const strength = formatStrength(chemical, settings);
  const product = strength === null ? '' : ` with ${strength}`;
  const readings =
    isAcid(chemical) && record.type === 'test'
      ? `, at alkalinity ${record.taPpm} and pH ${formatFixed(record.ph, 1)}`
      : '';
  return `For ${formatVolume(settings.volume, settings.volumeUnit)}${product}${readings}. The label comes first.`;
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

const styles = StyleSheet.create({
  figures: { gap: spacing.xs },
});
