import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { useConfirm } from '../feedback/confirm_provider'
import { useLocale } from './use_locale'

/**
 * Asks before a changed form closes, by button or by swipe. Returns a function
 * to call before navigating away after a save or a delete.
 */
export function useLeaveGuard(
  isChanged: boolean,
  onDiscard?: () => void
): () => void {
  const navigation = useNavigation()
  const confirm = useConfirm()
  const { t } = useLocale()
  const isLeaveAllowed = useRef(false)

  async function confirmDiscard(): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true
    })
    if (isConfirmed) onDiscard?.()
    return isConfirmed
  }

  usePreventRemove(isChanged, async ({ data }) => {
    if (isLeaveAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action)
    }
  })

  return function allowLeave() {
    isLeaveAllowed.current = true
  }
}
