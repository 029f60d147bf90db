import type { ReactElement } from 'react'
import { findDose } from '../../../domain/history'
import type { PetHistory } from '../../../domain/pet_document'
import type { ProductSnapshot } from '../../../domain/treatment'
import { Button } from '../../components/button'
import { useAppState } from '../../hooks/use_app_store'
import { useLocale } from '../../hooks/use_locale'
import type { LogAgain } from '../use_quick_log'

interface QuickLogButtonProps {
  history: PetHistory
  product: ProductSnapshot
  onLog: LogAgain
}

export function QuickLogButton({
  history: { pet, treatments },
  product: { productId, productNameSnapshot },
  onLog
}: QuickLogButtonProps): ReactElement {
  const { t } = useLocale()
  const today = useAppState((state) => state.today)
  const isLogged = findDose(treatments, productId, today) !== undefined
  return (
    <Button
      variant={isLogged ? 'success' : 'tonal'}
      icon={isLogged ? 'check' : 'repeat'}
      label={t(isLogged ? 'quickLog.done' : 'quickLog.action')}
      accessibilityHint={t('quickLog.hint', {
        product: productNameSnapshot,
        name: pet.name
      })}
      disabled={isLogged}
      shouldIgnoreDoubleTap
      onPress={() => onLog(pet.id, productId)}
    />
  )
}
