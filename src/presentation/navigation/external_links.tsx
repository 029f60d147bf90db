import { StackActions, useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import type { WidgetLink } from '../../services/widget/widget_links'
import { findHistory } from '../../store/app_state'
import { useAppStore } from '../hooks/use_app_store'
import { useOpenUnlockSheet } from '../unlock/use_unlock_gate'

/** Opens what a notification or the widget names. Mount it once navigation is ready. */
export function ExternalLinks(): null {
  const store = useAppStore()
  const navigation = useNavigation()
  const openUnlockSheet = useOpenUnlockSheet()

  const openLink = useEffectEvent((link: WidgetLink) => {
    const state = store.getState()
    if (link.target === 'pet' && findHistory(state, link.petId)) {
      navigation.navigate('PetDetail', { petId: link.petId })
    } else if (link.target === 'unlock' && !state.entitlement.unlocked) {
      openUnlockSheet()
    } else {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Pets' }))
    }
  })

  const { notifier, widget } = store.services
  useEffect(
    () =>
      notifier.onNotificationTap((petId) => openLink({ target: 'pet', petId })),
    [notifier]
  )
  useEffect(() => widget.onWidgetTap((link) => openLink(link)), [widget])
  return null
}
