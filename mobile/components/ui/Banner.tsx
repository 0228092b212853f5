import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '@/constants/layout';
import type { Toast } from '@/contexts/toasts';
import { useSpokenOnIos } from '@/hooks/announce';
import { usePalette } from '@/hooks/theme';
import { AppText } from './AppText';
import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

type BannerTone = NonNullable<Toast['tone']>;

export const TONE_ICONS: Record<BannerTone, IconName> = {
  green: 'checkmark-circle',
  blue: 'information-circle',
  amber: 'warning',
  red: 'alert-circle',
};

interface BannerProps {
  tone: BannerTone;
  title: string;
  body?: string | null;
  icon?: IconName;
  actions?: (Action | undefined)[];
  /** An action beside the text, where a row of buttons would cost too much height. */
  link?: Action;
}

export function Banner({
  tone,
  title,
  body,
  icon = TONE_ICONS[tone],
  actions = [],
  link,
}: BannerProps): ReactNode {
  const { fill, line } = usePalette().tones[tone];
  const buttons = actions.filter((action) => action !== undefined);
  useSpokenOnIos(tone === 'blue' ? undefined : title);
  return (
    <Column
      gap={10}
      role={tone === 'red' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: fill, borderColor: line }]}
    >
      <Row gap={10} top={!link}>
        <Icon name={icon} color={tone} />
        <Column fill gap={2}>
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
          {body ? (
            <AppText variant="detail" color={tone}>
              {body}
            </AppText>
          ) : null}
        </Column>
        {link && (
          <Column style={styles.link}>
            <Button {...link} variant="link" compact />
          </Column>
        )}
      </Row>
      {buttons.length > 0 && (
        <Row>
          {buttons.map((action) => (
            <Button key={action.label} {...action} variant="secondary" compact fill />
          ))}
        </Row>
      )}
    </Column>
  );
}

/** Why a save failed, or nothing if it has not. */
export function FailureBanner({ error }: { error: Error | null | undefined }): ReactNode {
  return error && <Banner tone="red" title={error.message} />;
}

const styles = StyleSheet.create({
  banner: { alignSelf: 'stretch', padding: 12, borderRadius: RADIUS.medium, borderWidth: 1 },
  // Its touch target reaches into the banner's padding.
  link: { maxWidth: '55%', margin: -10 },
});
