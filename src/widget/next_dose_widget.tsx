import {
  Circle,
  HStack,
  Image,
  Spacer,
  Text,
  VStack,
  ZStack
} from '@expo/ui/swift-ui'
import {
  accessibilityElement,
  accessibilityLabel,
  aspectRatio,
  background,
  clipShape,
  containerBackground,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  opacity,
  padding,
  resizable,
  truncationMode,
  widgetAccentedRenderingMode,
  widgetURL
} from '@expo/ui/swift-ui/modifiers'
import type { WidgetEnvironment } from 'expo-widgets'
import type { ReactElement } from 'react'
import { PlatformColor } from 'react-native'
import type { WidgetProps } from './widget_props'

/** Equals the widget's `name` in app.config.ts. */
export const WIDGET_NAME = 'NextDoseWidget'

/**
 * The `widget` directive compiles this function to a string, which the
 * extension evaluates in its own runtime. It can use only its parameters and
 * the imports above, under those names. WidgetKit's placeholder has no props.
 */
export function NextDoseWidget(
  props: WidgetProps | { url?: undefined },
  environment: WidgetEnvironment
): ReactElement {
  'widget'
  if (props.url === undefined) {
    return (
      <Image
        systemName="pawprint.fill"
        size={34}
        color={PlatformColor('secondaryLabel')}
        modifiers={[
          containerBackground(PlatformColor('systemBackground'), 'widget')
        ]}
      />
    )
  }

  const colors =
    environment.colorScheme === 'dark' ? props.darkColors : props.lightColors
  // iOS 16 has no content margins, container background, or dog and cat symbols.
  const isIos16 = environment.widgetContentMargins === undefined
  // A tinted home screen keeps only opacity, so a solid circle would hide the symbol.
  const isTinted = environment.widgetRenderingMode !== 'fullColor'
  const avatarFrame = frame({ width: 42, height: 42 })

  const petHeader = (
    <HStack spacing={8}>
      <ZStack modifiers={[avatarFrame]}>
        <Circle
          modifiers={[
            foregroundStyle(props.avatarColor),
            opacity(isTinted ? 0.25 : 1)
          ]}
        />
        <Image
          systemName={isIos16 ? 'pawprint.fill' : props.symbolName}
          size={18}
          color={colors.symbol}
        />
        {/* The photo covers the symbol, so a missing file shows the symbol. */}
        {props.photoUri !== '' && (
          <Image
            uiImage={props.photoUri}
            modifiers={[
              resizable(),
              widgetAccentedRenderingMode('fullColor'),
              aspectRatio({ contentMode: 'fill' }),
              avatarFrame,
              clipShape('circle')
            ]}
          />
        )}
      </ZStack>
      <Text
        modifiers={[
          font({ textStyle: 'callout', weight: 'semibold' }),
          foregroundStyle(colors.name),
          // With two lines, a single long word would break instead of shrinking.
          lineLimit(props.petName.includes(' ') ? 2 : 1),
          minimumScaleFactor(0.7)
        ]}
      >
        {props.petName}
      </Text>
    </HStack>
  )

  return (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[
        frame({
          maxWidth: Infinity,
          maxHeight: Infinity,
          alignment: 'topLeading'
        }),
        padding({ all: isIos16 ? 16 : 0 }),
        isIos16
          ? background(colors.background)
          : containerBackground(colors.background, 'widget'),
        dynamicTypeSize({ max: 'xxLarge' }),
        accessibilityElement('ignore'),
        accessibilityLabel(props.spokenText),
        widgetURL(props.url)
      ]}
    >
      {props.petName === '' ? (
        <Image systemName={props.symbolName} size={34} color={colors.symbol} />
      ) : (
        petHeader
      )}
      <Spacer minLength={0} />
      <Text
        modifiers={[
          props.isStatusTitle
            ? font({ textStyle: 'title2', weight: 'bold' })
            : font({ textStyle: 'callout', weight: 'semibold' }),
          foregroundStyle(colors.title),
          lineLimit(props.isStatusTitle ? 1 : 2),
          minimumScaleFactor(0.5)
        ]}
      >
        {props.title}
      </Text>
      {props.detail !== '' && (
        <Text
          modifiers={[
            font({ textStyle: 'footnote' }),
            foregroundStyle(colors.detail),
            lineLimit(2),
            minimumScaleFactor(0.85),
            // Keeps the date that follows a long name.
            truncationMode('middle')
          ]}
        >
          {props.detail}
        </Text>
      )}
    </VStack>
  )
}
