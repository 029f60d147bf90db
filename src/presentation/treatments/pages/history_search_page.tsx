import { useMemo, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { searchHistory } from '../../../domain/history_search'
import { AppText } from '../../components/app_text'
import { Button } from '../../components/button'
import { Chip } from '../../components/chip'
import { EmptyState } from '../../components/empty_state'
import { Column, SplitRow } from '../../components/layout'
import { PageList } from '../../components/page_list'
import { Screen } from '../../components/screen'
import { SearchField } from '../../components/text_field'
import { useAnnouncement } from '../../hooks/use_announcement'
import { useLocale } from '../../hooks/use_locale'
import type { PetPageProps } from '../../navigation/with_pet_history'
import { spacing } from '../../theme/tokens'
import { HistoryRow } from '../components/history_row'
import { LogTreatmentFooter } from '../components/log_treatment_footer'

export function HistorySearchPage({
  history: { pet, treatments }
}: PetPageProps<'HistorySearch'>): ReactElement {
  const { t } = useLocale()
  const [query, setQuery] = useState('')
  const [isNotesOnly, setIsNotesOnly] = useState(false)
  const matches = useMemo(
    () => searchHistory(treatments, { query, isNotesOnly }),
    [treatments, query, isNotesOnly]
  )
  const hasQuery = query.trim() !== ''
  const countText = t('history.resultCount', {
    count: matches.length,
    total: treatments.length
  })
  useAnnouncement(hasQuery || isNotesOnly ? countText : undefined)

  function clearFilters(): void {
    setQuery('')
    setIsNotesOnly(false)
  }

  const filters = (
    <Column style={styles.filters}>
      <SearchField
        label={t('history.search')}
        placeholder={t('history.searchPlaceholder')}
        value={query}
        autoFocus
        onChangeText={setQuery}
      />
      <SplitRow style={styles.filterRow}>
        <View role="radiogroup" style={styles.chips}>
          {[false, true].map((value) => (
            <Chip
              key={String(value)}
              role="radio"
              aria-checked={value === isNotesOnly}
              label={t(value ? 'history.filterNotes' : 'history.filterAll')}
              icon={value === isNotesOnly ? 'check' : undefined}
              variant={value === isNotesOnly ? 'selected' : 'tonal'}
              onPress={() => setIsNotesOnly(value)}
            />
          ))}
        </View>
        <AppText size="caption" color="textSecondary">
          {countText}
        </AppText>
      </SplitRow>
    </Column>
  )

  const noResults = (
    <EmptyState
      icon={hasQuery ? 'text-search' : 'note-plus-outline'}
      title={t(hasQuery ? 'history.noResultsTitle' : 'history.noNotesTitle')}
      message={t(
        hasQuery ? 'history.noResultsMessage' : 'history.noNotesMessage'
      )}
    >
      <Button
        variant="tonal"
        label={t('history.showAll')}
        onPress={clearFilters}
      />
    </EmptyState>
  )

  return (
    <Screen
      title={pet.name}
      backButton="back"
      footer={<LogTreatmentFooter petId={pet.id} />}
    >
      <PageList
        data={matches}
        keyExtractor={(treatment) => treatment.id}
        renderCard={(treatment) => (
          <HistoryRow treatment={treatment} query={query} />
        )}
        ListHeaderComponent={filters}
        ListEmptyComponent={noResults}
        automaticallyAdjustKeyboardInsets
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  filters: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    gap: spacing.md
  },
  filterRow: { rowGap: spacing.sm },
  chips: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm
  }
})
