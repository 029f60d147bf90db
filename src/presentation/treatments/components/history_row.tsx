import { memo, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Treatment } from '../../../domain/treatment'
import { formatDate } from '../../../i18n/date_formats'
import { joinSpoken } from '../../../i18n/labels'
import { AppText } from '../../components/app_text'
import { Button } from '../../components/button'
import { Icon } from '../../components/icon'
import { Card } from '../../components/layout'
import { Notice } from '../../components/notice'
import { Touchable } from '../../components/touchable'
import { useLocale } from '../../hooks/use_locale'
import { spacing } from '../../theme/tokens'
import { useOpenTreatmentForm } from '../use_open_treatment_form'
import { HighlightedText } from './highlighted_text'
import { NoteBlock } from './note_block'

interface HistoryRowProps {
  treatment: Treatment
  query?: string
  hasReplacedNote?: boolean
  children?: ReactNode
}

export const HistoryRow = memo(function HistoryRow({
  treatment,
  query,
  hasReplacedNote,
  children
}: HistoryRowProps): ReactElement {
  const { id, petId, productNameSnapshot, lotNumber, notes } = treatment
  const { t, language } = useLocale()
  const openTreatmentForm = useOpenTreatmentForm()
  const date = formatDate(treatment.givenDate, language)

  function openForm(shouldFocusNotes: boolean): void {
    openTreatmentForm({
      petId,
      treatmentId: id,
      shouldFocusNotes
    })
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={joinSpoken([
          productNameSnapshot,
          date,
          lotNumber && `${t('history.lot')} ${lotNumber}`,
          notes && t('notes.spoken', { notes })
        ])}
        hitSlop={{ top: spacing.md, left: spacing.lg, right: spacing.lg }}
        style={styles.details}
        onPress={() => openForm(false)}
      >
        <View style={styles.heading}>
          <View style={styles.titles}>
            <AppText weight="medium">
              <HighlightedText text={productNameSnapshot} query={query} />
            </AppText>
            <AppText size="caption" color="textSecondary">
              {date}
              {lotNumber !== undefined && (
                <>
                  {` · ${t('history.lot')} `}
                  <HighlightedText text={lotNumber} query={query} />
                </>
              )}
            </AppText>
          </View>
          <Icon name="chevron-right" />
        </View>
        {notes !== undefined && <NoteBlock notes={notes} query={query} />}
      </Touchable>
      {notes === undefined && (
        <Button
          variant="text"
          icon="note-plus-outline"
          label={t('notes.add')}
          accessibilityHint={joinSpoken([productNameSnapshot, date])}
          style={styles.addNote}
          onPress={() => openForm(true)}
        />
      )}
      {hasReplacedNote && (
        <Notice
          tone="warning"
          icon="cloud-sync"
          message={t('notes.replacedHint')}
        />
      )}
      {children}
    </Card>
  )
})

const styles = StyleSheet.create({
  card: { paddingVertical: 14, gap: 10 },
  details: { gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  addNote: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.md,
    marginTop: -10,
    marginBottom: -spacing.sm
  }
})
