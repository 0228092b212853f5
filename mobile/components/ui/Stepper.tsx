import type { ReactNode } from 'react';
import { RADIUS } from '@/constants/layout';
import { themedStyles } from '@/hooks/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';

interface StepperProps {
  /** What is counted, as in "Add one Negroni". */
  noun: string;
  value: number;
  min: number;
  max: number;
  onStep(step: 1 | -1): void;
}

export function Stepper({ noun, value, min, max, onStep }: StepperProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={0} style={styles.stepper}>
      <IconButton
        icon={min === 0 && value === 1 ? 'trash-outline' : 'remove'}
        color="accent"
        label={`Remove one ${noun}`}
        disabled={value <= min}
        onPress={() => onStep(-1)}
      />
      <AppText variant="strong" centered aria-live="polite" style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon="add"
        color="accent"
        label={`Add one ${noun}`}
        disabled={value >= max}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  stepper: {
    justifyContent: 'space-between',
    borderRadius: RADIUS.medium,
    backgroundColor: colors.surface,
    boxShadow: `inset 0 0 0 1px ${colors.strongLine}`,
  },
  value: { minWidth: 22 },
}));
