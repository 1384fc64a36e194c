// Small parts that several screens share.
import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator, Button as PaperButton, Icon, Text, type TextProps } from 'react-native-paper';
import { t } from './strings';
import { GAP, GUTTER, layout, TARGET, type Theme, useAppTheme } from './theme';

/** Paper's button is 40 high, which is short of a thumb. */
export function Button(props: ComponentProps<typeof PaperButton>) {
  return <PaperButton {...props} style={[styles.pill, props.style]} contentStyle={styles.target} />;
}

export function Muted({ variant = 'bodySmall', ...props }: TextProps<never>) {
  const { colors } = useAppTheme();
  return (
    <Text
      {...props}
      variant={variant}
      style={[{ color: colors.onSurfaceVariant, letterSpacing: 0 }, props.style]}
    />
  );
}

export function Heading({ children }: { children: string }) {
  return (
    <Text variant="titleMedium" role="heading" aria-level={2}>
      {children}
    </Text>
  );
}

export function Figure({ label, value, large }: { label: string; value: string; large?: boolean }) {
  return (
    <View style={styles.figure}>
      <Muted>{label}</Muted>
      <Text variant={large ? 'titleLarge' : 'titleSmall'}>{value}</Text>
    </View>
  );
}

export function Figures({ children }: { children: ReactNode }) {
  return <View style={[layout.wrap, styles.figures]}>{children}</View>;
}

export function Panel(props: { children: ReactNode; testID?: string }) {
  const { colors } = useAppTheme();
  return <View {...props} style={[styles.panel, { backgroundColor: colors.elevation.level1 }]} />;
}

export function Note({
  tone,
  icon,
  children,
}: {
  tone?: keyof Theme['tones'];
  icon?: string;
  children: string;
}) {
  const [backgroundColor, color] = useAppTheme().tones[tone ?? 'unknown'];
  return (
    <View style={[layout.row, styles.note, { backgroundColor }]}>
      <Icon source={icon ?? 'information-outline'} size={18} color={color} />
      <Text variant="bodyMedium" style={[layout.fill, { color }]}>
        {children}
      </Text>
    </View>
  );
}

export const SampleNote = () => (
  <Note tone="risky" icon="flask-outline">
    {t.common.sample}
  </Note>
);

export function Spinner({ label = t.common.loading }: { label?: string }) {
  return <ActivityIndicator aria-label={label} style={styles.spinner} />;
}

interface MessageProps {
  icon: string;
  title: string;
  body: string;
  action?: { label: string; onPress(): void };
}

/** An empty or failed screen, which says what to do next. */
export function Message({ icon, title, body, action }: MessageProps) {
  const { colors } = useAppTheme();
  return (
    <ScrollView contentContainerStyle={styles.message} keyboardShouldPersistTaps="handled">
      <View style={[styles.emblem, { backgroundColor: colors.primaryContainer }]}>
        <Icon source={icon} size={36} color={colors.onPrimaryContainer} />
      </View>
      <Text variant="titleLarge" role="heading" aria-level={2} style={styles.centred}>
        {title}
      </Text>
      <Muted variant="bodyMedium" style={styles.centred}>
        {body}
      </Muted>
      {action && (
        <Button mode="contained" onPress={action.onPress}>
          {action.label}
        </Button>
      )}
    </ScrollView>
  );
}

/** The foot of a screen, for its main action. */
export function BottomBar({ children, inset = 0 }: { children: ReactNode; inset?: number }) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.bar, { borderColor: colors.outlineVariant, paddingBottom: GAP + inset }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: TARGET / 2 },
  target: { minHeight: TARGET },
  figures: { alignItems: 'flex-end' },
  figure: { flexGrow: 1, flexBasis: 88 },
  panel: { borderRadius: 12, padding: GUTTER, gap: GAP },
  note: { borderRadius: 12, paddingHorizontal: 12, paddingVertical: GAP },
  spinner: { margin: GUTTER * 2 },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: GUTTER * 2,
    paddingBottom: GUTTER * 6,
    gap: GUTTER,
  },
  emblem: { padding: 20, borderRadius: 40 },
  centred: { textAlign: 'center' },
  bar: { borderTopWidth: StyleSheet.hairlineWidth, paddingHorizontal: GUTTER, paddingTop: GAP, gap: GAP },
});
