import { useEffect } from 'react'
import { useServices } from '../hooks/use_app_store'
import { useOpenPet } from './use_open_pet'

/** Opens the page that a notification names. Mount it once navigation is ready. */
export function ExternalLinks(): null {
  const { notifier } = useServices()
  const openPet = useOpenPet()
  useEffect(() => notifier.onNotificationTap(openPet), [notifier, openPet])
  return null
}
