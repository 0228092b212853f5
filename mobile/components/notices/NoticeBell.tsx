import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { RADIUS } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/navigation';
import { useLatestNotices } from '@/hooks/notices';
import { themedStyles } from '@/hooks/theme';

export function NoticeBell(): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const unread = useLatestNotices().data?.unread ?? 0;
  const count = unread > 99 ? '99+' : unread;
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        ground="quiet"
        label={unread ? `Notices, ${count} unread` : 'Notices'}
        onPress={() => navigation.navigate('Notices')}
      />
      {unread > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="tab" color="white" centered maxFontSizeMultiplier={1}>
            {count}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: -2,
    right: -4,
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderRadius: RADIUS.round,
    backgroundColor: colors.dangerFill,
    pointerEvents: 'none',
  },
}));
