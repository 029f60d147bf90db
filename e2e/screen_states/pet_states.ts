import type { AppPage } from '../support/app_page'
import type { ScreenState } from './screen_state'

async function openEditor(app: AppPage): Promise<void> {
  await app.openPet()
  await app.pressButton(app.t('petEditor.editTitle'))
}

export const PET_STATES: Record<string, ScreenState> = {
  pets: { isScreen: true },
  pets_empty: { scenario: 'empty', isScreen: true },
  pets_all_protected: { scenario: 'all_protected' },
  pets_no_record: { scenario: 'new_pet' },
  pets_longest_text: { scenario: 'extremes', isScreen: true },
  pets_notifications_denied: { scenario: 'notifications_denied' },
  pets_reminders_failed: { scenario: 'reminders_failed' },
  pets_widget_failed: { scenario: 'widget_failed' },
  pets_damaged_record: { scenario: 'damaged_record' },
  pets_dose_logged: {
    isScreen: true,
    reachState: (app) => app.pressButton(app.t('quickLog.action'))
  },
  pets_log_failed: {
    scenario: 'save_failed',
    reachState: (app) => app.pressButton(app.t('quickLog.action'))
  },
  pet_detail: { isScreen: true, reachState: (app) => app.openPet() },
  pet_detail_overdue: { reachState: (app) => app.openPet('Miso') },
  pet_detail_empty: { scenario: 'new_pet', reachState: (app) => app.openPet() },
  pet_detail_longest_text: {
    scenario: 'extremes',
    isScreen: true,
    reachState: (app) => app.openPet('Sir')
  },
  pets_read_only: { scenario: 'refunded' },
  pet_detail_read_only: {
    scenario: 'refunded',
    isScreen: true,
    reachState: (app) => app.openPet('Miso')
  },
  pet_detail_note_replaced: {
    scenario: 'note_replaced',
    reachState: (app) => app.openPet()
  },
  pet_editor: { isScreen: true, reachState: openEditor },
  pet_editor_invalid: {
    scenario: 'empty',
    async reachState(app) {
      await app.pressButton(app.t('pets.emptyAction'))
      await app.pressSave()
    }
  },
  pet_editor_camera_denied: {
    scenario: 'camera_denied',
    async reachState(app) {
      await openEditor(app)
      await app.pressButton(app.t('petEditor.takePhoto'))
    }
  },
  pet_editor_photo_failed: {
    scenario: 'photo_failed',
    async reachState(app) {
      await openEditor(app)
      await app.pressButton(app.t('petEditor.choosePhoto'))
    }
  },
  pet_editor_delete: {
    isScreen: true,
    async reachState(app) {
      await openEditor(app)
      await app.pressButton(app.t('petEditor.delete'))
    }
  }
}
