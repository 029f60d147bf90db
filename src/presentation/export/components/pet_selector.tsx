import type { ReactElement, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import type { PetHistory } from '../../../domain/pet_document'
import { AppText } from '../../components/app_text'
import { Icon } from '../../components/icon'
import { PetAvatar } from '../../components/pet_avatar'
import { PinnedView } from '../../components/text_scale'
import { Touchable } from '../../components/touchable'
import { useLocale } from '../../hooks/use_locale'
import { createStylesHook } from '../../theme/theme'
import { radii, spacing } from '../../theme/tokens'

const AVATAR_SIZE = 52

interface OptionProps {
  label: string
  isChecked: boolean
  onPress: () => void
  children: ReactNode
}

function Option({
  label,
  isChecked,
  onPress,
  children
}: OptionProps): ReactElement {
  const styles = useStyles()
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isChecked}
      style={styles.option}
      onPress={onPress}
    >
      <View style={[styles.ring, isChecked && styles.checkedRing]}>
        {children}
      </View>
      <AppText
        size="caption"
        weight={isChecked ? 'semibold' : 'regular'}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  )
}

interface PetSelectorProps {
  histories: PetHistory[]
  /** Undefined selects all pets. */
  selectedPetId: string | undefined
  onSelect: (petId: string | undefined) => void
}

export function PetSelector({
  histories,
  selectedPetId,
  onSelect
}: PetSelectorProps): ReactElement {
  const { t } = useLocale()
  const styles = useStyles()
  return (
    <PinnedView kind="navigation" style={styles.selector}>
      <ScrollView
        horizontal
        role="radiogroup"
        testID="pet-selector"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.options}
      >
        <Option
          label={t('export.allPets')}
          isChecked={selectedPetId === undefined}
          onPress={() => onSelect(undefined)}
        >
          <View style={styles.allPets}>
            <Icon name="paw" color="onPrimaryContainer" size={26} />
          </View>
        </Option>
        {histories.map(({ pet }) => (
          <Option
            key={pet.id}
            label={pet.name}
            isChecked={pet.id === selectedPetId}
            onPress={() => onSelect(pet.id)}
          >
            <PetAvatar pet={pet} size={AVATAR_SIZE} />
          </Option>
        ))}
      </ScrollView>
    </PinnedView>
  )
}

const useStyles = createStylesHook((colors) => ({
  selector: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface
  },
  options: { padding: spacing.md, gap: spacing.md },
  option: { maxWidth: 160, alignItems: 'center', gap: 2 },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.full
  },
  checkedRing: { borderColor: colors.primary },
  allPets: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer
  }
}))
