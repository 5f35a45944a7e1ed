import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text, useTheme } from '../../design-system';
import { useServerTime } from '../../hooks/useServerTime';
import type { Order } from '../../shared/api/schema.generated';

type Deadline = Pick<Order, 'placedAt' | 'acceptBy'>;

const URGENT_SECONDS = 60;
const DIAMETER = 52;
const STROKE_WIDTH = 4;
const CIRCLE = {
  cx: DIAMETER / 2,
  cy: DIAMETER / 2,
  r: (DIAMETER - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

function useCountdown({ placedAt, acceptBy }: Deadline) {
  const { colors } = useTheme();
  const nowMs = useServerTime(1000);
  const totalSeconds = (Date.parse(acceptBy) - Date.parse(placedAt)) / 1000;
  const seconds = Math.max(
    0,
    Math.min(totalSeconds, Math.ceil((Date.parse(acceptBy) - nowMs) / 1000)),
  );
  return {
    text: `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`,
    fraction: seconds / totalSeconds,
    color: seconds <= URGENT_SECONDS ? colors.dangerFill : colors.warningFill,
  };
}

/** The time left to accept a pending order, by the server's clock. */
export function AcceptCountdown({
  order,
  surface = 'card',
}: {
  order: Deadline;
  surface?: 'card' | 'summary';
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { text, fraction, color } = useCountdown(order);
  const isOnSummary = surface === 'summary';
  return (
    <View
      accessible
      role="timer"
      aria-label={t('orders.timeToAccept', { time: text })}
      style={styles.countdown}
    >
      <Svg width={DIAMETER} height={DIAMETER} style={styles.ring}>
        <Circle
          {...CIRCLE}
          stroke={isOnSummary ? colors.summaryTrack : colors.border}
        />
        <Circle
          {...CIRCLE}
          stroke={color}
          strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
        />
      </Svg>
      {/* DM Sans has no tabular figures, so each digit gets a fixed width. */}
      {[...text].map((character, index) => (
        <Text
          key={index}
          variant="label"
          color={isOnSummary ? 'onSummary' : 'textPrimary'}
          align="center"
          allowFontScaling={false}
          style={character !== ':' && styles.digit}
        >
          {character}
        </Text>
      ))}
    </View>
  );
}

/** The line along a pending order's top edge, in the colour of its countdown. */
export function UrgencyStripe({ order }: { order: Deadline }) {
  return (
    <View
      style={[styles.stripe, { backgroundColor: useCountdown(order).color }]}
    />
  );
}

const styles = StyleSheet.create({
  countdown: {
    width: DIAMETER,
    height: DIAMETER,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  digit: { width: 10 },
  stripe: { position: 'absolute', top: 0, left: 0, right: 0, height: 3 },
});
