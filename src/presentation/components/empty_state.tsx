import type { ReactElement, ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import type { IconName } from '../theme/icons'
import { createStylesHook } from '../theme/theme'
import { radii, spacing } from '../theme/tokens'
import { AppText } from './app_text'
import { Icon } from './icon'
import { ParasolIllustration } from './parasol_illustration'

interface EmptyStateProps {
  /** Without an icon, the state shows the large illustration. */
  icon?: IconName
  title: string
  message: string
  children?: ReactNode
}

export function EmptyState({
  icon,
  title,
  message,
  children
}: EmptyStateProps): ReactElement {
  const styles = useStyles()
  const { height } = useWindowDimensions()
  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        {icon ? (
          <View style={styles.iconCircle}>
            <Icon name={icon} color="onPrimaryContainer" size={36} />
          </View>
        ) : (
          <ParasolIllustration width={Math.min(264, height * 0.31)} />
        )}
      </View>
      <AppText
        role="heading"
        size={icon ? 'heading' : 'title'}
        weight="semibold"
        isCentered
      >
        {title}
      </AppText>
      <AppText size={icon ? 'label' : 'body'} color="textSecondary" isCentered>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    gap: spacing.sm
  },
  picture: { alignItems: 'center', marginBottom: spacing.md },
  iconCircle: {
    padding: 20,
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer
  },
  actions: { marginTop: spacing.lg, gap: spacing.md }
}))
