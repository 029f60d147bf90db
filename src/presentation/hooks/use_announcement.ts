import { useEffect } from 'react'
import { useServices } from './use_app_store'

/** A message that is replaced within this time, as while typing, is not read. */
const ANNOUNCEMENT_DELAY_MILLISECONDS = 400

/** Makes VoiceOver read `message` when it appears. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const { screenReader } = useServices()
  useEffect(() => {
    if (!message) return
    const timer = setTimeout(
      () => screenReader.announceMessage(message),
      ANNOUNCEMENT_DELAY_MILLISECONDS
    )
    return () => clearTimeout(timer)
  }, [screenReader, message])
}
