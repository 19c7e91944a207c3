import Megaphone from 'lucide-react-native/icons/megaphone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Line, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '../../design-system';

const ISSUER = { x: 62, y: 188 };
const PHONES = {
  west: { x: 144, y: 112, isReached: true },
  north: { x: 240, y: 54, isReached: true },
  center: { x: 246, y: 168, isReached: true },
  east: { x: 322, y: 102, isReached: true },
  south: { x: 162, y: 244, isReached: true },
  northwest: { x: 68, y: 64, isReached: false },
  southeast: { x: 310, y: 250, isReached: false },
};
const LINKS = [
  { from: ISSUER, to: PHONES.west, isUsed: true },
  { from: ISSUER, to: PHONES.south, isUsed: true },
  { from: PHONES.west, to: PHONES.north, isUsed: true },
  { from: PHONES.west, to: PHONES.center, isUsed: true },
  { from: PHONES.center, to: PHONES.east, isUsed: true },
  { from: PHONES.west, to: PHONES.northwest, isUsed: false },
  { from: PHONES.north, to: PHONES.east, isUsed: false },
  { from: PHONES.south, to: PHONES.center, isUsed: false },
  { from: PHONES.south, to: PHONES.southeast, isUsed: false },
  { from: PHONES.center, to: PHONES.southeast, isUsed: false },
];
const MIN_HEIGHT = 120;

/** An alert that spreads from its issuer through phones. Fills the height that the text leaves free. */
export function MeshArt(): ReactElement {
  return (
    <View aria-hidden style={styles.art}>
      <Svg viewBox="0 0 358 300" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="meshGlow">
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.18} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={190} cy={150} r={150} fill="url(#meshGlow)" />
        {LINKS.map(({ from, to, isUsed }, index) => (
          <Line
            key={index}
            x1={from.x}
            y1={from.y}
            x2={to.x}
            y2={to.y}
            stroke={colors.accent}
            strokeWidth={1.5}
            strokeOpacity={isUsed ? 0.85 : 0.25}
            strokeDasharray={isUsed ? undefined : '3 6'}
          />
        ))}
        {Object.entries(PHONES).map(([name, { x, y, isReached }]) => {
          const color = isReached ? colors.accent : colors.textSecondary;
          return (
            <G key={name} transform={`translate(${x - 10} ${y - 10})`}>
              <Circle
                cx={10}
                cy={10}
                r={20}
                fill={colors.raised}
                stroke={color}
                strokeOpacity={isReached ? 0.8 : 0.35}
              />
              <Smartphone color={color} size={20} />
            </G>
          );
        })}
        <G transform={`translate(${ISSUER.x - 13} ${ISSUER.y - 13})`} fill="none" stroke={colors.danger}>
          <Circle cx={13} cy={13} r={54} strokeOpacity={0.18} />
          <Circle cx={13} cy={13} r={40} strokeOpacity={0.4} />
          <Circle cx={13} cy={13} r={27} fill={colors.raised} />
          <Megaphone color={colors.danger} size={26} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  art: { flexGrow: 1, minHeight: MIN_HEIGHT },
});
