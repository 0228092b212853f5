import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/palette';
import { usePalette } from '@/hooks/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface Fact {
  label: string;
  value: string;
}

/** An icon beside a small label over its value. */
export function IconFact({
  icon,
  label,
  value,
  onPress,
}: Fact & { icon: IconName; onPress?(): void }): ReactNode {
  const fact = (
    <Row gap={12}>
      <Icon name={icon} />
      <Column fill>
        <AppText variant="detail">{label}</AppText>
        <AppText variant="strong">{value}</AppText>
      </Column>
      {onPress && <Icon name="chevron-forward" size={18} />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{fact}</Touchable> : fact;
}

/** A label at the left and its value at the right. */
export function SummaryLine({
  label,
  value,
  color,
  total,
}: Fact & { color?: ColorName; total?: boolean }): ReactNode {
  return (
    <Row gap={16} style={{ justifyContent: 'space-between' }}>
      <AppText variant={total ? 'strong' : 'detail'}>{label}</AppText>
      <AppText variant={total ? 'title' : 'label'} color={color} style={{ textAlign: 'right' }}>
        {value}
      </AppText>
    </Row>
  );
}

/** Equal columns, split by thin rules. */
export function RuledRow({ children }: { children: ReactNode }): ReactNode {
  const backgroundColor = usePalette().line;
  return (
    <Row gap={4} top>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <View style={{ width: 1, height: 30, alignSelf: 'center', backgroundColor }} />
          )}
          <Column fill centered gap={2}>
            {child}
          </Column>
        </Fragment>
      ))}
    </Row>
  );
}
