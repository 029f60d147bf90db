import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Pet } from '../../domain/pet'
import { useAppState, useServices } from '../hooks/use_app_store'
import { getAvatarColor } from '../theme/avatar_color'
import { avatarColors, radii } from '../theme/tokens'

interface PetAvatarProps {
  pet: Pick<Pet, 'id' | 'species' | 'photoAttachmentId'>
  size: number
}

/** The photo covers the species icon, so a missing file shows the icon. */
export function PetAvatar({ pet, size }: PetAvatarProps): ReactElement {
  const { photos } = useServices()
  // Renders again when sync delivers a photo file.
  useAppState((state) => state.photoRevision)
  const { photoAttachmentId } = pet
  const uri = photoAttachmentId && photos.getPhotoUri(photoAttachmentId)
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: getAvatarColor(pet.id) }
      ]}
    >
      <MaterialCommunityIcons
        name={pet.species}
        size={size * 0.6}
        color={avatarColors.icon}
      />
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          testID="pet-photo"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  avatar: {
    borderRadius: radii.full,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center'
  }
})
