import { LIMITS } from '@bluehour/core/limits';
import { type ReactNode, useState } from 'react';
import { TextInput } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { themedStyles, usePalette } from '@/hooks/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(text: string): void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const colors = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Row fill style={[styles.box, focused && styles.focused]}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={LIMITS.searchLength}
        maxFontSizeMultiplier={1.5}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    paddingLeft: 12,
    borderRadius: RADIUS.medium,
    borderWidth: 1,
    borderColor: colors.strongLine,
    backgroundColor: colors.page,
  },
  focused: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.heading,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: 16,
  },
}));
