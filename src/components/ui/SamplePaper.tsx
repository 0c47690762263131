import { useTranslation } from 'react-i18next';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import { fonts, useTheme } from '@/theme';

import { Column, type BoxProps } from './Box';
import { PAGE_ASPECT_RATIO, PageDimming } from './PageThumbnail';

/** Pen strokes on a grid 6 wide and 9 high. */
const GLYPH_PATHS: Record<string, string> = {
  '0': 'M3.4 0C0 0-.6 9 2.6 9 6 9 6.6 0 3.4 0',
  '1': 'M1.5 2 3.5 0 2.7 9',
  '2': 'M.8 2C2-1 6.5-.4 5 3.2 4 5.4 1.5 7 0 9l5.5-.4',
  '3': 'M1 1C4-1.4 7.4 2.4 2.4 4.2 7.4 4.6 4.6 10.6 0 8.2',
  '4': 'M3 0 0 6l6-.3M4.8 2 4 9',
  '5': 'M5.8 0H2L1 4c5.5-1.6 5 6.4-1 4.5',
  '6': 'M5 0C0 2-.8 9 2.7 9 6.4 9 6 2.6.8 5.6',
  '7': 'M.6.3 6 0 2 9',
  '8': 'M5 1C2-1.6-.6 2 3 4.4 7 7.6 2 10.6.4 8-.6 5.4 6 3.6 5 1',
  x: 'M.5 3.5 5 9M5.4 3.4 0 9',
  '=': 'M.5 4h5M.2 6.6h5',
  '-': 'M.5 5.2l4.5-.3',
  '+': 'M.3 5.2l5-.3M3 2.5l-.4 5.2',
  '°': 'M2 0a1.2 1.2 0 1 0 .1 0',
  B: 'M1.4 0 .4 9M1.2.4C7-1 6.6 3.8 2 4.3 8 4 6 10 .2 8.8',
  C: 'M6 1C1-2.4-2.4 10.4 5.4 8.4',
};
const GLYPH_ADVANCE = 7;

const ANSWERS = [
  { text: 'B', x: 172, y: 70 },
  { text: 'C', x: 172, y: 96 },
  { text: '-3', x: 82, y: 135 },
  { text: '52°', x: 86, y: 149 },
  { text: '5x-2=3x+8', x: 28, y: 193 },
  { text: '2x=10', x: 42, y: 206 },
  { text: '180°-40°=140°', x: 26, y: 246 },
  { text: 'B=70°', x: 36, y: 261 },
];

const RULES_PATH = 'M42 46h52M152 46h40M18 54h174M74 146h34M78 160h34';
const TRIANGLE_PATH = 'M170 228l-20 52h40zM150 280l31-23';
const SIGNATURE_PATH =
  'M50 34l-2 9 6-1m3-4-1 4m3 0c2-6 4-5 4 0m7-8 2 4 4-5-5 10m7-5c-2 6 3 4 4 0 0 6 7 1 5 0s-2 7 4 3';
const MARKING_PATH =
  'M187 74l4 6q4-9 12-14M187 100l4 6q4-9 12-14M116 138l4 6q4-9 12-14M120 154l4 6q4-9 12-14' +
  'M92 204l12 13M105 203l-13 14M82 264l4 6q4-9 12-14M158 49l30-3M162 52l24-2';

function Handwriting({ text, x, y, scale = 1 }: (typeof ANSWERS)[number] & { scale?: number }) {
  return (
    <G transform={`translate(${x} ${y}) rotate(-2) scale(${scale})`}>
      {[...text].map((character, index) => (
        <Path
          key={index}
          d={GLYPH_PATHS[character]}
          transform={`translate(${index * GLYPH_ADVANCE} 0)`}
        />
      ))}
    </G>
  );
}

function PrintedContent() {
  const { t } = useTranslation('common', { keyPrefix: 'samplePaper' });
  const { colors } = useTheme();
  const lines = [
    { text: t('name'), x: 18, y: 45 },
    { text: t('score'), x: 128, y: 45 },
    { text: t('choiceSection'), x: 18, y: 66, isBold: true },
    { text: t('opposite'), x: 18, y: 78 },
    { text: t('equation'), x: 18, y: 104 },
    ...[78, 104].flatMap((y) => [
      { text: '(', x: 166, y },
      { text: ')', x: 181, y },
    ]),
    ...['A. −3', 'B. 3', 'C. 0', 'D. 9'].map((text, index) => ({
      text,
      x: 26 + index * 36,
      y: 90,
    })),
    ...['A. 4', 'B. 5', 'C. 6', 'D. 11'].map((text, index) => ({
      text,
      x: 26 + index * 36,
      y: 116,
    })),
    { text: t('blankSection'), x: 18, y: 131, isBold: true },
    { text: '3. (−2)³ + 5 =', x: 18, y: 145 },
    { text: '4. 90° − 38° =', x: 18, y: 159 },
    { text: t('workingSection'), x: 18, y: 175, isBold: true },
    { text: t('solve'), x: 18, y: 187 },
    { text: t('triangle'), x: 18, y: 236 },
  ];
  return (
    <G fill={colors.inkPrint} fontFamily={fonts.serif}>
      <SvgText x={105} y={25} fontSize={10.5} fontWeight="bold" textAnchor="middle">
        {t('title')}
      </SvgText>
      {lines.map((line, index) => (
        <SvgText
          key={index}
          x={line.x}
          y={line.y}
          fontSize={7.2}
          fontWeight={'isBold' in line ? 'bold' : 'normal'}
        >
          {line.text}
        </SvgText>
      ))}
      <Path d={RULES_PATH + TRIANGLE_PATH} fill="none" stroke={colors.inkPrint} strokeWidth={0.6} />
    </G>
  );
}

interface SamplePaperProps extends BoxProps {
  width: number;
  /** Adds a student's answers and a teacher's marks. */
  marked?: boolean;
  /** Clockwise rotation in degrees. */
  rotation?: number;
}

/** A decorative drawing of an exam paper. */
export function SamplePaper({ width, marked, rotation = 0, style, ...props }: SamplePaperProps) {
  const { colors } = useTheme();
  const height = width * PAGE_ASPECT_RATIO;
  return (
    <Column
      aria-hidden
      width={width}
      height={height}
      radius="page"
      shadow="page"
      background={marked ? 'pageAged' : 'page'}
      {...props}
      style={[{ transform: [{ rotate: `${rotation}deg` }] }, style]}
    >
      <Column clip radius="page">
        <Svg width={width} height={height} viewBox="0 0 210 297">
          <PrintedContent />
          {marked && (
            <G fill="none" strokeWidth={1.15} strokeLinecap="round" strokeLinejoin="round">
              <G stroke={colors.inkPen}>
                <Path d={SIGNATURE_PATH} />
                {ANSWERS.map((answer) => (
                  <Handwriting key={answer.text} {...answer} />
                ))}
              </G>
              <G stroke={colors.inkMarking}>
                <Handwriting text="86" x={163} y={31} scale={1.5} />
                <Path d={MARKING_PATH} strokeWidth={1.4} />
              </G>
            </G>
          )}
        </Svg>
        <PageDimming />
      </Column>
    </Column>
  );
}
