import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Makes VoiceOver read `message` when it appears. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
