import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/Buttons';
import { Panel } from '@/components/Panel';
import { Picture } from '@/components/Picture';
import { useStage } from '@/components/useStage';
import { space, target, tones } from '@/constants/theme';
import { ChildScreen } from '@/players/ChildScreen';
import { ScoreBar } from '@/practice/components/ScoreBar';
import { Stars, starsLabel } from '@/practice/components/Stars';
import { hasTrophy, openGameAfter, starsEarned } from '@/practice/rules';
import { useResults } from '@/state/useSave';
import type { GameId } from '@/types/records';
import { withPlayer } from './withPlayer';

export const ResultScreen = withPlayer<'Result'>(function Result({ navigation, route, player }) {
  const { playerId, level, game, helpMode, score, hadTrophy } = route.params;
  const { width, height, landscape, gap } = useStage();
  const stars = starsEarned(score, helpMode);
  // From the saved results, so that nothing shows as unlocked unless it is.
  const results = useResults(playerId);
  const next = openGameAfter(results, { level, game });
  const wonTrophy = !hadTrophy && hasTrophy(results, level);

  function play(id: GameId, helpMode: boolean) {
    // The next game may be in the next level, whose grid must then lie beneath it.
    navigation.popTo('Games', { playerId, level: id.level });
    navigation.navigate('Play', { playerId, ...id, helpMode });
  }

  const large = Math.min(170, Math.min(width, height) * 0.48);
  const small = Math.max(target.roomy, large * 0.58);
  const cardWidth = Math.min(640, landscape ? width - large - small - 4 * gap - space.lg : width);
  const barWidth = cardWidth - 2 * space.lg;

  return (
    <ChildScreen testID="screen-result" player={player}>
      <View style={[styles.body, landscape && styles.row, { gap: 2 * gap }]}>
        <Panel style={[styles.card, { width: cardWidth }]}>
          <View accessible role="img" aria-label={starsLabel(stars)}>
            <Stars earned={stars} size={Math.min(barWidth / 3.4, height * 0.4)} popping />
          </View>
          <ScoreBar score={score} width={barWidth} />
        </Panel>
        <View style={[styles.centre, { gap }]}>
          {wonTrophy && (
            <RoundButton
              testID="open-trophies"
              label="You won a trophy"
              size={large * 0.9}
              onPress={() => navigation.navigate('Trophies', { playerId })}
            >
              <Picture name="trophy" size={large * 0.6} />
            </RoundButton>
          )}
          <View style={[styles.row, styles.centre, { gap: 1.5 * gap }]}>
            <RoundButton
              testID="retry"
              label="Play this game again"
              icon="retry"
              size={next ? small : large}
              tone={tones.orange}
              onPress={() => play({ level, game }, helpMode)}
            />
            {next && (
              <RoundButton
                testID="next"
                label="Next game"
                icon="next"
                size={large}
                tone={tones.green}
                onPress={() => play(next, true)}
              />
            )}
          </View>
        </View>
      </View>
    </ChildScreen>
  );
});

const styles = StyleSheet.create({
  body: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row' },
  centre: { alignItems: 'center' },
  card: { alignItems: 'center', padding: space.lg },
});
