import type { ReactElement } from 'react'
import type { ScrollViewProps } from 'react-native'
import { findLastNote, listRepeatableTreatments } from '../../../domain/history'
import type { PetHistory } from '../../../domain/pet_document'
import type { Treatment } from '../../../domain/treatment'
import { PageList } from '../../components/page_list'
import { useAppState } from '../../hooks/use_app_store'
import { useQuickLog } from '../use_quick_log'
import { HistoryRow } from './history_row'
import { LastNote } from './note_block'
import { QuickLogButton } from './quick_log_button'

interface HistoryListProps extends Pick<ScrollViewProps, 'onScroll'> {
  history: PetHistory
  header: ReactElement
  emptyState: ReactElement
}

/** The whole history, with "Log again today" on the recently used products. */
export function HistoryList({
  history,
  header,
  emptyState,
  onScroll
}: HistoryListProps): ReactElement {
  const products = useAppState((state) => state.products)
  const { logAgain, pinnedHistories } = useQuickLog()
  const listedHistory =
    pinnedHistories?.find(({ pet }) => pet.id === history.pet.id) ?? history
  const repeatableTreatments = listRepeatableTreatments(listedHistory, products)

  function renderRow(treatment: Treatment): ReactElement {
    const hasReplacedNote = history.replacedNotes.some(
      ({ treatmentId }) => treatmentId === treatment.id
    )
    if (!repeatableTreatments.includes(treatment)) {
      return (
        <HistoryRow treatment={treatment} hasReplacedNote={hasReplacedNote} />
      )
    }
    const lastNote =
      treatment.notes === undefined
        ? findLastNote(listedHistory.treatments, treatment)
        : undefined
    return (
      <HistoryRow treatment={treatment} hasReplacedNote={hasReplacedNote}>
        {lastNote && <LastNote treatment={lastNote} />}
        <QuickLogButton
          history={history}
          product={treatment}
          onLog={logAgain}
        />
      </HistoryRow>
    )
  }

  return (
    <PageList
      data={listedHistory.treatments}
      keyExtractor={(treatment) => treatment.id}
      renderCard={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onScroll={onScroll}
    />
  )
}
