import type { ReactElement } from 'react'
import { View } from 'react-native'
import { addDays } from '../../../domain/calendar_date'
import { TIMELINE_RADIUS_DAYS } from '../../../domain/timeline'
import { formatDate } from '../../../i18n/date_formats'
import { AppText } from '../../components/app_text'
import { Column } from '../../components/layout'
import { PinnedView } from '../../components/text_scale'
import { useAppState } from '../../hooks/use_app_store'
import { useIsLargeText } from '../../hooks/use_font_scale'
import { useLocale } from '../../hooks/use_locale'
import { createStylesHook } from '../../theme/theme'
import { radii, spacing } from '../../theme/tokens'

/** Divides the axis into equal cells, and labels each with the date at its center. */
export function TimelineAxis(): ReactElement {
  const { t, language } = useLocale()
  const styles = useStyles()
  const today = useAppState((state) => state.today)
  const cellIndexes = useIsLargeText() ? [-1, 0, 1] : [-2, -1, 0, 1, 2]
  const cellDays = Math.round((2 * TIMELINE_RADIUS_DAYS) / cellIndexes.length)

  return (
    <PinnedView kind="navigation" aria-hidden style={styles.axis}>
      <Column style={styles.cells}>
        {cellIndexes.map((index) => (
          <View key={index} style={styles.cell}>
            {index === 0 ? (
              <View style={styles.now}>
                <AppText
                  size="caption"
                  weight="medium"
                  color="onInverseSurface"
                >
                  {t('timeline.now')}
                </AppText>
              </View>
            ) : (
              <AppText size="caption" color="textSecondary" isCentered>
                {formatDate(
                  addDays(today, index * cellDays),
                  language,
                  'short'
                )}
              </AppText>
            )}
          </View>
        ))}
      </Column>
    </PinnedView>
  )
}

const useStyles = createStylesHook((colors) => ({
  axis: {
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface
  },
  // The page margin plus the card's padding, so the cells span the tracks.
  cells: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 2 * spacing.lg
  },
  cell: { flex: 1, alignItems: 'center' },
  now: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.full,
    backgroundColor: colors.inverseSurface
  }
}))
