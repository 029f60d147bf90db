import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import type { Pet } from '../../../domain/pet'
import type { PhotoSource } from '../../../services/photos/photos'
import { Button, IconButton } from '../../components/button'
import { Notice } from '../../components/notice'
import { PetAvatar } from '../../components/pet_avatar'
import { useServices } from '../../hooks/use_app_store'
import { useLocale } from '../../hooks/use_locale'
import { useSystemSettingsLink } from '../../hooks/use_system_settings_link'
import { createStylesHook } from '../../theme/theme'
import { spacing } from '../../theme/tokens'

interface PhotoPickerProps {
  pet: Pick<Pet, 'id' | 'species' | 'photoAttachmentId'>
  onChange: (attachmentId: string | undefined) => void
  /** Receives true from the tap until the pick has ended. */
  onBusyChange: (isBusy: boolean) => void
}

export function PhotoPicker({
  pet,
  onChange,
  onBusyChange
}: PhotoPickerProps): ReactElement {
  const { t } = useLocale()
  const styles = useStyles()
  const { photos } = useServices()
  const openSystemSettings = useSystemSettingsLink()
  const [pickError, setPickError] = useState<'denied' | 'failed'>()

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setPickError(undefined)
    onBusyChange(true)
    try {
      const result = await photos.pickPhoto(source)
      if (result.status === 'picked') onChange(result.attachmentId)
      if (result.status === 'denied') setPickError('denied')
    } catch {
      setPickError('failed')
    }
    onBusyChange(false)
  }

  const hasPhoto = pet.photoAttachmentId !== undefined
  return (
    <>
      <View style={styles.avatar}>
        <PetAvatar pet={pet} size={112} />
        <IconButton
          label={t(hasPhoto ? 'petEditor.removePhoto' : 'petEditor.addPhoto')}
          icon={hasPhoto ? 'close' : 'camera'}
          iconSize={20}
          color="onPrimary"
          style={styles.badge}
          onPress={() => (hasPhoto ? onChange(undefined) : pickPhoto('camera'))}
        />
      </View>
      <View style={styles.buttons}>
        <Button
          variant="tonal"
          icon="camera-outline"
          label={t('petEditor.takePhoto')}
          style={styles.button}
          onPress={() => pickPhoto('camera')}
        />
        <Button
          variant="tonal"
          icon="image-outline"
          label={t('petEditor.choosePhoto')}
          style={styles.button}
          onPress={() => pickPhoto('library')}
        />
      </View>
      {pickError === 'denied' && (
        <Notice
          tone="warning"
          icon="camera-off"
          message={t('petEditor.cameraDenied')}
          actions={[
            { label: t('common.openSettings'), onPress: openSystemSettings }
          ]}
        />
      )}
      {pickError === 'failed' && (
        <Notice tone="error" message={t('petEditor.photoFailed')} />
      )}
    </>
  )
}

const useStyles = createStylesHook((colors) => ({
  avatar: { alignSelf: 'center', marginTop: spacing.xs },
  badge: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.xs,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.primary
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: 10 }
}))
