import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Back } from '@/components/Back';
import { RoundButton } from '@/components/Buttons';
import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { Screen } from '@/components/Screen';
import { Numeral } from '@/components/Typography';
import { useStage } from '@/components/useStage';
import { palette, radius, space, tones } from '@/constants/theme';
import { newProblem, type GateProblem } from '@/gate/problem';
import type { ScreenProps } from '@/types/routes';

const PATIENCE_MS = 30_000;

let lastProblem: GateProblem | undefined;

export function GateScreen({ navigation, route }: ScreenProps<'Gate'>) {
  const { width, landscape, control } = useStage();
  const [problem] = useState(() => newProblem(Math.random, lastProblem));
  const { left, right, choices } = problem;

  useEffect(() => {
    lastProblem = problem;
    const timer = setTimeout(navigation.goBack, PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [navigation, problem]);

  // Replacing the gate means that Back never lands on it.
  const choose = (value: number) =>
    value === left * right ? navigation.replace(route.params.target) : navigation.goBack();

  const columns = landscape ? 6 : 3;
  const size = Math.floor(Math.min(88, (width - 2 * space.lg - 2) / columns - space.sm));

  return (
    <Screen testID="screen-gate" lead={<Back />}>
      <View style={[styles.centre, { paddingBottom: control * 0.75 }]}>
        <Panel style={styles.card}>
          <View style={styles.row}>
            <Icon name="lock" size={36} color={palette.softInk} />
            <Numeral testID="gate-problem" size={48} style={styles.problem}>
              {`${left} × ${right}`}
            </Numeral>
          </View>
          <View style={[styles.row, { width: columns * (size + space.sm) }]}>
            {choices.map((value) => (
              <RoundButton
                key={value}
                testID="gate-choice"
                label={`${value}`}
                size={size}
                corner={radius.button}
                tone={tones.purple}
                onPress={() => choose(value)}
              >
                <Numeral size={28}>{value}</Numeral>
              </RoundButton>
            ))}
          </View>
        </Panel>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: {
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  problem: { paddingHorizontal: space.sm },
});
