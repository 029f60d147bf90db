import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { findProductDueNext } from '../../../domain/history'
import type { PetHistory } from '../../../domain/pet_document'
import {
  findNextDue,
  getPetStatus,
  listCoverages
} from '../../../domain/protection'
import { AppText } from '../../components/app_text'
import { Button } from '../../components/button'
import { SplitRow } from '../../components/layout'
import { SpokenGroup } from '../../components/spoken_group'
import { useAppState, useStatusOptions } from '../../hooks/use_app_store'
import { useCoverageLabels } from '../../hooks/use_coverage_labels'
import { useFontScale } from '../../hooks/use_font_scale'
import { useLocale } from '../../hooks/use_locale'
import { spacing } from '../../theme/tokens'
import { QuickLogButton } from '../../treatments/components/quick_log_button'
import { useOpenTreatmentForm } from '../../treatments/use_open_treatment_form'
import type { LogAgain } from '../../treatments/use_quick_log'

/** Below this width for the due date, the button moves to its own line. */
const MIN_DUE_WIDTH = 110

export interface PetCardProps {
  history: PetHistory
  /** The history that chooses the one-tap product. See `useQuickLog`. */
  pinnedHistory: PetHistory
  onLog: LogAgain
}

export function PetCardFooter({
  history,
  pinnedHistory,
  onLog
}: PetCardProps): ReactElement {
  const { t } = useLocale()
  const openTreatmentForm = useOpenTreatmentForm()
  const options = useStatusOptions()
  const products = useAppState((state) => state.products)
  const getLabels = useCoverageLabels()
  const fontScale = useFontScale()

  const isDue = getPetStatus(pinnedHistory.treatments, options) !== 'protected'
  const quickProduct = isDue
    ? findProductDueNext(pinnedHistory, products)
    : undefined
  const quickCoverage = listCoverages(history.treatments).find(
    ({ treatment }) => treatment.productId === quickProduct?.id
  )
  const coverage = quickCoverage ?? findNextDue(history.treatments)

  return (
    <SplitRow style={styles.footer}>
      {coverage && (
        <SpokenGroup
          style={[styles.due, { flexBasis: MIN_DUE_WIDTH * fontScale }]}
        >
          <AppText size="label" weight="medium">
            {getLabels(coverage.coverType, coverage).dueText}
          </AppText>
          <AppText size="caption" color="textSecondary">
            {coverage.treatment.productNameSnapshot}
          </AppText>
        </SpokenGroup>
      )}
      {quickCoverage && (
        <QuickLogButton
          history={history}
          product={quickCoverage.treatment}
          onLog={onLog}
        />
      )}
      {isDue && !quickCoverage && (
        <Button
          variant="tonal"
          icon="plus"
          label={t('treatment.log')}
          style={!coverage && styles.onlyButton}
          onPress={() => openTreatmentForm({ petId: history.pet.id })}
        />
      )}
    </SplitRow>
  )
}

const styles = StyleSheet.create({
  footer: { rowGap: spacing.sm },
  onlyButton: { flexGrow: 1 },
  // With `flexShrink` as well, Yoga would ignore the basis and never wrap.
  due: { flexGrow: 1, maxWidth: '100%' }
})
