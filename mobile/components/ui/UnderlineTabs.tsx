import type { ReactNode } from 'react';
import { themedStyles } from '@/hooks/theme';
import { AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface UnderlineTabsProps<Value extends string> {
  labels: Record<Value, string>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function UnderlineTabs<Value extends string>({
  labels,
  value,
  onChange,
}: UnderlineTabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={0} role="tablist" style={styles.bar}>
      {(Object.keys(labels) as Value[]).map((each) => (
        <Touchable
          key={each}
          role="tab"
          aria-selected={each === value}
          onPress={() => onChange(each)}
          style={[styles.tab, each === value && styles.active]}
        >
          <AppText variant="label" color={each === value ? 'accent' : 'muted'} centered>
            {labels[each]}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  tab: { flex: 1, borderBottomWidth: 2, borderColor: colors.clear },
  active: { borderColor: colors.accent },
}));
