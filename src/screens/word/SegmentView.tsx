import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  Pressable,
  StyleSheet,
  Text,
  TextInput,
  View,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import type { Paragraph, Picture, Run } from '@/api/word';
import { getText, hasStyle } from '@/services/word/paragraphEditing';
import { useTheme } from '@/theme';

import { useEditingActions } from './EditingContext';
import {
  DOCUMENT_FONT,
  getFontMetrics,
  getPictureScale,
  scaleBlanks,
  type PageScale,
} from './pageScale';

const MAX_SEGMENT_LENGTH = 5000;
/** Table columns and figures keep the page's proportions, so the text cannot grow much. */
const MAX_FONT_SCALE = 1.4;
const SCRIPT_SIZE_RATIO = 0.7;
const PLAIN_CHARACTERS = '0123456789+-()abijkmntxyz';
const RAISED_CHARACTERS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁽⁾ᵃᵇⁱʲᵏᵐⁿᵗˣʸᶻ';
/** Gives an empty last line its height. */
const ZERO_WIDTH_SPACE = '\u200b';

export function getPictureSource(picture: Picture): { uri: string } {
  return { uri: `data:image/jpeg;base64,${picture.jpegBase64}` };
}

function getEmphasis(runs: Run[]): TextStyle {
  return {
    fontWeight: hasStyle(runs, 'bold') ? 'bold' : 'normal',
    fontStyle: hasStyle(runs, 'italic') ? 'italic' : 'normal',
    textDecorationLine: hasStyle(runs, 'underline') ? 'underline' : 'none',
  };
}

interface RunViewProps {
  run: Run;
  paragraph: Paragraph;
  scale: PageScale;
}

function RunView({ run, paragraph, scale }: RunViewProps) {
  const { t } = useTranslation('word');
  if (run.kind === 'picture') {
    const { width, height } = run.picture;
    const pictureScale = getPictureScale(run.picture, paragraph, scale);
    return (
      <Image
        aria-label={t('editor.inlinePicture')}
        source={getPictureSource(run.picture)}
        style={{ width: width * pictureScale, height: height * pictureScale }}
      />
    );
  }
  const style = { ...getEmphasis([run]), color: run.color ?? undefined };
  // React Native cannot raise part of a text, but Unicode has raised characters.
  if (run.script === 'superscript') {
    const raised = Array.from(
      run.text,
      (item) => RAISED_CHARACTERS[PLAIN_CHARACTERS.indexOf(item)],
    );
    if (raised.every(Boolean)) return <Text style={style}>{raised.join('')}</Text>;
  }
  const { fontSize } = getFontMetrics(paragraph, scale);
  return (
    <Text style={[style, run.script && { fontSize: fontSize * SCRIPT_SIZE_RATIO }]}>
      {scaleBlanks(run.text, scale)}
    </Text>
  );
}

interface SegmentViewProps {
  paragraph: Paragraph;
  index: number;
  runs: Run[];
  scale: PageScale;
  isEditing: boolean;
  /** Names the table cell that holds the text. */
  cellLabel?: string;
  style?: ViewStyle;
}

function SegmentInput({
  paragraph,
  index,
  runs,
  cellLabel,
  style,
  textStyle,
}: SegmentViewProps & { textStyle: TextStyle }) {
  const { t } = useTranslation('word');
  const { colors } = useTheme();
  const { changeText, followCaret } = useEditingActions();
  const viewRef = useRef<View>(null);
  const caretFraction = useRef(1);
  const text = getText(runs);
  const inputStyle = [textStyle, getEmphasis(runs)];
  return (
    <View ref={viewRef} style={style} onLayout={() => followCaret(viewRef, caretFraction.current)}>
      {/* An input has no intrinsic width, so an invisible copy of its text gives it its size. */}
      <Text
        aria-hidden
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        textBreakStrategy="simple"
        style={[inputStyle, styles.sizer]}
      >
        {text + ZERO_WIDTH_SPACE}
      </Text>
      <TextInput
        autoFocus
        multiline
        aria-label={cellLabel ?? t('editor.input')}
        value={text}
        maxLength={MAX_SEGMENT_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        scrollEnabled={false}
        autoCorrect={false}
        autoCapitalize="none"
        selectionColor={colors.brand}
        onChangeText={(nextText) => changeText(paragraph, index, nextText)}
        onSelectionChange={({ nativeEvent }) => {
          caretFraction.current = Math.min(1, nativeEvent.selection.end / Math.max(1, text.length));
          followCaret(viewRef, caretFraction.current);
        }}
        style={[inputStyle, StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

/** The text between two tabs. A press turns it into an input. */
export function SegmentView(props: SegmentViewProps) {
  const { paragraph, index, runs, scale, isEditing, cellLabel, style } = props;
  const { t } = useTranslation('word');
  const { colors } = useTheme();
  const { selectSegment } = useEditingActions();
  const { fontSize, lineHeight } = getFontMetrics(paragraph, scale);
  const textStyle: TextStyle = {
    fontFamily: DOCUMENT_FONT,
    fontSize,
    lineHeight,
    color: colors.inkPrint,
    // Justified lines of a phone's width would have wide gaps.
    textAlign: paragraph.alignment === 'justify' ? 'left' : paragraph.alignment,
  };
  if (isEditing) return <SegmentInput {...props} textStyle={textStyle} />;

  const hasPicture = runs.some((run) => run.kind === 'picture');
  const name = [cellLabel, getText(runs).trim()].filter(Boolean).join(': ');
  return (
    <Pressable
      role="button"
      aria-label={name || t('editor.emptyText')}
      accessibilityHint={t('editor.editHint')}
      onPress={() => selectSegment(paragraph, index)}
      style={({ pressed }) => [
        cellLabel !== undefined && styles.cell,
        style,
        pressed && styles.pressed,
      ]}
    >
      {/* A fixed line height would clip a picture. */}
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[textStyle, hasPicture && { lineHeight: undefined }]}
      >
        {runs.map((run, runIndex) => (
          <RunView key={runIndex} run={run} paragraph={paragraph} scale={scale} />
        ))}
        {ZERO_WIDTH_SPACE}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { justifyContent: 'center' },
  pressed: { opacity: 0.5 },
  sizer: { opacity: 0, minWidth: 12, paddingRight: 2 },
  input: {
    padding: 0,
    overflow: 'hidden',
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
