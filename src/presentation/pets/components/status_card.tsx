import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { COVER_TYPES, type CoverType } from '../../../domain/product'
import { findCoverage, type Coverage } from '../../../domain/protection'
import type { Treatment } from '../../../domain/treatment'
import { joinDetails } from '../../../i18n/labels'
import { AppText } from '../../components/app_text'
import { IconTile } from '../../components/icon'
import { AdaptiveRow, Card, RowFill, SplitRow } from '../../components/layout'
import { SpokenGroup } from '../../components/spoken_group'
import { useCoverageLabels } from '../../hooks/use_coverage_labels'
import { useLocale } from '../../hooks/use_locale'
import { COVER_ICONS } from '../../theme/icons'
import { spacing } from '../../theme/tokens'
import { ProtectionMeter } from './protection_meter'

interface StatusRowProps {
  coverType: CoverType
  coverage: Coverage | undefined
}

function StatusRow({ coverType, coverage }: StatusRowProps): ReactElement {
  const { t } = useLocale()
  const { status, fraction, daysText, untilText, spokenText } =
    useCoverageLabels()(coverType, coverage)
  return (
    <SpokenGroup role="group" aria-label={spokenText}>
      <AdaptiveRow>
        <IconTile
          name={COVER_ICONS[coverType]}
          color={`${status}Text`}
          backgroundColor={`${status}Container`}
        />
        <RowFill style={styles.details}>
          <SplitRow>
            <AppText size="label" weight="medium">
              {t(`coverType.${coverType}`)}
            </AppText>
            <AppText size="label" weight="medium" color={`${status}Text`}>
              {t(`status.${status}`)}
            </AppText>
          </SplitRow>
          <ProtectionMeter status={status} fraction={fraction} />
          <AdaptiveRow style={styles.captions}>
            <RowFill>
              <AppText size="caption" color="textSecondary">
                {coverage
                  ? joinDetails([
                      untilText,
                      coverage.treatment.productNameSnapshot
                    ])
                  : t('history.neverLogged')}
              </AppText>
            </RowFill>
            {coverage && (
              <AppText size="caption" color={`${status}Text`}>
                {daysText}
              </AppText>
            )}
          </AdaptiveRow>
        </RowFill>
      </AdaptiveRow>
    </SpokenGroup>
  )
}

export function StatusCard({
  treatments
}: {
  treatments: Treatment[]
}): ReactElement {
  return (
    <Card>
      {COVER_TYPES.map((coverType) => (
        <StatusRow
          key={coverType}
          coverType={coverType}
          coverage={findCoverage(treatments, coverType)}
        />
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  details: { gap: 3 },
  captions: { alignItems: 'flex-start', gap: spacing.sm }
})
