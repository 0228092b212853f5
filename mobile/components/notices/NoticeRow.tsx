import type { Notice } from '@bluehour/core/api/notices';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { themedStyles } from '@/hooks/theme';
import { describeOwnTime } from '@/utils/wording';

export function NoticeRow({ notice, onPress }: { notice: Notice; onPress(): void }): ReactNode {
  const styles = useStyles();
  const aboutOrder = notice.kind.endsWith('order');
  return (
    <Card onPress={onPress} style={!notice.read && styles.unread}>
      <Row gap={12}>
        <IconCircle
          name={aboutOrder ? 'receipt' : 'calendar'}
          tone={aboutOrder ? 'green' : 'violet'}
          size={44}
        />
        <Column fill gap={2}>
          <AppText variant="strong">{notice.title}</AppText>
          <AppText variant="detail" color="body">
            {notice.body}
          </AppText>
          <AppText variant="caption">{describeOwnTime(notice.createdAt)}</AppText>
        </Column>
        {!notice.read && <View role="img" aria-label="Unread" style={styles.dot} />}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  unread: { borderColor: colors.tones.blue.line, backgroundColor: colors.tones.blue.fill },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.accent },
}));
