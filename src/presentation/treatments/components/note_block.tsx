import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Treatment } from '../../../domain/treatment'
import { formatDate } from '../../../i18n/date_formats'
import { AppText } from '../../components/app_text'
import { Icon } from '../../components/icon'
import { SpokenGroup } from '../../components/spoken_group'
import { useIsLargeText } from '../../hooks/use_font_scale'
import { useLocale } from '../../hooks/use_locale'
import { createStylesHook } from '../../theme/theme'
import { radii, spacing } from '../../theme/tokens'
import { HighlightedText } from './highlighted_text'

interface NoteBlockProps {
  notes: string
  caption?: string
  query?: string
}

/** Shows a note whole, with its line breaks. */
export function NoteBlock({
  notes,
  caption,
  query
}: NoteBlockProps): ReactElement {
  const styles = useStyles()
  const isLargeText = useIsLargeText()
  return (
    <View style={styles.block}>
      {!isLargeText && (
        <View style={styles.icon}>
          <Icon name={caption ? 'history' : 'note-text-outline'} size={16} />
        </View>
      )}
      <View style={styles.text}>
        {caption !== undefined && (
          <AppText size="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
        <AppText size="label">
          <HighlightedText text={notes} query={query} />
        </AppText>
      </View>
    </View>
  )
}

/** The note of an earlier dose, with its date. */
export function LastNote({
  treatment
}: {
  treatment: Treatment
}): ReactElement {
  const { t, language } = useLocale()
  const date = formatDate(treatment.givenDate, language)
  return (
    <SpokenGroup>
      <NoteBlock
        notes={treatment.notes ?? ''}
        caption={t('notes.lastTime', { date })}
      />
    </SpokenGroup>
  )
}

const useStyles = createStylesHook((colors) => ({
  block: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted
  },
  icon: { paddingTop: 2 },
  text: { flex: 1 }
}))
