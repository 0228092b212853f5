import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '@/constants/layout';
import type { ToneName } from '@/constants/palette';
import { type AnyStatus, STATUS_LOOKS } from '@/constants/status-looks';
import { usePalette } from '@/hooks/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface PillProps {
  label: string;
  tone: ToneName;
  icon?: IconName;
  /** Squarer and larger, for a table's label or a rating. */
  tag?: boolean;
}

export function Pill({ label, tone, icon, tag }: PillProps): ReactNode {
  const backgroundColor = usePalette().tones[tone].fill;
  return (
    <Row gap={4} style={[styles.pill, tag && styles.tag, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText variant={tag ? 'label' : 'tag'} color={tone} numberOfLines={1}>
        {label}
      </AppText>
    </Row>
  );
}

export function StatusPill({ status }: { status: AnyStatus }): ReactNode {
  return <Pill {...STATUS_LOOKS[status]} />;
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: 5, borderRadius: RADIUS.round },
  tag: { maxWidth: 140, borderRadius: RADIUS.small },
});
