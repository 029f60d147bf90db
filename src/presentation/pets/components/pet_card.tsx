import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { canEditPet } from '../../../domain/entitlement'
import { COVER_TYPES } from '../../../domain/product'
import { findCoverage, getPetStatus } from '../../../domain/protection'
import { formatPetKind, joinSpoken } from '../../../i18n/labels'
import { AppText } from '../../components/app_text'
import { CoverLabel } from '../../components/cover_label'
import { Icon } from '../../components/icon'
import { AdaptiveRow, Card, Divider, RowFill } from '../../components/layout'
import { PetAvatar } from '../../components/pet_avatar'
import { PetHeading } from '../../components/pet_heading'
import { Touchable } from '../../components/touchable'
import { useAppState, useStatusOptions } from '../../hooks/use_app_store'
import { useCoverageLabels } from '../../hooks/use_coverage_labels'
import {
  MAX_ROW_LAYOUT_FONT_SCALE,
  useFontScale
} from '../../hooks/use_font_scale'
import { useLocale } from '../../hooks/use_locale'
import { useColors } from '../../theme/theme'
import { spacing } from '../../theme/tokens'
import { PetCardFooter, type PetCardProps } from './pet_card_footer'
import { ProtectionMeter } from './protection_meter'

/** Fits the longest label on one line, which keeps the three meters level. */
const HEARTWORM_LABEL_WIDTH = 100

export function PetCard(props: PetCardProps): ReactElement {
  const { pet, treatments } = props.history
  const { t } = useLocale()
  const colors = useColors()
  const navigation = useNavigation()
  const getLabels = useCoverageLabels()
  const status = getPetStatus(treatments, useStatusOptions())
  const isEditable = useAppState((state) => canEditPet(state, pet.id))
  const readOnlyText = isEditable ? undefined : t('unlock.readOnly')
  const heartwormWidth =
    HEARTWORM_LABEL_WIDTH * Math.min(useFontScale(), MAX_ROW_LAYOUT_FONT_SCALE)
  const covers = COVER_TYPES.map((coverType) => ({
    coverType,
    ...getLabels(coverType, findCoverage(treatments, coverType))
  }))

  return (
    <Card style={[styles.card, { borderLeftColor: colors[`${status}Fill`] }]}>
      <Touchable
        aria-label={joinSpoken([
          pet.name,
          formatPetKind(t, pet),
          readOnlyText,
          t(`status.${status}`),
          ...covers.map(
            (cover) => `${t(`coverType.${cover.coverType}`)} ${cover.daysText}`
          )
        ])}
        hitSlop={spacing.md}
        style={styles.summary}
        onPress={() => navigation.navigate('PetDetail', { petId: pet.id })}
      >
        <PetHeading avatar={<PetAvatar pet={pet} size={48} />} status={status}>
          <AppText size="heading" weight="semibold">
            {pet.name}
          </AppText>
          <AppText size="caption" color="textSecondary">
            {formatPetKind(t, pet)}
          </AppText>
          {readOnlyText && (
            <View style={styles.readOnly}>
              <Icon name="lock" size={13} />
              <AppText size="caption" weight="medium" color="textSecondary">
                {readOnlyText}
              </AppText>
            </View>
          )}
        </PetHeading>
        {/* The key stops a recycled card from animating between two pets. */}
        <AdaptiveRow key={pet.id} style={styles.covers}>
          {covers.map((cover) => (
            <RowFill
              key={cover.coverType}
              style={[
                styles.cover,
                cover.coverType === 'heartworm' && { minWidth: heartwormWidth }
              ]}
            >
              <CoverLabel coverType={cover.coverType} />
              <ProtectionMeter
                status={cover.status}
                fraction={cover.fraction}
              />
              <AppText size="caption" color={`${cover.status}Text`}>
                {cover.daysText}
              </AppText>
            </RowFill>
          ))}
        </AdaptiveRow>
      </Touchable>
      <Divider />
      <PetCardFooter {...props} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    borderLeftWidth: 4,
    paddingLeft: spacing.md,
    paddingVertical: 14,
    gap: 10
  },
  readOnly: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  summary: { gap: 10 },
  covers: { alignItems: 'flex-start', gap: 10 },
  cover: { gap: 3 }
})
