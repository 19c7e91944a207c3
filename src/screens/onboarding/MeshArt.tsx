import type { LucideIcon } from 'lucide-react-native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { applyOpacity, colors, radii } from '../../design-system';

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
const CANVAS = { width: 358, height: 300 };
const MIN_HEIGHT = 112;
const MAX_SCALE = 1.1;

/** An alert that spreads from its issuer through phones. Scales to the height that the text leaves free. */
export function MeshArt(): ReactElement {
  const [scale, setScale] = useState(0);

  function fitCanvas({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(Math.min(layout.width / CANVAS.width, layout.height / CANVAS.height, MAX_SCALE));
  }

  return (
    <View aria-hidden onLayout={fitCanvas} style={styles.frame}>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <Svg {...CANVAS}>
          <Defs>
            <RadialGradient id="meshGlow">
              <Stop offset={0} stopColor={colors.accent} stopOpacity={0.18} />
              <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={190} cy={150} r={150} fill="url(#meshGlow)" />
          {LINKS.map(({ from, to, isUsed }, index) => (
            <Path
              key={index}
              d={`M${from.x} ${from.y}L${to.x} ${to.y}`}
              stroke={colors.accent}
              strokeWidth={1.5}
              strokeOpacity={isUsed ? 0.85 : 0.25}
              strokeDasharray={isUsed ? undefined : '3 6'}
            />
          ))}
          <Circle
            cx={ISSUER.x}
            cy={ISSUER.y}
            r={54}
            fill="none"
            stroke={colors.danger}
            strokeOpacity={0.18}
          />
          <Circle cx={ISSUER.x} cy={ISSUER.y} r={40} fill="none" stroke={colors.danger} strokeOpacity={0.4} />
        </Svg>
        <NodeGlyph {...ISSUER} radius={27} icon={Megaphone} color={colors.danger} />
        {Object.entries(PHONES).map(([name, { x, y, isReached }]) => (
          <NodeGlyph
            key={name}
            x={x}
            y={y}
            radius={20}
            icon={Smartphone}
            color={isReached ? colors.accent : colors.textSecondary}
          />
        ))}
      </View>
    </View>
  );
}

interface NodeGlyphProps {
  x: number;
  y: number;
  radius: number;
  icon: LucideIcon;
  color: string;
}

function NodeGlyph({ x, y, radius, icon: Glyph, color }: NodeGlyphProps): ReactElement {
  const bounds = { left: x - radius, top: y - radius, width: 2 * radius, height: 2 * radius };
  return (
    <View style={[styles.node, bounds, { borderColor: applyOpacity(color, 0.7) }]}>
      <Glyph color={color} size={radius} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', minHeight: MIN_HEIGHT },
  canvas: { position: 'absolute', ...CANVAS },
  node: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
    borderWidth: 1,
    borderRadius: radii.full,
  },
});
