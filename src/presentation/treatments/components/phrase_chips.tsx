import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  appendPhrase,
  appendUpdate,
  fitsInNotes,
  isPhraseUsed,
  NOTE_PHRASES
} from '../../../domain/note_phrases'
import { formatDate } from '../../../i18n/date_formats'
import { Chip } from '../../components/chip'
import { useAppState } from '../../hooks/use_app_store'
import { useLocale } from '../../hooks/use_locale'
import { spacing } from '../../theme/tokens'

const COLLAPSED_PHRASE_COUNT = 3

interface PhraseChipsProps {
  notes: string
  canAddUpdate: boolean
  /** Receives the whole note with the chip's text appended. */
  onAppend: (notes: string) => void
}

export function PhraseChips({
  notes,
  canAddUpdate,
  onAppend
}: PhraseChipsProps): ReactElement {
  const { t, language } = useLocale()
  const today = useAppState((state) => state.today)
  const [isExpanded, setIsExpanded] = useState(false)
  const labels: string[] = NOTE_PHRASES.map((phrase) => t(`phrases.${phrase}`))
  const unusedLabels = labels.filter((label) => !isPhraseUsed(notes, label))
  const visibleLabels = isExpanded
    ? unusedLabels
    : unusedLabels.slice(0, COLLAPSED_PHRASE_COUNT)
  const notesWithUpdate = appendUpdate(
    notes,
    t('notes.updatePrefix', { date: formatDate(today, language) })
  )

  return (
    <View style={styles.chips}>
      {canAddUpdate && (
        <Chip
          icon="calendar-plus"
          variant="selected"
          label={t('notes.addUpdate')}
          disabled={!fitsInNotes(notesWithUpdate)}
          onPress={() => onAppend(notesWithUpdate)}
        />
      )}
      {visibleLabels.map((label) => {
        const notesWithPhrase = appendPhrase(notes, label, labels)
        return (
          <Chip
            key={label}
            icon="plus"
            label={label}
            shouldIgnoreDoubleTap
            accessibilityHint={t('notes.phraseHint')}
            disabled={!fitsInNotes(notesWithPhrase)}
            onPress={() => onAppend(notesWithPhrase)}
          />
        )
      })}
      {unusedLabels.length > COLLAPSED_PHRASE_COUNT && (
        <Chip
          variant="plain"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'notes.less' : 'notes.more')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm }
})
