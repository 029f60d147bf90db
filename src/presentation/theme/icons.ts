import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { CoverType, DosageForm } from '../../domain/product'
import type { ProtectionStatus } from '../../domain/protection'

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap

export const COVER_ICONS: Record<CoverType, IconName> = {
  flea: 'bug',
  tick: 'spider',
  heartworm: 'heart-pulse'
}

export const STATUS_ICONS: Record<ProtectionStatus, IconName> = {
  protected: 'shield-check',
  expiringSoon: 'clock-alert',
  overdue: 'alert-circle',
  noRecord: 'shield-outline'
}

export const DOSAGE_FORM_ICONS: Record<DosageForm, IconName> = {
  chew: 'pill',
  topical: 'eyedropper',
  injection: 'needle',
  collar: 'circle-double'
}
