import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Program, SimulationOutcome } from '../../api/contract/schemas';
import { hundredths, joined } from './format';
import { Muted } from './parts';
import { t } from './strings';
import { useAppTheme } from './theme';

/** All that tells a program from its namesakes. Nothing here is ever cut short. */
export function ProgramName({ program, detail }: { program: Program; detail?: string }) {
  return (
    <View>
      <Text variant="titleMedium">{program.name}</Text>
      <Text variant="bodyMedium">{program.institution}</Text>
      <Muted>{joined(program.faculty, program.city, detail, program.scoreType, program.code)}</Muted>
    </View>
  );
}

export function Position({ value }: { value: number }) {
  const { colors } = useAppTheme();
  return (
    <Text variant="titleMedium" testID="position" style={[styles.position, { color: colors.primary }]}>
      {value}
    </Text>
  );
}

export const quotaLabel = (program: Program) => `${t.fields.quota} ${program.quotaYear ?? ''}`.trim();

export const percentOf = (share: number) => t.common.percent(hundredths(share));

interface BadgeProps {
  outcome: SimulationOutcome;
  stale: boolean;
  withPercent?: boolean;
}

export function ChanceBadge({ outcome: { category, probability }, stale, withPercent }: BadgeProps) {
  const [backgroundColor, color] = useAppTheme().tones[stale ? 'unknown' : category];
  const percent = withPercent && probability !== null && percentOf(probability);
  return (
    <Text variant="labelLarge" style={[styles.badge, { backgroundColor, color }]}>
      {joined(t.categories[category], percent, stale && t.simulation.staleMark)}
    </Text>
  );
}

const styles = StyleSheet.create({
  position: { minWidth: 24, fontWeight: '700' },
  badge: {
    alignSelf: 'flex-start',
    overflow: 'hidden',
    borderRadius: 8,
    paddingHorizontal: 8,
    paddingVertical: 2,
  },
});
