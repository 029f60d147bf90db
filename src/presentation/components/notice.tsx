import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAnnouncement } from '../hooks/use_announcement'
import { useIsLargeText } from '../hooks/use_font_scale'
import type { IconName } from '../theme/icons'
import { useColors } from '../theme/theme'
import {
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  type ColorName
} from '../theme/tokens'
import { AppText } from './app_text'
import { Icon } from './icon'
import { Touchable } from './touchable'

const TONES = {
  info: {
    icon: 'information',
    content: 'onPrimaryContainer',
    background: 'primaryContainer'
  },
  success: {
    icon: 'shield-check',
    content: 'protectedText',
    background: 'protectedContainer'
  },
  warning: {
    icon: 'alert',
    content: 'expiringSoonText',
    background: 'expiringSoonContainer'
  },
  error: {
    icon: 'alert-circle',
    content: 'overdueText',
    background: 'overdueContainer'
  },
  neutral: {
    icon: 'information-outline',
    content: 'textSecondary',
    background: 'surfaceMuted'
  }
} satisfies Record<
  string,
  { icon: IconName; content: ColorName; background: ColorName }
>

export type NoticeTone = keyof typeof TONES

interface NoticeProps {
  tone: NoticeTone
  message: string
  icon?: IconName
  actions?: { label: string; onPress: () => void }[]
  /** True in a bar that does not scroll, where the text must grow less. */
  isPinned?: boolean
  children?: ReactNode
}

export function Notice({
  tone,
  message,
  icon,
  actions,
  isPinned,
  children
}: NoticeProps): ReactElement {
  const colors = useColors()
  const isLargeText = useIsLargeText()
  const { content, background } = TONES[tone]
  useAnnouncement(tone === 'error' ? message : undefined)

  return (
    <View
      testID={isPinned ? 'pinned-notice' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <View style={styles.messageRow}>
        {!isLargeText && (
          <Icon name={icon ?? TONES[tone].icon} color={content} size={18} />
        )}
        <AppText
          size="caption"
          weight="medium"
          color={content}
          {...(isPinned && { maxFontSizeMultiplier: MAX_BAR_FONT_SCALE })}
        >
          {message}
        </AppText>
      </View>
      {children}
      {actions && (
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable key={label} style={styles.action} onPress={onPress}>
              <AppText size="label" weight="semibold" color={content}>
                {label}
              </AppText>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    gap: spacing.sm,
    borderRadius: radii.field
  },
  messageRow: { flexDirection: 'row', gap: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
    marginTop: -spacing.md,
    marginBottom: -spacing.sm
  },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs
  }
})
