import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/button'
import { Notice, type NoticeTone } from '../../components/notice'
import { useAnnouncement } from '../../hooks/use_announcement'
import { useLocale } from '../../hooks/use_locale'
import { spacing } from '../../theme/tokens'
import { usePurchase, type PurchaseOutcome } from '../use_purchase'

const OUTCOME_TONES: Record<PurchaseOutcome, NoticeTone> = {
  pending: 'info',
  cancelled: 'neutral',
  failed: 'error',
  none: 'warning'
}

export function PurchaseControls(): ReactElement {
  const { t } = useLocale()
  const { price, reloadPrice, runningOperation, lastAttempt, runOperation } =
    usePurchase()
  const message = lastAttempt && t(`unlock.outcomes.${lastAttempt.outcome}`)
  const hasFailed = lastAttempt?.outcome === 'failed'
  // A notice announces only errors by itself.
  useAnnouncement(hasFailed ? undefined : message)

  return (
    <View style={styles.controls}>
      {price.status === 'unavailable' && (
        <Notice
          tone="error"
          message={t('unlock.priceUnavailable')}
          actions={[{ label: t('common.retry'), onPress: reloadPrice }]}
        />
      )}
      {lastAttempt && message && (
        <Notice
          tone={OUTCOME_TONES[lastAttempt.outcome]}
          message={message}
          actions={
            hasFailed
              ? [
                  {
                    label: t('common.retry'),
                    onPress: () => runOperation(lastAttempt.operation)
                  }
                ]
              : undefined
          }
        />
      )}
      {/* Buy stays enabled while pending: a declined request sends no event. */}
      <Button
        label={
          price.status === 'loaded'
            ? t('unlock.buyFor', { price: price.text })
            : t(
                price.status === 'loading'
                  ? 'unlock.priceLoading'
                  : 'unlock.buy'
              )
        }
        isBusy={price.status === 'loading' || runningOperation === 'buy'}
        disabled={
          price.status === 'unavailable' || runningOperation === 'restore'
        }
        onPress={() => runOperation('buy')}
      />
      <Button
        variant="text"
        label={t('unlock.restore')}
        isBusy={runningOperation === 'restore'}
        disabled={runningOperation === 'buy'}
        onPress={() => runOperation('restore')}
      />
    </View>
  )
}

const styles = StyleSheet.create({ controls: { gap: spacing.sm } })
