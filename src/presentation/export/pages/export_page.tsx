import { useMemo, useState, type ReactElement } from 'react'
import { hasAnyTreatment, type PetHistory } from '../../../domain/pet_document'
import { sortBySoonestDue } from '../../../domain/protection'
import { findHistory } from '../../../store/app_state'
import { Button } from '../../components/button'
import { EmptyState } from '../../components/empty_state'
import { Footer, Screen, ScrollBody } from '../../components/screen'
import { useSnackbar } from '../../feedback/snackbar_provider'
import { useAppState, useServices } from '../../hooks/use_app_store'
import { useLocale } from '../../hooks/use_locale'
import type { PageProps } from '../../navigation/routes'
import { useOpenUnlockSheet } from '../../unlock/use_unlock_gate'
import { PetSelector } from '../components/pet_selector'
import { ReportPreview } from '../components/report_preview'
import { useReportPdf } from '../use_report_pdf'

function LockedExport(): ReactElement {
  const { t } = useLocale()
  const openUnlockSheet = useOpenUnlockSheet()
  return (
    <Screen title={t('export.title')} backButton="back">
      <ScrollBody>
        <EmptyState
          title={t('export.lockedTitle')}
          message={t('export.lockedMessage')}
        >
          <Button
            icon="lock-open-variant-outline"
            label={t('unlock.open')}
            onPress={() => openUnlockSheet()}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  )
}

function UnlockedExport({
  initialPetId
}: {
  initialPetId?: string
}): ReactElement {
  const { t } = useLocale()
  const { pdfExporter } = useServices()
  const { showSnackbar } = useSnackbar()
  const [petId, setPetId] = useState(initialPetId)
  const histories = sortBySoonestDue(useAppState((state) => state.histories))
  const selected = useAppState((state) => findHistory(state, petId))
  const exported = useMemo((): PetHistory[] => {
    const selection = selected ? [selected] : histories
    return hasAnyTreatment(selection) ? selection : []
  }, [selected, histories])
  const pdf = useReportPdf(exported, selected?.pet.name ?? t('export.allPets'))

  function sharePdf(): void {
    if (!pdf.uri) return
    pdfExporter.sharePdf(pdf.uri).catch(() => {
      showSnackbar({ message: t('export.shareFailed'), isError: true })
    })
  }

  const footer = (
    <Footer>
      <Button
        icon="export-variant"
        label={t('export.share')}
        disabled={!pdf.uri}
        onPress={sharePdf}
      />
    </Footer>
  )

  return (
    <Screen title={t('export.title')} backButton="back" footer={footer}>
      {histories.length > 0 && (
        <PetSelector
          histories={histories}
          selectedPetId={selected?.pet.id}
          onSelect={setPetId}
        />
      )}
      {exported.length > 0 ? (
        <ReportPreview pdf={pdf} />
      ) : (
        <ScrollBody>
          <EmptyState
            icon="file-document-outline"
            title={t('export.emptyTitle')}
            message={t('export.emptyMessage')}
          />
        </ScrollBody>
      )}
    </Screen>
  )
}

export function ExportPage({ route }: PageProps<'Export'>): ReactElement {
  const isUnlocked = useAppState((state) => state.entitlement.unlocked)
  return isUnlocked ? (
    <UnlockedExport initialPetId={route.params.petId} />
  ) : (
    <LockedExport />
  )
}
