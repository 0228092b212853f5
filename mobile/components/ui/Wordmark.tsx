import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import mark from '@/assets/images/mark.png';
import { AppText } from './AppText';
import { Column } from './Layout';

export function Wordmark(): ReactNode {
  return (
    <Column centered gap={8}>
      <Image source={mark} accessibilityLabel="" style={styles.mark} />
      <AppText variant="display" heading={1} style={styles.name}>
        Bluehour
      </AppText>
      <AppText variant="detail" centered>
        {'Find a bar, book a table,\norder from your seat.'}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  mark: { width: 112, height: 112, marginBottom: 8 },
  name: { textTransform: 'uppercase', letterSpacing: 2 },
});
