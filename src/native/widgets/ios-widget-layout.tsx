import { HStack, Image, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  kerning,
  lineLimit,
  lineSpacing,
  minimumScaleFactor,
  padding,
  textCase,
  widgetURL,
  type ShapeStyle,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetContent } from './widget-content';
import type { WidgetTheme } from './widget-themes';
import type { ColorScheme } from '../../ui/tokens';

/** WidgetKit renders its placeholder with no props. */
interface IosWidgetProps {
  content?: WidgetContent;
  themes?: Record<ColorScheme, WidgetTheme>;
}

/**
 * The `widget` directive compiles this function to a string that the widget extension evaluates.
 * It can reference only its parameters and the exports of `@expo/ui`: no other import, and no Babel helper.
 * The extension applies the modifiers of a `Text` twice, so they must be idempotent.
 */
export function IosWidgetLayout(props: IosWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const { content, themes } = props;
  const colorScheme = environment.colorScheme === 'dark' ? 'dark' : 'light';

  function renderContainer(fill: ShapeStyle, children: ReactElement): ReactElement {
    const modifiers = [frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' })];
    if (environment.widgetContentMargins) {
      modifiers.push(containerBackground(fill, 'widget'));
    } else {
      // iOS 16 has neither content margins nor container backgrounds.
      modifiers.push(padding({ all: 16 }), background(fill));
    }
    if (content) modifiers.push(widgetURL(content.url));
    return <VStack modifiers={modifiers}>{children}</VStack>;
  }

  function renderVerse(text: string, size: number): ReactElement {
    return <Text modifiers={[font({ size, design: 'serif' }), lineSpacing(3), minimumScaleFactor(0.75)]}>{text}</Text>;
  }

  if (!content || !themes) {
    return renderContainer(
      colorScheme === 'dark' ? 'black' : 'white',
      renderVerse('A verse to reflect on, every day.', 17),
    );
  }

  const { small, medium } = themes[colorScheme];
  const referenceFont = font({ size: 13, weight: 'semibold' });

  if (environment.widgetFamily === 'systemSmall') {
    return renderContainer(
      small.background,
      <VStack alignment="leading" spacing={8} modifiers={[foregroundStyle(small.text)]}>
        <HStack spacing={6} modifiers={[foregroundStyle(small.accent)]}>
          <Image systemName="sunrise" color={small.accent} modifiers={[referenceFont, accessibilityHidden(true)]} />
          <Text modifiers={[referenceFont, lineLimit(1), minimumScaleFactor(0.6)]}>{content.smallTitle}</Text>
        </HStack>
        {renderVerse(content.teaser, 14)}
      </VStack>,
    );
  }

  return renderContainer(
    {
      type: 'linearGradient',
      colors: [medium.gradientStart, medium.gradientEnd],
      startPoint: { x: 0, y: 0 },
      endPoint: { x: 1, y: 1 },
    },
    <VStack alignment="leading" spacing={6} modifiers={[foregroundStyle(medium.text)]}>
      <Text modifiers={[font({ size: 11, weight: 'semibold' }), kerning(0.9), textCase('uppercase'), lineLimit(1)]}>
        {content.mediumTitle}
      </Text>
      <VStack modifiers={[frame({ maxHeight: Infinity })]}>{renderVerse(content.fullText, 17)}</VStack>
      <Text modifiers={[referenceFont, lineLimit(1)]}>{content.footer}</Text>
    </VStack>,
  );
}
