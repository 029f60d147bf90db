import type { ReactElement } from 'react'
import { View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { AppText } from '../../components/app_text'
import { Button } from '../../components/button'
import { EmptyState } from '../../components/empty_state'
import { ScrollBody } from '../../components/screen'
import { useAnnouncement } from '../../hooks/use_announcement'
import { useServices } from '../../hooks/use_app_store'
import { useLocale } from '../../hooks/use_locale'
import { createStylesHook } from '../../theme/theme'
import { spacing } from '../../theme/tokens'
import type { ReportPdf } from '../use_report_pdf'

function Rendering(): ReactElement {
  const { t } = useLocale()
  return (
    <View style={useStyles().rendering}>
      <ActivityIndicator aria-hidden size={36} />
      <AppText size="label" color="textSecondary" isCentered>
        {t('export.rendering')}
      </AppText>
    </View>
  )
}

function RenderFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useLocale()
  useAnnouncement(t('export.failedTitle'))
  return (
    <ScrollBody>
      <EmptyState
        icon="file-alert-outline"
        title={t('export.failedTitle')}
        message={t('export.failedMessage')}
      >
        <Button
          variant="tonal"
          icon="refresh"
          label={t('common.retry')}
          onPress={onRetry}
        />
      </EmptyState>
    </ScrollBody>
  )
}

export function ReportPreview({ pdf }: { pdf: ReportPdf }): ReactElement {
  const { t } = useLocale()
  const styles = useStyles()
  const { PdfViewer } = useServices()
  if (pdf.hasFailed) return <RenderFailure onRetry={pdf.retryRender} />
  if (!pdf.uri) return <Rendering />
  return (
    <View style={styles.viewer}>
      <PdfViewer
        uri={pdf.uri}
        label={t('export.preview')}
        onError={pdf.reportFailure}
      />
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  rendering: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    gap: spacing.lg
  },
  viewer: { flex: 1, backgroundColor: colors.noRecordContainer }
}))
