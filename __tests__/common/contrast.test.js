import { colors, gradients, tones } from '../../utils/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

// The formulas are those of WCAG 2.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/[0-9a-f]{2}/gi).map((hex) => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const pairColors = (textNames, backgrounds) =>
  textNames.flatMap((name) => backgrounds.map((background) => [name, background, colors[name]]));

const TEXT_COLOR_NAMES = [
  'text',
  'textSecondary',
  'textMuted',
  'accent',
  'rule',
  'cs',
  'amc',
  'gm',
  'warning',
  'success',
  'futureText',
  'danger',
];
const SURFACES = [colors.background, colors.surface, colors.surfaceRaised, ...gradients.header];
const TONE_FILLS = [...new Set(Object.values(tones).map((tone) => tone.backgroundColor))];

const TEXT_PAIRS = [
  ...pairColors(TEXT_COLOR_NAMES, SURFACES),
  // A banner's message and link stand on its tone's fill.
  ...pairColors(['textSecondary', 'accent'], TONE_FILLS),
  ...Object.entries(tones).map(([name, tone]) => [
    `${name} tone`,
    tone.backgroundColor,
    tone.color,
  ]),
  ...pairColors(['onButton'], gradients.button),
  ...pairColors(['onAccent'], [colors.accent]),
  ...pairColors(['text'], [colors.userBubble, colors.headerDisc]),
  ...pairColors(['highlightText'], [colors.highlight]),
  ...pairColors(['warning'], [colors.offlineStrip]),
];

it('computes the contrast of black on white as 21', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

it.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (name, background, color) => {
  expect(getContrast(color, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

it.each([colors.background, colors.surface])('an input border stands out on %s', (background) => {
  expect(getContrast(colors.inputBorder, background)).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
});
