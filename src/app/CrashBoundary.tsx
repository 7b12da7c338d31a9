import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '@/constants/theme';
import { Diagnostics } from '@/services/diagnostics';
import { Recovery } from './Recovery';

/** After a crash, shows the error icon and a button that starts afresh from the picker. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override componentDidCatch() {
    Diagnostics.report('crash', { reason: 'screen' });
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <View testID="screen-crash" style={styles.screen}>
        <Recovery
          testID="back"
          label="Back to the players"
          icon="home"
          onPress={() => this.setState({ crashed: false })}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: palette.canvas } });
