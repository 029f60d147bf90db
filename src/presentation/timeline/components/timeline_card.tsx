import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { PetHistory } from '../../../domain/pet_document'
import { getPetStatus, listCoverages } from '../../../domain/protection'
import { createTimelineRow } from '../../../domain/timeline'
import { joinDetails, joinSpoken } from '../../../i18n/labels'
import { AppText } from '../../components/app_text'
import { CoverLabel } from '../../components/cover_label'
import { Card, SplitRow } from '../../components/layout'
import { PetAvatar } from '../../components/pet_avatar'
import { PetHeading } from '../../components/pet_heading'
import { Touchable } from '../../components/touchable'
import { useStatusOptions } from '../../hooks/use_app_store'
import { useCoverageLabels } from '../../hooks/use_coverage_labels'
import { useIsLargeText } from '../../hooks/use_font_scale'
import { useLocale } from '../../hooks/use_locale'
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens'
import { TimelineTrack } from './timeline_track'

export function TimelineCard({
  history
}: {
  history: PetHistory
}): ReactElement {
  const { pet, treatments } = history
  const { t } = useLocale()
  const navigation = useNavigation()
  const options = useStatusOptions()
  const getLabels = useCoverageLabels()
  const isLargeText = useIsLargeText()
  const petStatus = getPetStatus(treatments, options)

  function openPet(): void {
    navigation.navigate('PetDetail', { petId: pet.id })
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={joinSpoken([pet.name, t(`status.${petStatus}`)])}
        style={styles.row}
        onPress={openPet}
      >
        <PetHeading
          avatar={<PetAvatar pet={pet} size={36} />}
          status={petStatus}
        >
          <AppText size="heading" weight="semibold">
            {pet.name}
          </AppText>
        </PetHeading>
      </Touchable>
      <View style={isLargeText && styles.spacedRows}>
        {listCoverages(treatments).map((coverage) => {
          const { status, dateText, daysText, dueText, spokenText } = getLabels(
            coverage.coverType,
            coverage
          )
          return (
            <Touchable
              key={coverage.coverType}
              aria-label={joinSpoken([pet.name, spokenText])}
              style={styles.row}
              onPress={openPet}
            >
              <SplitRow>
                <CoverLabel coverType={coverage.coverType} />
                <AppText size="caption" weight="medium" color={`${status}Text`}>
                  {status === 'overdue'
                    ? dueText
                    : joinDetails([dateText, daysText])}
                </AppText>
              </SplitRow>
              <TimelineTrack
                row={createTimelineRow(treatments, coverage, options.today)}
                status={status}
              />
            </Touchable>
          )
        })}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10, gap: spacing.xs },
  spacedRows: { gap: spacing.lg },
  row: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' }
})
