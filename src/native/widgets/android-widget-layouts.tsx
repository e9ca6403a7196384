// react-native-android-widget calls these components as plain functions, so they cannot use hooks or fragments.
import type { ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import { FlexWidget, SvgWidget, TextWidget, type FlexWidgetStyle, type HexColor } from 'react-native-android-widget';

import type { WidgetContent } from './widget-content';
import type { WidgetTheme } from './widget-themes';
import { FONTS, RADII, TYPOGRAPHY } from '../../ui/tokens';

interface AndroidWidgetProps {
  content: WidgetContent;
  theme: WidgetTheme;
  /** In dp. It depends on the launcher's grid and on resizing. */
  height: number;
}

const HORIZONTAL_PADDING = 16;
const VERTICAL_PADDING = 14;
const LABEL_HEIGHT = 18;
const ROW_GAP = 4;
const COMPACT_VERSE_STYLE = { fontFamily: FONTS.serif, fontSize: 14, lineHeight: 21 };
/** About three lines of a four-column widget. A longer verse uses `COMPACT_VERSE_STYLE`. */
const MAX_FULL_SIZE_TEXT_LENGTH = 105;

/** Narrows a "#RRGGBB" token to the library's color type. */
function toHexColor(color: string): HexColor {
  return `#${color.slice(1)}`;
}

/** Lucide's `sunrise` icon. The widget cannot mount lucide-react-native's components. */
function buildSunriseSvg(color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke="${color}" stroke-width="1.9"
    stroke-linecap="round" stroke-linejoin="round">
    <path d="M12 3v6M9 6l3-3 3 3M16 17a4 4 0 0 0-8 0M19.07 9.93l-1.41 1.41M4.93 9.93l1.41 1.41M2 17h2M20 17h2M22 21H2"/>
  </svg>`;
}

/** Returns how many whole lines fit beside `labelCount` labels. A TextView ellipsizes by line count, not by height. */
function getMaxLineCount(widgetHeight: number, labelCount: number, lineHeight: number): number {
  const fontScale = PixelRatio.getFontScale();
  const availableHeight = widgetHeight - 2 * VERTICAL_PADDING - labelCount * (LABEL_HEIGHT * fontScale + ROW_GAP);
  return Math.max(1, Math.floor(availableHeight / (lineHeight * fontScale)));
}

interface WidgetContainerProps {
  url: string;
  accessibilityLabel: string;
  style: FlexWidgetStyle;
  children: ReactElement[];
}

function WidgetContainer({ url, accessibilityLabel, style, children }: WidgetContainerProps): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingHorizontal: HORIZONTAL_PADDING,
        paddingVertical: VERTICAL_PADDING,
        borderRadius: RADII.art,
        ...style,
      }}
    >
      {children}
    </FlexWidget>
  );
}

export function SmallAndroidWidget({ content, theme, height }: AndroidWidgetProps): ReactElement {
  const colors = theme.small;
  return (
    <WidgetContainer
      url={content.url}
      accessibilityLabel={`${content.smallTitle}. ${content.teaser}`}
      style={{ backgroundColor: toHexColor(colors.background) }}
    >
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center', marginBottom: ROW_GAP }}>
        <SvgWidget svg={buildSunriseSvg(colors.accent)} style={{ width: 16, height: 16, marginRight: 6 }} />
        <TextWidget
          text={content.smallTitle}
          maxLines={1}
          style={{
            // Automatic text sizing needs a bounded width and height.
            width: 'match_parent',
            height: LABEL_HEIGHT * PixelRatio.getFontScale(),
            adjustsFontSizeToFit: true,
            fontFamily: FONTS.sansSemiBold,
            fontSize: 13,
            color: toHexColor(colors.accent),
          }}
        />
      </FlexWidget>
      <TextWidget
        text={content.teaser}
        truncate="END"
        maxLines={getMaxLineCount(height, 1, COMPACT_VERSE_STYLE.lineHeight)}
        style={{ ...COMPACT_VERSE_STYLE, color: toHexColor(colors.text) }}
      />
    </WidgetContainer>
  );
}

export function MediumAndroidWidget({ content, theme, height }: AndroidWidgetProps): ReactElement {
  const { gradientStart, gradientEnd, text } = theme.medium;
  const color = toHexColor(text);
  const verseStyle = content.fullText.length > MAX_FULL_SIZE_TEXT_LENGTH ? COMPACT_VERSE_STYLE : TYPOGRAPHY.verse;
  return (
    <WidgetContainer
      url={content.url}
      accessibilityLabel={`${content.mediumTitle}. ${content.fullText} ${content.footer}`}
      style={{
        backgroundGradient: { from: toHexColor(gradientStart), to: toHexColor(gradientEnd), orientation: 'TL_BR' },
      }}
    >
      <TextWidget
        text={content.mediumTitle.toUpperCase()}
        truncate="END"
        maxLines={1}
        style={{ fontFamily: FONTS.sansSemiBold, fontSize: 11, letterSpacing: 0.9, color }}
      />
      <FlexWidget style={{ width: 'match_parent', flex: 1, justifyContent: 'center' }}>
        <TextWidget
          text={content.fullText}
          truncate="END"
          maxLines={getMaxLineCount(height, 2, verseStyle.lineHeight)}
          style={{ ...verseStyle, color }}
        />
      </FlexWidget>
      <TextWidget text={content.footer} maxLines={1} style={{ fontFamily: FONTS.sansSemiBold, fontSize: 13, color }} />
    </WidgetContainer>
  );
}
