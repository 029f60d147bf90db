import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAnnouncement } from '../hooks/use_announcement'
import { useIsLargeText } from '../hooks/use_font_scale'
import type { IconName } from '../theme/icons'
import { useColors } from '../theme/theme'
import { MIN_TOUCH_SIZE, radii, spacing, type ColorName } from '../theme/tokens'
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
  children?: ReactNode
}

export function Notice({
  tone,
  message,
  icon,
  actions,
  children
}: NoticeProps): ReactElement {
  const colors = useColors()
  const isLargeText = useIsLargeText()
  const { content, background } = TONES[tone]
  useAnnouncement(tone === 'error' ? message : undefined)

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View style={styles.messageRow}>
        {!isLargeText && (
          <Icon name={icon ?? TONES[tone].icon} color={content} size={18} />
        )}
        <AppText size="caption" weight="medium" color={content}>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.details}>{children}</View>}
      {actions && (
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable
              key={label}
              hitSlop={ACTION_HIT_SLOP}
              style={styles.action}
              onPress={onPress}
            >
              <AppText
                size="caption"
                weight="semibold"
                color={content}
                style={styles.actionLabel}
              >
                {label}
              </AppText>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  )
}

const ACTION_HEIGHT = 20
const ACTION_HIT_SLOP = (MIN_TOUCH_SIZE - ACTION_HEIGHT) / 2

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    padding: spacing.md,
    gap: spacing.sm,
    borderRadius: radii.field
  },
  messageRow: { maxWidth: '100%', flexDirection: 'row', gap: spacing.sm },
  details: { width: '100%' },
  actions: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xl
  },
  action: {
    minHeight: ACTION_HEIGHT,
    maxWidth: '100%',
    justifyContent: 'center'
  },
  actionLabel: { textDecorationLine: 'underline' }
})
