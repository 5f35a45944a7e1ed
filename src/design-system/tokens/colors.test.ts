import { DARK_COLORS, LIGHT_COLORS } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

/** The relative luminance of a #RRGGBB colour, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listLowContrastStops(
  textColor: string,
  stops: readonly string[],
): string[] {
  return stops.filter(
    stop => !(getContrast(textColor, stop) >= MIN_TEXT_CONTRAST),
  );
}

test('the contrast formula gives the ratios that WCAG publishes', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

// axe cannot measure text on a gradient.
describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('in the %s theme', (_themeName, colors) => {
  test.each([
    ['onPrimary', 'primaryGradient'],
    ['onSummary', 'summaryGradient'],
    ['onSummaryMuted', 'summaryGradient'],
    ['accent', 'summaryGradient'],
  ] as const)('%s is legible on each stop of %s', (textName, gradientName) => {
    expect(
      listLowContrastStops(colors[textName], colors[gradientName]),
    ).toEqual([]);
  });

  test.each([
    'textPrimary',
    'textSecondary',
    'textTertiary',
    'link',
    'danger',
  ] as const)('%s is legible on each stop of the page background', textName => {
    const stops = [colors.topGlow, colors.page, colors.bottomGlow];

    expect(listLowContrastStops(colors[textName], stops)).toEqual([]);
  });
});
